import {
  createAmountValue,
  type FactValue,
  findAmountPhrases,
  isHomePriceFact,
  parseAmount,
  parseFactValue,
  type TextSpan,
} from '@curbnote/common';
import type { ExtractedFact } from '../ai/NoteExtractor';
import { locatePhrase, type MentionScope } from './sourceChecks';
import {
  expandToSentences,
  findPhraseSpan,
  getSpanContext,
  overlapsSpan,
  splitWords,
} from './textSearch';

export type CheckedValue = FactValue & { reviewReason: string | null };

const DIFFERENCE_BEFORE =
  /\b(?:by|another|extra|(?:went|gone|goes|go|is|came|budget|it) (?:up|down))(?: about| around)? ?\$?$/;
const DIFFERENCE_AFTER = /^(?:more|less|higher|lower)\b(?! or less)/;
const TOTAL_BEFORE = /\b(?:to|at|now|is)(?: about| around)? ?\$?$/;
const NON_BUDGET_TOPIC =
  /pre-?\s?(?:approv|qualif)|down payment|\boffer|list(?:ing)? (?:price|at|for)|\bhoa\b/i;

export function isDifference({ operation }: ExtractedFact): boolean {
  return operation === 'increase' || operation === 'decrease';
}

export function createPlainValue(
  value: string,
  reviewReason: string | null,
): CheckedValue {
  const amount = { amountCents: null, currency: null, amountPeriod: null };
  return { ...amount, value, reviewReason };
}

function getEstimatedCents({ estimatedAmount }: ExtractedFact): number | null {
  const cents = Math.round(Math.abs(estimatedAmount ?? NaN) * 100);
  return Number.isSafeInteger(cents) ? cents : null;
}

/** Parses `amountText`. The model's estimate is a cross-check and a fallback. */
function parseOrEstimate(
  fact: ExtractedFact,
  amountText: string,
  currency: string,
): CheckedValue {
  const isHomePrice = isHomePriceFact(fact) && !isDifference(fact);
  const parsed = parseAmount(amountText, { currency, isHomePrice });
  const amountCents = getEstimatedCents(fact);
  if (amountCents === null) {
    return parsed ?? createPlainValue(amountText, 'Not read as an amount');
  }
  if (parsed?.amountCents === amountCents) {
    return parsed;
  }
  // Only the context says that "put down 200" means thousands.
  const isInThousands =
    parsed?.needsReview && parsed.amountCents === amountCents / 1000;
  if (parsed && !isInThousands) {
    const reviewReason =
      parsed.reviewReason ?? 'This amount can be read more than one way';
    return { ...parsed, reviewReason };
  }
  const amountPeriod = /\bmo(?:nth|nthly)?\b/i.test(amountText)
    ? 'month'
    : null;
  return {
    ...createAmountValue({ amountCents, currency, amountPeriod }, currency),
    reviewReason: 'Best guess at the amount',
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

function checkBudgetTopic({ key, sourceText }: ExtractedFact): string | null {
  return key === 'budget' &&
    NON_BUDGET_TOPIC.test(sourceText) &&
    !/budget|spend|stay/i.test(sourceText)
    ? 'This may not be the budget'
    : null;
}

/** Returns the model's wording of the value, with the parser's figure in it. */
function embedAmount(
  fact: ExtractedFact,
  amountText: string,
  amount: FactValue,
): string {
  const { key, value } = fact;
  if (key === 'budget' || isDifference(fact)) {
    return amount.value;
  }
  if (amount.currency === null) {
    return value || amount.value;
  }
  const span =
    findAmountPhrases(value, { currency: amount.currency }).find(
      found => found.amountCents === amount.amountCents,
    )?.span ?? findPhraseSpan(splitWords(value), amountText);
  if (span) {
    return value.slice(0, span.start) + amount.value + value.slice(span.end);
  }
  // Any other figure in the model's wording is unchecked.
  return /\d|^$/.test(value) ? amount.value : `${amount.value}, ${value}`;
}

/** Reads a value for which the model quoted no amount, though it may hold one. */
function readUnquotedValue(
  fact: ExtractedFact,
  { currency }: MentionScope,
): CheckedValue {
  const value = fact.value || fact.sourceText;
  const parsed = parseFactValue(value, { ...fact, currency });
  if (parsed.amountCents !== null) {
    return {
      ...parsed,
      reviewReason: parsed.reviewReason ?? 'Check the amount',
    };
  }
  return createPlainValue(
    value,
    fact.key === 'budget' ? 'No amount given' : null,
  );
}

/** Returns the value that `fact` states, before its operation is applied. */
export function readFactValue(
  fact: ExtractedFact,
  sourceSpan: TextSpan | null,
  scope: MentionScope,
): CheckedValue {
  const { key, amountText } = fact;
  if (amountText === null || key === 'timing' || key === 'area') {
    return readUnquotedValue(fact, scope);
  }
  const amount = parseOrEstimate(fact, amountText, scope.currency);
  const { span, reviewReason } = locatePhrase(amountText, sourceSpan, scope);
  return {
    ...amount,
    value: embedAmount(fact, amountText, amount),
    reviewReason:
      reviewReason ??
      amount.reviewReason ??
      (span && checkWholePhrase(fact, amount, span, scope)) ??
      (span && checkOperation(fact, span, scope.text)) ??
      checkBudgetTopic(fact),
  };
}
