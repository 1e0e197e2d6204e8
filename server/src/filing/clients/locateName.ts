import { findTitles, normalizeName, type TextSpan } from '@curbnote/common';
import { findWordSequence, splitWords, type Word } from '../text/textSearch';
import { listSingularForms } from './clientNameIndex';

type LocatedName = {
  /** The part of the model's name that the note really holds. */
  name: string;
  isComplete: boolean;
  spans: TextSpan[];
};

const PRECEDING_WORD = /(\p{L}+)\.? $/u;
const MAX_WORD_LENGTH = 30;

/** Leaves out titles, "and", "the" and the "s" of a possessive. */
export function splitNameWords(text: string): Word[] {
  return splitWords(text).filter(
    word =>
      normalizeName(word.text).length > 0 &&
      !(word.text === 's' && /['’]/.test(text[word.start - 1] ?? '')),
  );
}

function isSameOrPlural(noteWord: string, nameWord: string): boolean {
  return (
    noteWord.startsWith(nameWord) &&
    listSingularForms(noteWord).includes(nameWord)
  );
}

function getTextBefore(text: string, { start }: TextSpan): string {
  return text.slice(Math.max(0, start - MAX_WORD_LENGTH), start);
}

/**
 * Finds the longest run of the words of `name` in the note. A model that
 * completes "Amy" to "Amy Chen" must not thereby choose between two Amys.
 */
export function locateName(
  name: string,
  text: string,
  noteWords: Word[],
): LocatedName | null {
  const words = splitNameWords(name);
  for (let length = words.length; length > 0; length -= 1) {
    for (let index = 0; index + length <= words.length; index += 1) {
      const spans = findWordSequence(
        noteWords,
        words.slice(index, index + length),
        isSameOrPlural,
      );
      if (spans.length === 0) {
        continue;
      }
      const isComplete = length === words.length;
      const bareName = isComplete
        ? name
        : text.slice(spans[0].start, spans[0].end);
      const [prefix = ''] =
        PRECEDING_WORD.exec(getTextBefore(text, spans[0])) ?? [];
      const lacksTitle =
        length === 1 && findTitles(prefix).length > findTitles(bareName).length;
      return { name: (lacksTitle ? prefix : '') + bareName, isComplete, spans };
    }
  }
  return null;
}
