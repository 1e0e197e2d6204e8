import { DateTime } from 'luxon';
import { resolveCalendarDate, type DueDate } from './resolveCalendarDate';
import { resolvePeriod } from './resolvePeriod';
import { WEEKDAY_PATTERN, WEEKDAYS } from './vocabulary';

type DateRule = {
  pattern: RegExp;
  /** `groups` are the capture groups of `pattern`. */
  resolve: (groups: string[], now: DateTime) => DueDate | null;
};

/** Before this hour, an agent who is still up may mean today by "tomorrow". */
const DAY_START_HOUR = 4;
const FRIDAY = 5;

const WEEKDAY = `(${WEEKDAY_PATTERN})`;
const OFFSET = '(\\d{1,3}) (business day|day|week|month|year)';

function createRule(pattern: string, resolve: DateRule['resolve']): DateRule {
  return { pattern: new RegExp(`^${pattern}$`), resolve };
}

function createDueDate(
  date: DateTime,
  reviewReason: string | null = null,
): DueDate {
  return { date: date.startOf('day'), reviewReason };
}

function getWeekdayNumber(weekday: string): number {
  return WEEKDAYS.indexOf(weekday) + 1;
}

/** Returns `weekday` of the calendar week that holds `date`. */
function getDayInWeek(date: DateTime, weekday: string): DateTime {
  return date.plus({ days: getWeekdayNumber(weekday) - date.weekday });
}

function resolveWeekday(weekday: string, now: DateTime): DueDate {
  const days = (getWeekdayNumber(weekday) - now.weekday + 7) % 7;
  return days === 0
    ? createDueDate(
        now.plus({ weeks: 1 }),
        'Noted on that weekday, so read as a week later',
      )
    : createDueDate(now.plus({ days }));
}

function resolveDayOfWeek(
  weekday: string,
  modifier: string,
  now: DateTime,
): DueDate {
  return createDueDate(
    getDayInWeek(now.plus({ weeks: modifier === 'next' ? 1 : 0 }), weekday),
  );
}

function addBusinessDays(start: DateTime, count: number): DateTime {
  // A weekend counts from the Friday before it.
  const weekday = Math.min(start.weekday, FRIDAY);
  const weekendCount = Math.floor((weekday - 1 + count) / 5);
  return start.plus({
    days: weekday - start.weekday + count + weekendCount * 2,
  });
}

function resolveOffset(
  [count, unit, baseText = 'today']: string[],
  now: DateTime,
): DueDate | null {
  const base = resolveDate(baseText === 'now' ? 'today' : baseText, now);
  if (!base) {
    return null;
  }
  return unit === 'business day'
    ? createDueDate(
        addBusinessDays(base.date, Number(count)),
        'Weekends are skipped, but holidays are not',
      )
    : { ...base, date: base.date.plus({ [unit]: Number(count) }) };
}

/** Resolves a date that comes with its weekday. The date wins a disagreement. */
function resolveWithWeekday(
  weekday: string,
  dateText: string,
  now: DateTime,
): DueDate | null {
  const dueDate = resolveDate(dateText.replace(/^\d+$/, '$&th'), now);
  if (!dueDate || dueDate.date.weekday === getWeekdayNumber(weekday)) {
    return dueDate;
  }
  return dateText.includes('week')
    ? createDueDate(getDayInWeek(dueDate.date, weekday), 'Check which week')
    : createDueDate(dueDate.date, 'The weekday and the date don’t match');
}

/** The first rule whose pattern matches decides. */
const DATE_RULES = [
  createRule('today', (_, now) => createDueDate(now)),
  createRule('tomorrow', (_, now) =>
    createDueDate(
      now.plus({ days: 1 }),
      now.hour < DAY_START_HOUR ? 'Noted after midnight. Check the day' : null,
    ),
  ),
  createRule('(?:next day|day after)', (_, now) =>
    createDueDate(now.plus({ days: 1 }), 'Read as the day after this note'),
  ),
  createRule(`(?:this )?${WEEKDAY}`, ([weekday], now) =>
    resolveWeekday(weekday, now),
  ),
  createRule(`next ${WEEKDAY}`, ([weekday], now) => ({
    ...resolveDayOfWeek(weekday, 'next', now),
    reviewReason: '“Next” is read as next week',
  })),
  createRule(
    `${WEEKDAY} (?:of )?(this|next) week`,
    ([weekday, modifier], now) => resolveDayOfWeek(weekday, modifier, now),
  ),
  createRule(`(this|next) week ${WEEKDAY}`, ([modifier, weekday], now) =>
    resolveDayOfWeek(weekday, modifier, now),
  ),
  createRule(`(?:in|within|after) ${OFFSET}(?: from now)?`, resolveOffset),
  createRule(`${OFFSET}(?: later| out)?`, resolveOffset),
  createRule(`${OFFSET} (?:from|after) (.+)`, resolveOffset),
  createRule('next business day', (_, now) =>
    resolveOffset(['1', 'business day'], now),
  ),
  createRule('day after (.+)', ([baseText], now) =>
    resolveOffset(['1', 'day', baseText], now),
  ),
  createRule('(?:day )?before (.+)', ([limitText], now) => {
    const limit = resolveDate(limitText, now);
    return (
      limit &&
      createDueDate(
        DateTime.max(limit.date.minus({ days: 1 }), now),
        'Set to the day before',
      )
    );
  }),
  createRule(`(?:this |next )?${WEEKDAY} (.+)`, ([weekday, dateText], now) =>
    resolveWithWeekday(weekday, dateText, now),
  ),
  createRule(`(.+) ${WEEKDAY}`, ([dateText, weekday], now) =>
    resolveWithWeekday(weekday, dateText, now),
  ),
];

/**
 * Resolves a normalized date phrase against the wall-clock time `now`. Returns
 * null unless it understands all of `dateText`.
 */
export function resolveDate(dateText: string, now: DateTime): DueDate | null {
  for (const { pattern, resolve } of DATE_RULES) {
    const match = pattern.exec(dateText);
    if (match) {
      return resolve(match.slice(1), now);
    }
  }
  const today = now.startOf('day');
  return resolvePeriod(dateText, today) ?? resolveCalendarDate(dateText, today);
}
