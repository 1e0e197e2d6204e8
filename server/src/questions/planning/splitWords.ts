import { normalizeText } from '@curbnote/common';

export type Word = {
  text: string;
  /** Normalized, and without a possessive ending. */
  token: string;
  isPossessive: boolean;
  /** Whether it is capitalized other than at the start of a sentence. */
  isProperNoun: boolean;
  /** Whether punctuation separates it from the previous word. */
  startsClause: boolean;
};

const SEPARATOR_AND_WORD =
  /([^\p{L}\p{N}]*)([\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*)/gu;
const POSSESSIVE_ENDING = /'s?$/;
const CAPITALIZED_WORD = /^\p{Lu}\p{M}*\p{Ll}/u;

export function splitWords(question: string): Word[] {
  return Array.from(
    question.matchAll(SEPARATOR_AND_WORD),
    ([, separator, text], index) => {
      const normalizedText = normalizeText(text);
      const startsSentence = index === 0 || /[.!?]/.test(separator);
      return {
        text,
        token: normalizedText.replace(POSSESSIVE_ENDING, ''),
        isPossessive: POSSESSIVE_ENDING.test(normalizedText),
        isProperNoun: !startsSentence && CAPITALIZED_WORD.test(text),
        startsClause: /[,;:!?]/.test(separator),
      };
    },
  );
}
