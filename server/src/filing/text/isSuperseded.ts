import {
  COUNTED_NOUN_PATTERN,
  NUMBER_BY_WORD,
  type TextSpan,
} from '@curbnote/common';
import { listSpellings, MONTHS, WEEKDAYS } from '../dueTime/vocabulary';
import { getSpanContext } from './textSearch';

const DAY_WORDS = [...WEEKDAYS, ...MONTHS, 'today', 'tomorrow', 'next'];
const NUMBER = `(?:\\d+(?![\\d+]|st|nd|rd)|(?:${[...NUMBER_BY_WORD.keys()].join('|')})\\b)`;
const VALUE = `(?:${NUMBER}(?![ -]${COUNTED_NOUN_PATTERN}\\b)|the \\d|(?:${DAY_WORDS.flatMap(listSpellings).join('|')}|noon)\\b)`;

const RETRACTION_AFTER =
  /^\W*(?:(?:uh|um|oh|or|actually)\W+)?(?:no\W+(?:wait|sorry|actually)|wait\W+no|sorry\W+i meant?|scratch that|correction)\b/;
/** These words correct only where a value follows: not in "850k, no HOA". */
const REPLACEMENT_AFTER = new RegExp(
  `^\\W*?(?:(?:uh|um|oh|or)\\W+)?(?:(?:no|wait|actually|sorry|oops|er|rather|i meant?|make (?:that|it)|->|→)\\W*?){1,3}(?:(?:it'?s|it is|at|on) )?\\$?${VALUE}`,
);
const REJECTION_BEFORE =
  /(?:\b(?:isn'?t|instead of|rather than|no longer|used to be|previously|(?:up|down|to [^,.;]+) from|can'?t (?:do|make))|\(was)(?: on| at)? ?\$?$/;

/** Whether the note takes back the words at `span`: "Amy, no wait, Raj". */
export function isRetracted(text: string, span: TextSpan): boolean {
  const { before, after } = getSpanContext(text, span);
  return /\bnot(?: on| at)? ?\$?$/.test(before) || RETRACTION_AFTER.test(after);
}

/** Whether the note corrects, rejects or replaces the value at `span`. */
export function isSuperseded(text: string, span: TextSpan): boolean {
  const { before, after } = getSpanContext(text, span);
  return (
    isRetracted(text, span) ||
    REPLACEMENT_AFTER.test(after) ||
    REJECTION_BEFORE.test(before) ||
    (/\bwas ?\$?$/.test(before) && /\bnow\b/.test(after)) ||
    (/\bfrom ?\$?$/.test(before) &&
      /^(?:all the way )?(?:up |down |back )?to\b/.test(after))
  );
}
