import {
  readAddedFraction,
  readCoefficient,
  readFraction,
} from './readCoefficient';
import {
  createPhraseIndex,
  getTokenText,
  skipPhrase,
  type ReadResult,
  type Token,
} from './tokens';

/** `scale` is that of the first scale word, or 1 where there is none. */
type NumberResult = ReadResult<number> & { scale: number };

const SCALE_BY_WORD = new Map([
  ['thousand', 1e3],
  ['million', 1e6],
  ['billion', 1e9],
  ['trillion', 1e12],
]);
const SCALE_BY_ABBREVIATION = new Map([
  ['k', 1e3],
  ['grand', 1e3],
  ['m', 1e6],
  ['mm', 1e6],
  ['mil', 1e6],
  ['mill', 1e6],
  ['b', 1e9],
  ['bn', 1e9],
]);
/** Leaves out "a grand staircase" and a dictated "ten a m". */
const SCALE_AFTER_ARTICLE = /^(?:thousand|mil|million|billion)$/;
const FRACTION_CONNECTORS = createPhraseIndex(['of a', 'a', '-']);

function getScale(tokens: Token[], index: number): number | undefined {
  const text = getTokenText(tokens, index);
  return SCALE_BY_WORD.get(text) ?? SCALE_BY_ABBREVIATION.get(text);
}

/** Reads what is a number only before a scale word: "a", "half a". */
function readImplicitCoefficient(
  tokens: Token[],
  index: number,
): ReadResult<number> | null {
  const fraction = readFraction(tokens, index);
  if (fraction) {
    const nextIndex = skipPhrase(
      tokens,
      fraction.nextIndex,
      FRACTION_CONNECTORS,
    );
    return { ...fraction, nextIndex };
  }
  return getTokenText(tokens, index) === 'a' &&
    SCALE_AFTER_ARTICLE.test(getTokenText(tokens, index + 1))
    ? { value: 1, nextIndex: index + 1 }
    : null;
}

/** Reads one coefficient, with its scale word if it has one. */
function readTerm(tokens: Token[], index: number): NumberResult | null {
  const implicit = readImplicitCoefficient(tokens, index);
  const coefficient =
    implicit && getScale(tokens, implicit.nextIndex)
      ? implicit
      : readCoefficient(tokens, index);
  if (!coefficient) {
    return null;
  }
  const { value, nextIndex } = coefficient;
  const scale = getScale(tokens, nextIndex);
  return scale
    ? { value: value * scale, scale, nextIndex: nextIndex + 1 }
    : { value, scale: 1, nextIndex };
}

/**
 * Reads the term that continues `previous`, as in "one million two hundred
 * thousand". It is strict, because in "900 thousand 4 bedrooms" and "1.2
 * million and 300k down" the next number is another statement.
 */
function readNextTerm(
  tokens: Token[],
  previous: NumberResult,
): NumberResult | null {
  const endsInScaleWord = ({ nextIndex }: NumberResult): boolean =>
    SCALE_BY_WORD.has(getTokenText(tokens, nextIndex - 1));
  if (!endsInScaleWord(previous) || previous.value % previous.scale !== 0) {
    return null;
  }
  const hasAnd = getTokenText(tokens, previous.nextIndex) === 'and';
  const index = previous.nextIndex + (hasAnd ? 1 : 0);
  const term = readTerm(tokens, index);
  if (!term || term.value >= previous.scale) {
    return null;
  }
  const isHundreds =
    previous.scale === 1e3 && getTokenText(tokens, index + 1) === 'hundred';
  return isHundreds || endsInScaleWord(term) ? term : null;
}

/** Reads a whole number, in digits or words, that starts at `tokens[index]`. */
export function readNumber(
  tokens: Token[],
  index: number,
): NumberResult | null {
  const firstTerm = readTerm(tokens, index);
  if (!firstTerm) {
    return null;
  }
  let { value } = firstTerm;
  let lastTerm = firstTerm;
  let nextTerm = readNextTerm(tokens, lastTerm);
  while (nextTerm) {
    value += nextTerm.value;
    lastTerm = nextTerm;
    nextTerm = readNextTerm(tokens, lastTerm);
  }
  const fraction = readAddedFraction(tokens, lastTerm.nextIndex);
  return {
    value: value + (fraction?.value ?? 0) * lastTerm.scale,
    scale: firstTerm.scale,
    nextIndex: (fraction ?? lastTerm).nextIndex,
  };
}
