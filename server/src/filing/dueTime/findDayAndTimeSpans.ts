import { NUMBER_BY_WORD, type TextSpan } from '@curbnote/common';
import { ORDINAL_PATTERN } from './convertNumberWords';
import { listSpellings, MONTHS, WEEKDAYS } from './vocabulary';

function createSpellingPattern(words: string[]): string {
  return `(?:${words.flatMap(listSpellings).join('|')})\\b`;
}

const NUMBER_WORD = `(?:${[...NUMBER_BY_WORD.keys()].join('|')})\\b`;
const NAMED_DAY = createSpellingPattern([
  'today',
  'tonight',
  'tomorrow',
  ...WEEKDAYS,
]);
const ORDINAL_DAY = `(?:\\d{1,2}(?:st|nd|rd|th)|${ORDINAL_PATTERN})`;
const CALENDAR_DAY = `(?:${createSpellingPattern(MONTHS)}\\.? (?:${ORDINAL_DAY}|\\d{1,2})(?:,? 20\\d\\d)?|the ${ORDINAL_DAY}(?: of ${createSpellingPattern(MONTHS)})?|\\d{1,2}/\\d{1,2}(?:/\\d{2,4})?)`;
/** These words change the day, so they belong to the span. */
const DAY_MODIFIER = `(?:this|next|following|last|next week(?: on)?|day after|(?:a|\\d{1,2}|${NUMBER_WORD}) (?:days?|weeks?) (?:from|after))`;
const DAY = `(?:${DAY_MODIFIER} )?(?:${NAMED_DAY}(?: next week|,? ${CALENDAR_DAY})?|${CALENDAR_DAY})`;
const DAY_PART = createSpellingPattern([
  'morning',
  'afternoon',
  'evening',
  'night',
]);

const HOUR_AND_MINUTE = `(?:\\d{1,2}(?:[:.]?\\d{2})?|${NUMBER_WORD}(?:[- ](?:oh )?${NUMBER_WORD}){0,2})`;
const MERIDIEM = "(?: ?[ap]\\.?m|[ap]| o['’]?clock)";
const CLOCK_TIME = `(?:(?:at |by |around |@ ?)(?:noon|${HOUR_AND_MINUTE}${MERIDIEM}?)|${HOUR_AND_MINUTE}${MERIDIEM}|\\d{1,2}:\\d{2}|noon)`;
const TIME_MODIFIER = `(?: (?:(?:in the|at) ${DAY_PART}|next week))`;

const DAY_AND_TIME = new RegExp(
  `\\b${DAY}(?: ${DAY_PART})?[.,]? {1,3}${CLOCK_TIME}${TIME_MODIFIER}?(?![\\w%]|[.,:]\\d)`,
  'gi',
);

/** Finds each day that a clock time follows in free text: "Friday at 10". */
export function findDayAndTimeSpans(text: string): TextSpan[] {
  // One space for each whitespace character keeps the offsets valid.
  const spacedText = text.replace(/\s/g, ' ');
  const spans: TextSpan[] = [];
  // `matchAll` copies the pattern, and after a garbage collection V8 compiles
  // the copy again, which blocks the event loop for over 100 ms.
  let match = DAY_AND_TIME.exec(spacedText);
  while (match) {
    spans.push({ start: match.index, end: DAY_AND_TIME.lastIndex });
    match = DAY_AND_TIME.exec(spacedText);
  }
  return spans;
}
