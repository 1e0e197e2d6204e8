import {
  createPhraseIndex,
  getTokenText,
  skipPhrase,
  type ReadResult,
  type Token,
} from './tokens';

const NAMES_BY_CURRENCY = {
  USD: ['us$', 'us dollars'],
  CAD: ['c$', 'ca$', 'canadian', 'canadian dollars'],
  AUD: ['au$', 'australian dollars'],
  NZD: ['nz$'],
  MXN: ['mx$', 'mexican pesos'],
  EUR: ['€', 'euro', 'euros'],
  GBP: ['£', 'british pounds'],
  CHF: ['swiss francs'],
  JPY: ['¥', 'yen'],
  CNY: ['yuan', 'rmb'],
  INR: ['₹', 'rupees'],
};
const NAMED_CURRENCIES = Object.entries(NAMES_BY_CURRENCY).map(
  ([code, names]) => ({ code, phrases: createPhraseIndex([code, ...names]) }),
);

/** The length of a code such as "USD", or of a sign such as "CA$". */
const MAX_PREFIX_LENGTH = 3;

const DOLLAR_WORDS = new Set(['$', 'dollar', 'dollars', 'bucks']);
const DOLLAR_SIGN_CURRENCIES = new Set([
  'USD',
  'CAD',
  'AUD',
  'NZD',
  'MXN',
  'SGD',
  'HKD',
]);

/** Reads a currency sign, code or name. A bare "$" prefers `userCurrency`. */
export function readCurrency(
  tokens: Token[],
  index: number,
  userCurrency: string,
): ReadResult<string> | null {
  if (DOLLAR_WORDS.has(getTokenText(tokens, index))) {
    const value = DOLLAR_SIGN_CURRENCIES.has(userCurrency)
      ? userCurrency
      : 'USD';
    return { value, nextIndex: index + 1 };
  }
  for (const { code, phrases } of NAMED_CURRENCIES) {
    const nextIndex = skipPhrase(tokens, index, phrases);
    if (nextIndex > index) {
      return { value: code, nextIndex };
    }
  }
  return null;
}

/**
 * Reads a currency before a number, where it must be written without spaces:
 * "CA$900k" is Canadian, and "Fresno CA $900k" is not.
 */
export function readCurrencyPrefix(
  tokens: Token[],
  index: number,
  userCurrency: string,
): ReadResult<string> | null {
  const currency = readCurrency(tokens, index, userCurrency);
  if (!currency) {
    return null;
  }
  const length = tokens[currency.nextIndex - 1].end - tokens[index].start;
  return length <= MAX_PREFIX_LENGTH ? currency : null;
}
