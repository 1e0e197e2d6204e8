import { collapseSpaces } from './normalizeDuePhrase';
import { DAY_PARTS, type ClockTime, type StatedTime } from './resolveTimeOfDay';
import { MONTH_PATTERN, WEEKDAY_PATTERN } from './vocabulary';

export type DueParts = StatedTime & {
  /** What is left of the phrase; empty when it names no date. */
  dateText: string;
};

const DAY_PART_PATTERN = `(?:${Object.keys(DAY_PARTS).join('|')})`;
const DAY_PATTERN = `(?:today|tomorrow|${WEEKDAY_PATTERN}|${DAY_PART_PATTERN})`;

/** "3", "3:30", "3.30", "330" or "3 30", but no year and no part of "1/20". */
const DIGITS =
  '(?<![\\w/:.-])(?!20[2-9]\\d)(?<hour>\\d{1,2})(?:[:. ]?(?<minute>\\d{2}))?(?: oclock)?';
const MERIDIEM = '(?: ?(?<meridiem>[ap]m))';
const END = '(?![\\w/:.-])';
/** In "january 5 10 am", the time does not start at the day of the month. */
const NOT_AFTER_MONTH = `(?<!${MONTH_PATTERN} (?=\\d+ \\d))`;
/** Without "at" or "pm", "5.12" could be a date. */
const NOT_DOTTED = '(?!\\d+\\.)';

/** The contexts that make a number a clock time, most explicit first. */
const CLOCK_PATTERNS = [
  `\\b(?:at|by|around|about|(?<bound>before|after)) ${DIGITS}${MERIDIEM}?${END}(?! ${MONTH_PATTERN}(?! \\d{1,2}(?!\\d)))`,
  `${NOT_AFTER_MONTH}${DIGITS}${MERIDIEM}${END}`,
  `(?=\\d{1,2}(?::| oclock))${DIGITS}${END}`,
  `(?<=${DAY_PATTERN} |\\dth )${NOT_DOTTED}${DIGITS}$`,
  `^${NOT_DOTTED}${DIGITS}(?= (?:on |in |at |this |next )?${DAY_PATTERN}|$)`,
].map(pattern => new RegExp(pattern));

const DAY_PART = new RegExp(
  `\\b(?:(?:in|early|late) )*(${DAY_PART_PATTERN})\\b`,
  'g',
);
const FILLER =
  /\b(?:at|on|by|for|around|about|due|sometime|later(?= today| this))\b|(?<!\S)-(?!\S)/g;

function getPreviousHour(hour: string): number {
  return Number(hour) === 1 ? 12 : Number(hour) - 1;
}

/** Rewrites the named and spoken times as digits, and "tonight" as its two parts. */
function expandTimeWords(phrase: string): string {
  return phrase
    .replace(/^(?:to|until|till) /, '')
    .replace(/\btonight\b/, 'today night')
    .replace(/\bthis (?=morning|afternoon|evening|[ap]m\b)/, 'today ')
    .replace(/\bhalf past (\d+)/, '$1:30')
    .replace(/\b(?:a )?quarter (?:past|after) (\d+)/, '$1:15')
    .replace(
      /\b(?:a )?quarter (?:to|till?) (\d+)\b(?! ?[ap]m)/,
      (_, hour) => `${getPreviousHour(hour)}:45`,
    )
    .replace(/\b(?:12 )?noon\b/, '12:00pm')
    .replace(/\b(?:12 )?midnight\b/, '12:00am night');
}

function findClockMatch(phrase: string): RegExpExecArray | null {
  return (
    CLOCK_PATTERNS.find(pattern => pattern.test(phrase))?.exec(phrase) ?? null
  );
}

function parseClockTime(match: RegExpExecArray): ClockTime | null {
  const groups = match.groups ?? {};
  const hour = Number(groups.hour);
  const minute = Number(groups.minute ?? 0);
  // Without minutes, the 21 of "monday 21" is a day of the month.
  const maxHour = groups.minute && !groups.meridiem ? 23 : 12;
  if (hour > maxHour || minute > 59) {
    return null;
  }
  return {
    hour,
    minute,
    meridiem: groups.meridiem ?? null,
    is24Hour: !groups.meridiem && (hour > 12 || groups.hour.startsWith('0')),
    isBound: groups.bound !== undefined,
  };
}

/** Separates a normalized phrase into its clock time, part of the day and date. */
export function splitDuePhrase(normalizedPhrase: string): DueParts {
  const phrase = expandTimeWords(normalizedPhrase);
  const match = findClockMatch(phrase);
  const clock = match && parseClockTime(match);
  const remainder =
    match && clock
      ? `${phrase.slice(0, match.index)} ${phrase.slice(match.index + match[0].length)}`
      : phrase;
  const [dayPartMatch] = remainder.matchAll(DAY_PART);
  return {
    clock,
    dayPart: dayPartMatch ? DAY_PARTS[dayPartMatch[1]] : null,
    dateText: collapseSpaces(
      remainder.replace(DAY_PART, '').replace(FILLER, ''),
    ),
  };
}
