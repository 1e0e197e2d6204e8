import type { TextSpan } from '../schemas/primitives';
import { normalizeText } from '../text';

/** A number, word or symbol. `text` is normalized; the span is the source's. */
export type Token = TextSpan & { text: string };

/** The result of a reader: `nextIndex` is the first token that it left. */
export type ReadResult<Value> = { value: Value; nextIndex: number };

const SPACE_GROUPED_NUMBER = /\d{1,3}(?:\s\d{3})?\s000\b/;
const NUMBER = /\d+(?:[.,]\d+)*|(?<![^\s$])\.\d+/;
const WORD_OR_SYMBOL = /[a-zà-ž]+|\S/;
const TOKEN = new RegExp(
  `${SPACE_GROUPED_NUMBER.source}|${NUMBER.source}|${WORD_OR_SYMBOL.source}`,
  'gi',
);

export function splitTokens(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), match => ({
    text: normalizeText(match[0]).replace(/[‐–—−]/, '-'),
    start: match.index,
    end: match.index + match[0].length,
  })).filter(token => token.text !== '');
}

/** Returns the text of `tokens[index]`, or '' when `index` is out of range. */
export function getTokenText(tokens: Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** Maps a first word to the phrases that start with it, longest first. */
export type PhraseIndex = Map<string, string[][]>;

export function createPhraseIndex(phrases: string[]): PhraseIndex {
  const wordLists = phrases
    .map(phrase => splitTokens(phrase).map(token => token.text))
    .sort((left, right) => right.length - left.length);
  return new Map(
    wordLists.map(([firstWord]) => [
      firstWord,
      wordLists.filter(words => words[0] === firstWord),
    ]),
  );
}

/** Returns the index after the longest phrase at `index`, or else `index`. */
export function skipPhrase(
  tokens: Token[],
  index: number,
  phrases: PhraseIndex,
): number {
  const phrase = phrases
    .get(getTokenText(tokens, index))
    ?.find(words =>
      words.every(
        (word, offset) => word === getTokenText(tokens, index + offset),
      ),
    );
  return index + (phrase?.length ?? 0);
}
