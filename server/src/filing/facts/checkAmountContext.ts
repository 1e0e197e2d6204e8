import {
  type FactValue,
  findAmountPhrases,
  isHomePriceFact,
  parseFactValue,
  RANGE_SEPARATOR,
  type TextSpan,
} from '@curbnote/common';
import type { ExtractedFact } from '../../ai/NoteExtractor';
import { checkUnquotedValues, type MentionScope } from '../text/sourceChecks';
import {
  expandToSentences,
  getSpanContext,
  overlapsSpan,
} from '../text/textSearch';

/** The normalized words on each side of an amount, within its clause. */
type Clause = { before: string; after: string };

const CLAUSE_BOUNDARY = /[,.;!?](?!\d)|\b(?:but|and|so|now)\b/;
/** Unlike a ZIP code or a phone number, a price in plain digits is round. */
const ROUND_PRICE = /\d{2}000\b|\d{4}00\b/;

const INCREASE =
  '(?:up|upp(?:ed|ing)|(?:rais|increas)(?:e[ds]?|ing)|(?:bump|add|stretch)(?:ed|ing|s)?|rose)';
const DECREASE =
  '(?:down|cut(?:ting|s)?|drop(?:ped|ping|s)?|lower(?:ed|ing|s)?|(?:reduc|decreas)(?:e[ds]?|ing)|fell)';
const INCREASE_WORD = new RegExp(
  `\\b(?:${INCREASE}|more|higher|extra|additional|over|above)\\b|\\+`,
);
const DECREASE_WORD = new RegExp(`\\b(?:${DECREASE}|less|off|below)\\b`);
const DIFFERENCE_BEFORE = new RegExp(
  `(?:\\b(?:by|another|extra|additional)|\\+|\\b(?:${INCREASE}|${DECREASE})(?: it| budget| (?:her|his|their|the) \\w+)?)(?: about| around| like)? ?\\$?$`,
);
/** "950k more space needed" is two statements with no comma. */
const DIFFERENCE_AFTER =
  /^(?:(?:more|less|higher|lower|extra|increase|decrease|off)(?: ?$| (?:than|to|for|in|on|if|because|a month|per)\b)|(?:off|over|above|below) (?:her|his|their|the budget)\b)/;
const CHANGE_FROM_BEFORE = new RegExp(
  `\\b(?:went|gone|moved|changed|${INCREASE}|${DECREASE})\\b.* from$`,
);
const CHANGE_BY_BEFORE = new RegExp(
  `\\b(?:${INCREASE}|${DECREASE})\\b.* by\\b`,
);

const MINIMUM_BEFORE = /\b(?:at least|minimum(?: of)?|starting at) ?\$?$/;
const BUDGET_BEFORE = /\bbudget(?::| is| of)? ?\$?$/;
const NON_BUDGET_BEFORE =
  /(?:approv|qualif|down payment|\b(?:offer(?:ed|ing)?|list(?:ed|ing)?|asking(?! for)|sold|makes|earns|saved|owes)\b)(?!.*\b(?:budget|spend|stay|max|under)\b)/;
const HOA_BEFORE = /(?<!no )\bhoa(?: (?:dues|fees?|is|of|max|under))+ ?\$?$/;
const NON_BUDGET_AFTER =
  /^(?:down\b(?! from)|saved|in savings|(?:a|per) year|pre-?approval|for (?:reno|repair|closing))/;

export function isDifference({ operation }: ExtractedFact): boolean {
  return operation === 'increase' || operation === 'decrease';
}

function getClause(text: string, span: TextSpan): Clause {
  const { before, after } = getSpanContext(text.replaceAll('\n', ';'), span);
  return {
    before: before.split(CLAUSE_BOUNDARY).at(-1) ?? '',
    after: after.split(CLAUSE_BOUNDARY)[0],
  };
}

/** Compares `amount` with the whole phrase that the note has at `span`. */
function checkWholePhrase(
  fact: ExtractedFact,
  amount: FactValue,
  span: TextSpan,
  { text, currency }: MentionScope,
): string | null {
  const { start, end } = expandToSentences(text, span);
  const sentence = text.slice(start, end);
  const localSpan = { start: span.start - start, end: span.end - start };
  const stated = findAmountPhrases(sentence, { currency }).find(found =>
    overlapsSpan(found.span, localSpan),
  );
  if (!stated) {
    const quote = text.slice(span.start, span.end);
    const isAmount = isHomePriceFact(fact)
      ? ROUND_PRICE.test(quote)
      : parseFactValue(quote, { ...fact, currency }).amountCents !== null;
    return isAmount ? null : 'This may not be an amount';
  }
  const mismatchReason = `Your note says “${sentence.slice(stated.span.start, stated.span.end)}”`;
  const { before } = getClause(sentence, stated.span);
  if (!CHANGE_FROM_BEFORE.test(before)) {
    return stated.value === amount.value ? stated.reviewReason : mismatchReason;
  }
  // In "went from 1.2 to 1.4 million", the value is the second amount alone.
  return stated.value.split(RANGE_SEPARATOR).at(-1) === amount.value
    ? null
    : 'This could be a range or a change';
}

/** Detects a total that the model read as a difference, and the reverse. */
function checkOperation(
  fact: ExtractedFact,
  { before, after }: Clause,
): string | null {
  const readsAsDifference =
    DIFFERENCE_BEFORE.test(before) || DIFFERENCE_AFTER.test(after);
  if (!isDifference(fact)) {
    // Unless the fact is a price, "down 200k" and "10k off" are totals.
    const mayBeChange = isHomePriceFact(fact) || CHANGE_BY_BEFORE.test(before);
    return readsAsDifference && mayBeChange
      ? 'This may be the change, not the total'
      : null;
  }
  if (!readsAsDifference) {
    return 'This may be the total, not the change';
  }
  const [statedDirection, oppositeDirection] =
    fact.operation === 'increase'
      ? [INCREASE_WORD, DECREASE_WORD]
      : [DECREASE_WORD, INCREASE_WORD];
  const clause = `${before} ${after}`;
  return oppositeDirection.test(clause) && !statedDirection.test(clause)
    ? 'Check whether this went up or down'
    : null;
}

/** Detects a budget that is not the most that the client will spend. */
function checkBudget({ before, after }: Clause): string | null {
  if (MINIMUM_BEFORE.test(before)) {
    return 'Your note gives this as a minimum';
  }
  const isOtherTopic =
    NON_BUDGET_BEFORE.test(before) ||
    HOA_BEFORE.test(before) ||
    NON_BUDGET_AFTER.test(after);
  return isOtherTopic && !BUDGET_BEFORE.test(before)
    ? 'This may not be the budget'
    : null;
}

/** Returns a reason, from the words around `span`, to doubt `amount`. */
export function checkAmountContext(
  fact: ExtractedFact,
  amount: FactValue,
  { span, sourceSpan }: { span: TextSpan; sourceSpan: TextSpan | null },
  scope: MentionScope,
): string | null {
  const clause = getClause(scope.text, span);
  const reviewReason =
    checkWholePhrase(fact, amount, span, scope) ?? checkOperation(fact, clause);
  if (reviewReason !== null || fact.key !== 'budget') {
    return reviewReason;
  }
  return (
    checkBudget(clause) ??
    checkUnquotedValues(span, sourceSpan, scope, text =>
      findAmountPhrases(text, scope).map(found => found.span),
    )
  );
}
