import { findTitles, normalizeName, type TextSpan } from '@curbnote/common';
import { listSingularForms } from './clientNameIndex';
import {
  findWordSequence,
  getSpanContext,
  splitWords,
  type Word,
} from './textSearch';

export type LocatedName = {
  /** The part of the model's name that the note really holds. */
  name: string;
  isComplete: boolean;
  spans: TextSpan[];
};

const PRECEDING_WORD = /(\p{L}+)\.? $/u;
const PRECEDING_CAPITALIZED_WORD = /\p{Lu}\p{Ll}+ $/u;
const FOLLOWING_CAPITALIZED_WORD = /^ \p{Lu}(?:\p{Ll}+|\b\.?)/u;
const CAPITALIZED_NON_NAME =
  /^ (?:I|A|(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day|Mon|Tues?|Wed|Thur?s?|Fri|Sat|Today|Tonight|Tomorrow|Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sept?(?:ember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)$/;
const ACQUAINTANCE_AFTER =
  /^(?:'?s|')? ?(?:mom|mother|dad|father|parents|sister|brother|aunt|uncle|cousin|friend|co-?worker|colleague|neighbor|boss)\b/;
const NEW_CLIENT_BEFORE =
  /\b(?:(?:new|another|different) (?:buyer|seller|client|lead|renter|prospect)s?(?: named| called| is)?|another|different)[\s,:–—-]*$/;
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

/** Returns the longer name at `span`, where it is not that of the client. */
function findOtherFullName(
  text: string,
  span: TextSpan,
  clientNames: string[],
): string | null {
  const mention = text.slice(span.start, span.end);
  const [nextWord = ''] =
    FOLLOWING_CAPITALIZED_WORD.exec(
      text.slice(span.end, span.end + MAX_WORD_LENGTH),
    ) ?? [];
  const [previousWord = ''] =
    PRECEDING_CAPITALIZED_WORD.exec(getTextBefore(text, span)) ?? [];
  // Any word can precede a first name ("Called Amy"), so only surnames count.
  const nameTokens = normalizeName(clientNames[0]);
  const isSurname =
    nameTokens.length > 1 && normalizeName(mention)[0] === nameTokens.at(-1);
  const prefix = isSurname ? previousWord : '';
  const suffix = CAPITALIZED_NON_NAME.test(nextWord) ? '' : nextWord;
  const knownTokens = clientNames.flatMap(normalizeName);
  const isKnown = normalizeName(prefix + suffix).every(token =>
    knownTokens.some(known => known === token || known[0] === token),
  );
  return isKnown ? null : prefix + mention + suffix;
}

/** Returns a reason to doubt that the name at `spans` means the matched client. */
export function checkNameContext(
  text: string,
  spans: TextSpan[],
  clientNames: string[],
): string | null {
  const otherFullName = spans
    .map(span => findOtherFullName(text, span, clientNames))
    .find(Boolean);
  if (otherFullName) {
    return `Your note says “${otherFullName}”`;
  }
  const contexts = spans.map(span => getSpanContext(text, span));
  if (contexts.some(({ before }) => NEW_CLIENT_BEFORE.test(before))) {
    return 'This may be a new client';
  }
  return contexts.every(({ after }) => ACQUAINTANCE_AFTER.test(after))
    ? 'This may be about someone they know'
    : null;
}
