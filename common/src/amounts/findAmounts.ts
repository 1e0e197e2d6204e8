import { createReviewFlag } from '../reviewFlag';
import type { TextSpan } from '../schemas/primitives';
import { COUNTED_NOUN, MEASURE } from './measures';
import { NUMBER_BY_WORD } from './numberWords';
import {
  createSinglePhrase,
  hasComparableAmounts,
  readAmountPhrase,
  type AmountPhrase,
} from './readAmountPhrase';
import { readStatedAmount, type StatedAmount } from './readStatedAmount';
import { resolveAmountPhrase, type ParsedAmount } from './resolveAmountPhrase';
import { getTokenText, splitTokens, type Token } from './tokens';

type FoundAmount = ParsedAmount & {
  span: TextSpan;
  /** False for "27,000", which only its digit grouping marks as an amount. */
  hasUnit: boolean;
};

type FoundNumber = {
  /** With its scale applied, to two decimal places: "1.4M" is 1400000. */
  value: number;
  span: TextSpan;
  isMoney: boolean;
};

type FindOptions = { currency: string; isHomePrice?: boolean };

/** "4K" is a door after "apt", and "30m" is a duration after "in". */
const SHORT_CODE =
  /^(?:apt|apartment|unit|suite|ste|#) \d{1,2} [km]$|^in \d{1,2} m$/;
/** Without a currency, "3b" counts bedrooms or baths. */
const ROOM_COUNT = / b$/;
const STREET_ADDRESS =
  / (?:grand|mill) (?:st|ave|rd|road|dr|drive|ln|lane)$| (?:street|avenue|blvd)$/;
const DIGIT_GROUP = /,\d{3}/;
/** Excludes counts such as "two a month". */
const MIN_VALUE_WITHOUT_CURRENCY = 25;

function hasUnit({ hasScale, currency, isMonthly }: StatedAmount): boolean {
  return hasScale || currency !== null || isMonthly;
}

function isMoney(tokens: Token[], { first, last }: AmountPhrase): boolean {
  if (last.currency !== null) {
    return true;
  }
  const previousWord = getTokenText(tokens, first.index - 1);
  const nextWord = getTokenText(tokens, last.nextIndex);
  const isOtherQuantity =
    SHORT_CODE.test(`${previousWord} ${last.numberText}`) ||
    MEASURE.test(nextWord) ||
    STREET_ADDRESS.test(`${last.numberText} ${nextWord}`) ||
    ROOM_COUNT.test(last.numberText);
  return (
    !isOtherQuantity &&
    last.value >= MIN_VALUE_WITHOUT_CURRENCY &&
    (hasUnit(last) || DIGIT_GROUP.test(last.numberText))
  );
}

function scanPhrases(tokens: Token[], currency: string): AmountPhrase[] {
  const phrases: AmountPhrase[] = [];
  let index = 0;
  while (index < tokens.length) {
    const amount = readStatedAmount(tokens, index, currency);
    if (!amount) {
      index += 1;
      continue;
    }
    const joined = readAmountPhrase(tokens, amount, currency);
    // "Call at 3 - 700k budget" holds no range.
    const phrase = hasComparableAmounts(joined)
      ? joined
      : createSinglePhrase(amount);
    phrases.push(phrase);
    index = phrase.last.nextIndex;
  }
  return phrases;
}

function splitPhrase({ first, last, connector }: AmountPhrase): AmountPhrase[] {
  return (connector ? [first, last] : [first]).map(createSinglePhrase);
}

function getSpan(tokens: Token[], { first, last }: AmountPhrase): TextSpan {
  const hasBetween =
    first !== last && getTokenText(tokens, first.index - 1) === 'between';
  return {
    start: tokens[hasBetween ? first.index - 1 : first.index].start,
    end: tokens[last.nextIndex - 1].end,
  };
}

function isNumberToken(tokens: Token[], index: number): boolean {
  const text = getTokenText(tokens, index);
  return /^\d{1,3}$/.test(text) || NUMBER_BY_WORD.has(text);
}

/** Detects the rest of "six $50,000", "1 1/2 million" and "a million two". */
function isPartOfLongerNumber(
  tokens: Token[],
  { first, last }: AmountPhrase,
): boolean {
  const isDenominator = getTokenText(tokens, first.index - 1) === '/';
  return (
    isNumberToken(tokens, first.index - (isDenominator ? 2 : 1)) ||
    (last.numberText.endsWith('million') &&
      isNumberToken(tokens, last.nextIndex) &&
      !COUNTED_NOUN.test(getTokenText(tokens, last.nextIndex + 1)))
  );
}

function createFoundAmount(
  tokens: Token[],
  phrase: AmountPhrase,
  { currency, isHomePrice = false }: FindOptions,
): FoundAmount {
  return {
    ...resolveAmountPhrase(phrase, { currency, isHomePrice }),
    ...(isPartOfLongerNumber(tokens, phrase) &&
      createReviewFlag('Check the amount')),
    span: getSpan(tokens, phrase),
    hasUnit: hasUnit(phrase.last),
  };
}

/**
 * Finds the amounts in free text that have a unit, a currency or digit
 * grouping. A range or a self-correction is one result.
 */
export function findAmountPhrases(
  text: string,
  options: FindOptions,
): FoundAmount[] {
  const tokens = splitTokens(text);
  return scanPhrases(tokens, options.currency)
    .filter(phrase => isMoney(tokens, phrase))
    .map(phrase => createFoundAmount(tokens, phrase, options));
}

/** Like `findAmountPhrases`, with one result for each end of a range. */
export function findAmounts(text: string, options: FindOptions): FoundAmount[] {
  const tokens = splitTokens(text);
  return scanPhrases(tokens, options.currency)
    .filter(phrase => isMoney(tokens, phrase))
    .flatMap(splitPhrase)
    .map(phrase => createFoundAmount(tokens, phrase, options));
}

/** Finds every number in free text, money or not, and each end of a range. */
export function findNumbers(
  text: string,
  { currency }: { currency: string },
): FoundNumber[] {
  const tokens = splitTokens(text);
  return scanPhrases(tokens, currency).flatMap(phrase =>
    splitPhrase(phrase).map(part => ({
      value: Math.round(part.first.value * 100) / 100,
      span: getSpan(tokens, part),
      isMoney: isMoney(tokens, phrase),
    })),
  );
}
