import { createReviewFlag } from '../reviewFlag';
import type { FactValue } from '../schemas/facts';
import type { ReviewFlag } from '../schemas/proposals';
import { createAmountValue } from './formatAmount';
import { hasComparableAmounts, type AmountPhrase } from './readAmountPhrase';
import type { StatedAmount } from './readStatedAmount';

export type AmountOptions = {
  /** The user's currency, which applies unless the text names another. */
  currency: string;
  /** Whether a bare "850" means 850K, and a bare "1.2" means 1.2M. */
  isHomePrice: boolean;
};

export type ParsedAmount = FactValue & ReviewFlag;

type ResolvedValue = { cents: number; reason: string | null };

const MIN_HOME_PRICE = 20_000;
const MAX_HOME_PRICE = 100_000_000;
const MIN_RENT = 200;
const MAX_RENT = 100_000;

/** "1.500" and "12,50" are thousands in one convention and cents in another. */
const AMBIGUOUS_SEPARATOR = /^\d+(?:\.\d{3,}|,\d{1,2})$/;

function createResolvedValue(
  value: number,
  reason: string | null,
): ResolvedValue {
  return { cents: Math.round(value * 100), reason };
}

/** Whether `amount` was spoken without "hundred": "twenty nine fifty". */
function isSpokenShorthand({ numberText, value }: StatedAmount): boolean {
  return value >= 100 && !/\d|hundred/.test(numberText);
}

function findReviewReason(
  amount: StatedAmount,
  isHomePrice: boolean,
): string | null {
  const { value, hasScale, isMonthly, currency, numberText } = amount;
  if (
    !hasScale &&
    (isSpokenShorthand(amount) || AMBIGUOUS_SEPARATOR.test(numberText))
  ) {
    return 'This number can be read more than one way';
  }
  if (!isHomePrice) {
    return value < 1e3 && !isMonthly && !currency ? 'No unit given' : null;
  }
  if (value < (isMonthly ? MIN_RENT : MIN_HOME_PRICE)) {
    return isMonthly
      ? 'Unusually low for rent'
      : 'Low for a price. Is it per month?';
  }
  return value > (isMonthly ? MAX_RENT : MAX_HOME_PRICE)
    ? 'Unusually high'
    : null;
}

function resolveValue(
  amount: StatedAmount,
  isHomePrice: boolean,
): ResolvedValue {
  const { value, hasScale, isMonthly } = amount;
  if (!isHomePrice || hasScale || isMonthly || value >= 1e3) {
    return createResolvedValue(value, findReviewReason(amount, isHomePrice));
  }
  return value < 100
    ? createResolvedValue(value * 1e6, 'No unit given, so read as millions')
    : createResolvedValue(value * 1e3, 'No unit given, so read as thousands');
}

function findConnectorReason(
  phrase: AmountPhrase,
  isRange: boolean,
): string | null {
  if (phrase.connector === null || phrase.connector === 'correction') {
    return null;
  }
  if (!isRange) {
    return 'Two amounts given, so the last one is used';
  }
  return phrase.connector === 'range' && hasComparableAmounts(phrase)
    ? null
    : 'Two amounts given, so read as a range';
}

/** Assumes the units that `phrase` leaves out, and flags each guess. */
export function resolveAmountPhrase(
  phrase: AmountPhrase,
  { currency, isHomePrice }: AmountOptions,
): ParsedAmount {
  const first = resolveValue(phrase.first, isHomePrice);
  const last = resolveValue(phrase.last, isHomePrice);
  const isRange = phrase.connector !== 'correction' && first.cents < last.cents;
  const factValue = createAmountValue(
    {
      amountCents: last.cents,
      lowerBoundCents: isRange ? first.cents : undefined,
      currency: phrase.last.currency ?? currency,
      amountPeriod: phrase.last.isMonthly ? 'month' : null,
    },
    currency,
  );
  const reason = last.reason ?? findConnectorReason(phrase, isRange);
  return { ...factValue, ...createReviewFlag(reason) };
}
