import {
  createAmountValue,
  createTextValue,
  type FactValue,
  findAmountPhrases,
  findNumbers,
  isHomePriceFact,
  parseAmount,
  parseFactValue,
  type TextSpan,
} from '@curbnote/common';
import type { ExtractedFact } from '../../ai/NoteExtractor';
import { locatePhrase, type MentionScope } from '../text/sourceChecks';
import { findPhraseSpan, splitWords } from '../text/textSearch';
import { checkAmountContext, isDifference } from './checkAmountContext';

export type CheckedValue = FactValue & { reviewReason: string | null };

/** A note's "850" may stand for 850 thousand, and its "1.2" for 1.2 million. */
const IMPLIED_SCALES = [1, 1e3, 1e6];

function getEstimatedCents({ estimatedAmount }: ExtractedFact): number | null {
  const cents = Math.round(Math.abs(estimatedAmount ?? NaN) * 100);
  return Number.isSafeInteger(cents) ? cents : null;
}

/** Parses `amountText`. The model's estimate is a cross-check and a fallback. */
function parseOrEstimateAmount(
  fact: ExtractedFact,
  amountText: string,
  currency: string,
): CheckedValue {
  const isHomePrice = isHomePriceFact(fact) && !isDifference(fact);
  const parsed = parseAmount(amountText, { currency, isHomePrice });
  const amountCents = getEstimatedCents(fact);
  if (amountCents === null) {
    return parsed ?? createTextValue(amountText, 'Not read as an amount');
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

/** Detects a second amount in `value` that the fact's source does not state. */
function checkAdditionalAmounts(
  value: string,
  { sourceText }: ExtractedFact,
  scope: MentionScope,
): string | null {
  const statedValues = findNumbers(sourceText, scope).flatMap(number =>
    IMPLIED_SCALES.map(scale => Math.round(number.value * scale)),
  );
  const amounts = findNumbers(value, scope).filter(number => number.isMoney);
  return amounts.length > 1 &&
    amounts.some(amount => !statedValues.includes(Math.round(amount.value)))
    ? 'Check the amounts'
    : null;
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
  return createTextValue(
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
  const amount = parseOrEstimateAmount(fact, amountText, scope.currency);
  const { span, reviewReason } = locatePhrase(amountText, sourceSpan, scope);
  const value = embedAmount(fact, amountText, amount);
  return {
    ...amount,
    value,
    reviewReason:
      reviewReason ??
      amount.reviewReason ??
      (span && checkAmountContext(fact, amount, { span, sourceSpan }, scope)) ??
      (key === 'budget' ? null : checkAdditionalAmounts(value, fact, scope)),
  };
}
