import { NUMBER_BY_WORD } from './numberWords';
import {
  createPhraseIndex,
  getTokenText,
  skipPhrase,
  type ReadResult,
  type Token,
} from './tokens';

const GROUPED_DECIMAL = /^[1-9]\d{0,2}(?:[, ]\d{3})+(?:\.\d+)?$/;
const PLAIN_DECIMAL = /^(?:0|[1-9]\d*)?(?:\.\d+)?$/;
const DECIMAL_COMMA = /^\d{1,3},\d{1,2}$/;
const DOT_GROUPED_INTEGER = /^\d{1,3}(?:\.\d{3}){2,}$/;

const FRACTIONS = [
  { value: 0.5, phrases: createPhraseIndex(['half', 'a half', 'one half']) },
  { value: 0.25, phrases: createPhraseIndex(['quarter', 'a quarter']) },
  { value: 0.75, phrases: createPhraseIndex(['three quarters']) },
];

function parseDigits(text: string): number | null {
  if (GROUPED_DECIMAL.test(text)) {
    return Number(text.replace(/[, ]/g, ''));
  }
  if (DECIMAL_COMMA.test(text)) {
    return Number(text.replace(',', '.'));
  }
  if (DOT_GROUPED_INTEGER.test(text)) {
    return Number(text.replaceAll('.', ''));
  }
  return text !== '' && PLAIN_DECIMAL.test(text) ? Number(text) : null;
}

/** Reads a spelled number below 100: "nine", "seventy five", "twenty-one". */
function readSpelledNumber(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  const value = NUMBER_BY_WORD.get(getTokenText(tokens, index));
  if (value === undefined) {
    return null;
  }
  const onesIndex = index + (getTokenText(tokens, index + 1) === '-' ? 2 : 1);
  const ones = NUMBER_BY_WORD.get(getTokenText(tokens, onesIndex));
  return value >= 20 && ones !== undefined && ones < 10
    ? { value: value + ones, nextIndex: onesIndex + 1 }
    : { value, nextIndex: index + 1 };
}

function readDigitsOrWords(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  const value = parseDigits(getTokenText(tokens, index));
  return value === null
    ? readSpelledNumber(tokens, index)
    : { value, nextIndex: index + 1 };
}

export function readFraction(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  for (const { value, phrases } of FRACTIONS) {
    const nextIndex = skipPhrase(tokens, index, phrases);
    if (nextIndex > index) {
      return { value, nextIndex };
    }
  }
  return null;
}

/** Reads "and a half" and the like. */
export function readAddedFraction(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  return getTokenText(tokens, index) === 'and'
    ? readFraction(tokens, index + 1)
    : null;
}

/** Reads "hundred" at `index` and the remainder after it: "hundred and five". */
function readHundreds(
  tokens: Token[],
  index: number,
  hundredCount: number,
): ReadResult<number> {
  const hasAnd = getTokenText(tokens, index + 1) === 'and';
  const remainder = readDigitsOrWords(tokens, index + (hasAnd ? 2 : 1));
  // In "eight hundred and nine hundred", "nine" starts another number.
  return remainder &&
    remainder.value < 100 &&
    getTokenText(tokens, remainder.nextIndex) !== 'hundred'
    ? { ...remainder, value: hundredCount * 100 + remainder.value }
    : { value: hundredCount * 100, nextIndex: index + 1 };
}

/** Reads the digits after "point": "four", "two five", "oh five", "25". */
function readDecimalPlaces(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  let digits = '';
  let nextIndex = index;
  while (digits.length < 6) {
    const text = getTokenText(tokens, nextIndex).replace(/^oh?$/, '0');
    const spelled = readSpelledNumber(tokens, nextIndex);
    if (!spelled && !/^\d+$/.test(text)) {
      break;
    }
    digits += spelled?.value ?? text;
    nextIndex = spelled?.nextIndex ?? nextIndex + 1;
  }
  return digits === '' ? null : { value: Number(`0.${digits}`), nextIndex };
}

/** Reads the last two digits of "eight fifty" or "four oh five". */
function readSpokenPair(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  const hasLeadingZero = getTokenText(tokens, index) === 'oh';
  const pair = readSpelledNumber(tokens, hasLeadingZero ? index + 1 : index);
  const isOneDigit = pair !== null && pair.value < 10;
  return isOneDigit === hasLeadingZero ? pair : null;
}

/**
 * Reads the number that a scale word would multiply: "1.4", "one point four",
 * "eight hundred fifty", "eight fifty", "five and a half".
 */
export function readCoefficient(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  const firstText = getTokenText(tokens, index);
  if (firstText === 'a' && getTokenText(tokens, index + 1) === 'hundred') {
    return readHundreds(tokens, index + 1, 1);
  }
  const head = readDigitsOrWords(tokens, index);
  if (!head) {
    return null;
  }
  const nextText = getTokenText(tokens, head.nextIndex);
  if (nextText === 'hundred') {
    return readHundreds(tokens, head.nextIndex, head.value);
  }
  const fraction =
    nextText === 'point'
      ? readDecimalPlaces(tokens, head.nextIndex + 1)
      : readAddedFraction(tokens, head.nextIndex);
  if (fraction) {
    return { ...fraction, value: head.value + fraction.value };
  }
  const pairIndex =
    head.nextIndex + (nextText === '-' && head.value < 10 ? 1 : 0);
  const pair = NUMBER_BY_WORD.has(firstText)
    ? readSpokenPair(tokens, pairIndex)
    : null;
  return pair ? { ...pair, value: head.value * 100 + pair.value } : head;
}
