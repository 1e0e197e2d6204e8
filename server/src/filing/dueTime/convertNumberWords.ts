import { NUMBER_BY_WORD } from '@curbnote/common';

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'.split(
    ' ',
  );
const NUMBER_BY_ORDINAL = new Map([
  ...ORDINALS.map((word, index) => [word, index + 1] as const),
  ['thirtieth', 30],
]);

/** Returns a pattern for the number words from `minimum` to `maximum`. */
function createNumberWordPattern(minimum: number, maximum: number): string {
  const words = [...NUMBER_BY_WORD]
    .filter(([, value]) => value >= minimum && value <= maximum)
    .map(([word]) => word);
  return `(?:${words.join('|')})\\b`;
}

const ONES = createNumberWordPattern(1, 9);
const TWO_DIGITS = `${createNumberWordPattern(10, 19)}|${createNumberWordPattern(20, 90)}(?:[ -]${ONES})?`;

export const ORDINAL_PATTERN = `(?:(?:twenty|thirty)[ -])?(?:${[...NUMBER_BY_ORDINAL.keys()].join('|')})`;
const ORDINAL = new RegExp(`\\b${ORDINAL_PATTERN}\\b`, 'g');
/** An hour with its minutes ("ten thirty"), or else any cardinal. */
const CLOCK_TIME_OR_CARDINAL = new RegExp(
  `\\b(?:(${createNumberWordPattern(1, 12)})[ -](oh? ${ONES}|${TWO_DIGITS})|${TWO_DIGITS}|${ONES})`,
  'g',
);

function sumWords(words: string): number {
  return words
    .split(/[ -]/)
    .map(word => NUMBER_BY_WORD.get(word) ?? NUMBER_BY_ORDINAL.get(word) ?? 0)
    .reduce((sum, value) => sum + value);
}

/** Turns "twenty first at ten thirty" into "21th at 10:30": every ordinal ends in "th". */
export function convertNumberWords(phrase: string): string {
  return phrase
    .replace(/(\d)(?:st|nd|rd)\b/g, '$1th')
    .replace(ORDINAL, words => `${sumWords(words)}th`)
    .replace(CLOCK_TIME_OR_CARDINAL, (words, hour?: string, minute?: string) =>
      hour && minute
        ? `${sumWords(hour)}:${String(sumWords(minute)).padStart(2, '0')}`
        : String(sumWords(words)),
    );
}
