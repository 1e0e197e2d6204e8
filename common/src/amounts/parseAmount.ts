import { createReviewFlag } from '../reviewFlag';
import { normalizeText } from '../text';
import { createAmountValue } from './formatAmount';
import { NUMBER_BY_WORD } from './numberWords';
import { readAmountPhrase } from './readAmountPhrase';
import { readStatedAmount } from './readStatedAmount';
import {
  resolveAmountPhrase,
  type AmountOptions,
  type ParsedAmount,
} from './resolveAmountPhrase';
import {
  createPhraseIndex,
  skipPhrase,
  splitTokens,
  type PhraseIndex,
  type Token,
} from './tokens';

// These qualifiers leave an amount usable as a limit. "At least" and "over"
// do not, so a phrase with one of them is not covered.
const LEADING_QUALIFIERS = createPhraseIndex(
  'about|around|roughly|approx|approx.|approximately|like|just|under|below|less than|no more than|up to|to|at|at most|max|max of|maximum|between|~|<|"'.split(
    '|',
  ),
);
const TRAILING_QUALIFIERS = createPhraseIndex(
  'max|maximum|tops|ish|-ish|or so|or less|or under|at most|total|range|now|.|,|!|"'.split(
    '|',
  ),
);

const CHANGE_PREFIX =
  /^(?:(?:went|gone|goes|moved|changed|raised|bumped|increased|lowered|dropped|decreased|reduced|cut|up|down) ){1,2}from /;
const FROM_PREFIX = /^from /;

const PRICE_BAND =
  /^(?:in )?(?:the )?(low|lower|mid|high|upper)[ -]\$?(?:([1-9])00k?'?s|([a-z]+) hundreds)\.?$/;
const OFFSET_BY_BAND: Record<string, number> = {
  low: 25_000,
  lower: 25_000,
  mid: 50_000,
  high: 75_000,
  upper: 75_000,
};

function skipAllPhrases(
  tokens: Token[],
  index: number,
  phrases: PhraseIndex,
): number {
  let currentIndex = index;
  let nextIndex = skipPhrase(tokens, index, phrases);
  while (nextIndex > currentIndex) {
    currentIndex = nextIndex;
    nextIndex = skipPhrase(tokens, currentIndex, phrases);
  }
  return currentIndex;
}

/** Parses "low 700s" and "mid seven hundreds". */
function parsePriceBand(text: string, currency: string): ParsedAmount | null {
  const [, band, digit, word] = PRICE_BAND.exec(text) ?? [];
  const hundredCount = digit ? Number(digit) : NUMBER_BY_WORD.get(word);
  if (!hundredCount) {
    return null;
  }
  const amountCents = (hundredCount * 100_000 + OFFSET_BY_BAND[band]) * 100;
  return {
    ...createAmountValue(
      { amountCents, currency, amountPeriod: null },
      currency,
    ),
    ...createReviewFlag('No exact amount given'),
  };
}

/**
 * Parses a phrase that states one amount or one range. Returns null unless
 * every word of `text` is understood.
 */
export function parseAmount(
  text: string,
  options: AmountOptions,
): ParsedAmount | null {
  const normalizedText = normalizeText(text);
  const tokens = splitTokens(
    normalizedText.replace(CHANGE_PREFIX, '').replace(FROM_PREFIX, ''),
  );
  const index = skipAllPhrases(tokens, 0, LEADING_QUALIFIERS);
  const first = readStatedAmount(tokens, index, options.currency);
  if (!first) {
    return parsePriceBand(normalizedText, options.currency);
  }
  const phrase = readAmountPhrase(tokens, first, options.currency);
  const endIndex = skipAllPhrases(
    tokens,
    phrase.last.nextIndex,
    TRAILING_QUALIFIERS,
  );
  if (endIndex < tokens.length) {
    return null;
  }
  const isChange = CHANGE_PREFIX.test(normalizedText);
  if (!isChange && !FROM_PREFIX.test(normalizedText)) {
    return resolveAmountPhrase(phrase, options);
  }
  // "Up from 1.2M" states only the old value.
  if (phrase.connector !== 'range') {
    return null;
  }
  return isChange
    ? resolveAmountPhrase({ ...phrase, connector: 'correction' }, options)
    : {
        ...resolveAmountPhrase(phrase, options),
        ...createReviewFlag('This could be a range or a change'),
      };
}
