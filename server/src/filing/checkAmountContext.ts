import {
  type FactValue,
  findAmountPhrases,
  isHomePriceFact,
  type TextSpan,
} from '@curbnote/common';
import type { ExtractedFact } from '../ai/NoteExtractor';
import type { MentionScope } from './sourceChecks';
import { expandToSentences, getSpanContext, overlapsSpan } from './textSearch';

const DIFFERENCE_BEFORE =
  /\b(?:by|another|extra|(?:went|gone|goes|go|is|came|budget|it) (?:up|down)|(?:raised|bumped|upped|increased|lowered|cut|dropped|added)(?: (?:it|(?:her|his|their|the) budget))?)(?: about| around)? ?\$?$/;
const DIFFERENCE_AFTER = /^(?:more|less|higher|lower)\b(?! or less)/;
const TOTAL_BEFORE = /\b(?:to|at|now|is)(?: about| around)? ?\$?$/;
const MINIMUM_BEFORE = /\b(?:at least|minimum(?: of)?|starting at) ?\$?$/;
const NON_BUDGET_TOPIC =
  /pre-?\s?(?:approv|qualif)|down payment|\boffer|list(?:ing)? (?:price|at|for)|\bhoa\b/i;

export function isDifference({ operation }: ExtractedFact): boolean {
  return operation === 'increase' || operation === 'decrease';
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
    return isHomePriceFact(fact) ? null : 'This may not be an amount';
  }
  const isSame =
    stated.amountCents === amount.amountCents &&
    stated.amountPeriod === amount.amountPeriod &&
    stated.currency === amount.currency;
  return isSame
    ? null
    : `Your note says “${sentence.slice(stated.span.start, stated.span.end)}”`;
}

/** Detects a total that the model read as a difference, and the reverse. */
function checkOperation(
  fact: ExtractedFact,
  span: TextSpan,
  text: string,
): string | null {
  const { before, after } = getSpanContext(text, span);
  const readsAsDifference =
    DIFFERENCE_BEFORE.test(before) || DIFFERENCE_AFTER.test(after);
  if (!isDifference(fact)) {
    return readsAsDifference ? 'This may be the change, not the total' : null;
  }
  const readsAsTotal =
    TOTAL_BEFORE.test(before) || /^(?:up )?to\b/i.test(fact.amountText ?? '');
  return readsAsTotal && !readsAsDifference
    ? 'This may be the total, not the change'
    : null;
}

/** Detects a budget that is not the most that the client will spend. */
function checkBudget(
  { sourceText }: ExtractedFact,
  span: TextSpan,
  text: string,
): string | null {
  if (MINIMUM_BEFORE.test(getSpanContext(text, span).before)) {
    return 'Your note gives this as a minimum';
  }
  return NON_BUDGET_TOPIC.test(sourceText) &&
    !/budget|spend|stay/i.test(sourceText)
    ? 'This may not be the budget'
    : null;
}

/** Returns a reason, from the words around `span`, to doubt `amount`. */
export function checkAmountContext(
  fact: ExtractedFact,
  amount: FactValue,
  span: TextSpan,
  scope: MentionScope,
): string | null {
  return (
    checkWholePhrase(fact, amount, span, scope) ??
    checkOperation(fact, span, scope.text) ??
    (fact.key === 'budget' ? checkBudget(fact, span, scope.text) : null)
  );
}
