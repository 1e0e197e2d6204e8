import { readCurrency, readCurrencyPrefix } from './readCurrency';
import { readNumber } from './readNumber';
import { createPhraseIndex, skipPhrase, type Token } from './tokens';

/** One amount as it was stated, before any unit is assumed. */
export type StatedAmount = {
  /** In whole currency units, not cents. */
  value: number;
  /** The normalized tokens of the number and its scale words. */
  numberText: string;
  hasScale: boolean;
  currency: string | null;
  isMonthly: boolean;
  index: number;
  nextIndex: number;
};

const MONTHLY_SUFFIXES = createPhraseIndex([
  ...['/', 'a', 'per'].flatMap(word =>
    ['month', 'mo', 'mth'].map(month => `${word} ${month}`),
  ),
  '/m',
  'monthly',
  'each month',
]);

const RETIREMENT_PLANS = new Set(['401 k', '403 b', '457 b']);

/** Whether `tokens[index]` is a number with no space before it. */
function isAdjacentNumber(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return token?.start === tokens[index - 1].end && /^\d/.test(token.text);
}

/** Reads a number with its currency and period: "$3,500 a month". */
export function readStatedAmount(
  tokens: Token[],
  index: number,
  userCurrency: string,
): StatedAmount | null {
  const prefix = readCurrencyPrefix(tokens, index, userCurrency);
  const numberIndex = prefix?.nextIndex ?? index;
  const number = readNumber(tokens, numberIndex);
  if (!number || !Number.isSafeInteger(Math.round(number.value * 100))) {
    return null;
  }
  const nextCurrency = readCurrency(tokens, number.nextIndex, userCurrency);
  // In "unit 4 $900k" the sign belongs to the number that it touches.
  const suffix =
    nextCurrency && !isAdjacentNumber(tokens, nextCurrency.nextIndex)
      ? nextCurrency
      : null;
  const currency = (suffix ?? prefix)?.value ?? null;
  const numberText = tokens
    .slice(numberIndex, number.nextIndex)
    .map(token => token.text)
    .join(' ');
  if (currency === null && RETIREMENT_PLANS.has(numberText)) {
    return null;
  }
  const periodIndex = (suffix ?? number).nextIndex;
  const nextIndex = skipPhrase(tokens, periodIndex, MONTHLY_SUFFIXES);
  return {
    value: number.value,
    numberText,
    hasScale: number.scale > 1,
    currency,
    isMonthly: nextIndex > periodIndex,
    index,
    nextIndex,
  };
}
