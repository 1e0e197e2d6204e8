import { normalizeName } from '@curbnote/common';
import { listSingularForms } from '../../../server/src/filing/clients/clientNameIndex';
import { TASK_WORDS } from './extractTasks';

const SUBJECT_VERBS =
  "wants?|needs?|(?:like|love|hate)[sd]?|raised|lowered|agreed|prefers?|says?|said|told|called|mentioned|can|has|have|got|thinks?|\\w+n['’]t|(?:is|are) (?:an?|\\w+(?:ing|ed))|offered|dropped|budget|pre-?approved|looking|(?:no longer|also|really|now|only) \\w+|['’]s";
const STOP_WORDS = `${SUBJECT_VERBS}|${TASK_WORDS}|is|are|i|we|she|he|they|it|her|him|his|them|their|my|me|a|an|the|and|but|so|um|uh|ok|okay|just|also|new|met|sent|showed|texted|emailed|saw|took|note|move|push|cancel|reschedule|reminder|todo|fyi|hi|hello|test|to|with|w|for|at|in|on|by|of|re|about|from|up|back|this|that|next|no|not|must|buyers?|sellers?|clients?|lead|lender|inspector|appraiser|stager|plumber|photographer|escrow|title|bank|office|house|home|roof|kitchen|rates|market|traffic|mom|dad|wife|husband|kids|listings?|comps|offer|\\w{4,}(?:ed|ing)|today|tonight|tomorrow|tmrw|\\w{3,6}day|mon|tues?|wed|thu|thurs|fri|sat|sun`;
const WORD = `(?!(?:${STOP_WORDS})(?![\\p{L}-]))\\p{L}(?:['’](?!s\\b))?[\\p{L}-]+`;
const CANDIDATE = new RegExp(
  `(?<![\\p{L}\\d'’@./-])((?:the|mrs?|ms|dr)\\.? )?(${WORD})(?=((?: (?:and |& )?${WORD}){0,2}))`,
  'giu',
);

const BEFORE_NAME =
  /\b(?:buyers?|sellers?|clients?|lead|couple|named|referred|coworker|friend|met|with|w\/?|call(?:ed| from)?|(?:text|email)(?:ed)?|send|sent|showed|took|told|(?:talked|spoke) to|showing for)[,:]? $/i;
const BEFORE_SUBJECT = /^(?:(?:so|um|uh|ok|okay|and|also) )*$/i;
const AFTER_SUBJECT = new RegExp(`^ ?(?:${SUBJECT_VERBS})\\b`, 'i');
/** After these, "June" is a month, "will" a verb and "Park" an area. */
const BEFORE_COMMON_WORD =
  /\b(?:by|in|on|of|until|before|mid|[Ii]t?|[Ww]e|[Ss]?[Hh]e|[Tt]hey|(?:in|near|on|to) [A-Z]\w+) $/;
const RELATIVE =
  /^['’]s (?:mom|mother|dad|father|parents|sister|brother|son|daughter|friend)(?=(?: \w+)? (?:want|need|looking|buying|selling|thinking))/i;
const CAPITALIZED = /^ ?(?:and |& )?\p{Lu}(?:\p{Ll}|['’])/u;

/**
 * Returns the first client name in `clause`. A name in lower case that is not
 * among `knownTokens` counts only as the first mention of a note.
 */
export function findClientName(
  clause: string,
  knownTokens: Set<string>,
  isFirstMention: boolean,
): string | null {
  const isKnown = (word: string): boolean =>
    normalizeName(word)
      .flatMap(listSingularForms)
      .some(token => knownTokens.has(token));

  for (const match of clause.matchAll(CANDIDATE)) {
    const [candidate, prefix = '', firstWord, otherWords] = match;
    const before = clause.slice(0, match.index);
    const after = clause.slice(match.index + (candidate + otherWords).length);
    const isCapitalized = CAPITALIZED.test(firstWord);
    const isSubject = BEFORE_SUBJECT.test(before) && AFTER_SUBJECT.test(after);
    const isHeading =
      before === '' &&
      CAPITALIZED.test(otherWords || (after ? '' : firstWord)) &&
      (isFirstMention || after !== '');
    const isName = isKnown(firstWord)
      ? !BEFORE_COMMON_WORD.test(before)
      : (isCapitalized || (isFirstMention && !/^the/i.test(prefix))) &&
        (isSubject || isHeading || BEFORE_NAME.test(before));
    if (isName) {
      const words = otherWords.match(/ (?:and |& )?\S+/g) ?? [];
      const endIndex = words.findIndex(
        word =>
          !CAPITALIZED.test(word) &&
          (isCapitalized || !(isSubject || isKnown(word))),
      );
      const surname = words
        .slice(0, endIndex < 0 ? undefined : endIndex)
        .join('');
      return prefix + firstWord + surname + (RELATIVE.exec(after)?.[0] ?? '');
    }
  }
  return null;
}
