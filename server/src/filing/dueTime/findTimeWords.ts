import { normalizeDuePhrase } from './normalizeDuePhrase';
import { MONTH_PATTERN, WEEKDAY_PATTERN } from './vocabulary';

// These patterns read the output of `normalizeContext`.

/** "12 Oak Street" and "second showing" are no dates, so a number must end its phrase. */
const PHRASE_END = '(?=$| [|#]| (?:at|on|of|by|to|and|about|for|with)\\b)';
const NAMED_DAY = `(?:${WEEKDAY_PATTERN}|today|tonight|tomorrow)\\b`;
const ORDINAL_DAY = `(?:[1-3]th${PHRASE_END}|(?:[4-9]|\\d\\d)th(?! (?:st|street|ave|avenue|floor)\\b))`;
const DATE = `(?:${MONTH_PATTERN} \\d{1,2}(?:th)?\\b|${ORDINAL_DAY}|\\d{1,2}/\\d{1,2}${PHRASE_END})`;
const PERIOD = `(?:(?:next|this|end of) (?:week|weekend|month)|week after next|(?:in|of|mid) ${MONTH_PATTERN}|(?:in|within) (?:\\d+|a few) (?:business )?(?:day|week|month))\\b`;
const CLOCK_TIME = `(?:(?:(?:at|by|around) )?(?:\\d{1,2}(?::\\d\\d)? ?[ap]m|\\d{1,2}:\\d\\d|noon)\\b|(?:at|by|around) \\d{1,2}${PHRASE_END})`;
const DAY_PART = '(?:morning|afternoon|evening|night)\\b';
const TIME_ZONE = `(?:[ecmp][sd]?t\\b|eastern|(?:central|mountain|pacific)(?: time|${PHRASE_END})|(?:her|his|their|new york|\\w+ coast) time)`;

const DAY_OTHER_THAN_TODAY = new RegExp(`\\b(?!today)(?:${NAMED_DAY}|${DATE})`);
const DAY_OR_TIME = new RegExp(
  `\\b(?:${NAMED_DAY}|${DATE}|${PERIOD}|${CLOCK_TIME}|this ${DAY_PART}|in \\d+ (?:minute|hour)|eod\\b|asap\\b)`,
);

/** "#" marks where the quoted phrase starts. */
const LEADING_WORDS = [
  '(?:next|last|before|after|end of|(?:day|week) from) #',
  `(?:${NAMED_DAY}(?: ${DAY_PART})?|${CLOCK_TIME}|${DATE}|${PERIOD})(?: (?:or|at|on)| ?/)? #`,
  `(?:${DATE}|next week) \\| #`,
  '\\d{1,2} or #',
  `(?:${MONTH_PATTERN}|half(?: past)?|quarter(?: past| to)?|hour and|between \\d+ and|(?<![.-])\\d{1,2}(?:-| to)) #(?= \\d{1,2}(?![\\d/]))`,
];
const TRAILING_WORDS = [
  `[ap]m\\b|(?:in |at )?${DAY_PART}|${TIME_ZONE}|${CLOCK_TIME}`,
  `(?:or |on )?${NAMED_DAY}`,
  `(?:\\| )?(?:or |on |of )?(?:${DATE}|${PERIOD}|20\\d\\d${PHRASE_END})`,
  `(?:or |to |- ?)?\\d{1,2}(?:${PHRASE_END}| ?[ap]m\\b|:\\d\\d)`,
  '(?:15|30)\\b|after next|and (?:a half|\\d+ minute)',
];
const LEADING_TIME_WORDS = new RegExp(`\\b(?:${LEADING_WORDS.join('|')})`);
const TRAILING_TIME_WORDS = new RegExp(`^(?:${TRAILING_WORDS.join('|')})`);
/** In "next week I will call her Friday", the week applies to its whole clause. */
const CLAUSE_WEEK = /(?:^|\| |and |then )(next (?:week|month))\b[^|]*$/;

/** Normalizes `text` like a due phrase, but keeps each comma as "|". */
function normalizeContext(text: string): string {
  return normalizeDuePhrase(text.replace(/[,;](?!\d)/g, ' | '));
}

export function hasDayOtherThanToday(text: string): boolean {
  return DAY_OTHER_THAN_TODAY.test(normalizeContext(text));
}

export function hasDayOrTime(text: string): boolean {
  return DAY_OR_TIME.test(normalizeContext(text));
}

/** Returns the end of `before` that belongs to `quote`, which follows it, or ''. */
export function findLeadingTimeWords(before: string, quote: string): string {
  const context = normalizeContext(before.replaceAll('#', ''));
  const [leadingWords] =
    LEADING_TIME_WORDS.exec(`${context} # ${normalizeContext(quote)}`) ?? [];
  const [, clauseWeek = ''] = CLAUSE_WEEK.exec(context) ?? [];
  return leadingWords?.replace(/[|#]/g, '') ?? clauseWeek;
}

/** Returns the start of `after` that belongs to a due phrase before it, or ''. */
export function findTrailingTimeWords(after: string): string {
  // The "p" of "9p" is a meridiem only where it touches the hour.
  const context = normalizeContext(after.replace(/^[ap]\b(?!\.m)/i, '$&m'));
  return TRAILING_TIME_WORDS.exec(context)?.[0].replace('|', '') ?? '';
}
