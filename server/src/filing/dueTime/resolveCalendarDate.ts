import { strict as chronoStrict } from 'chrono-node';
import { DateTime } from 'luxon';
import { MONTH_PATTERN } from './vocabulary';

/** `date` is midnight of a calendar date, held in UTC whatever the user's zone. */
export type DueDate = { date: DateTime; reviewReason: string | null };

const DAY_OF_MONTH = /^(\d{1,2})th(?: (?:of )?(this|next) month)?$/;
const ISO_DATE = /^\d{4}-?\d{2}-?\d{2}$/;
/** chrono gets only month names and numbers, so that it reads nothing else. */
const CALENDAR_DATE = new RegExp(`^(?:${MONTH_PATTERN}|th|of|[\\d /.-])+$`);
/** chrono would also take the 30 of "march 22 30" for a year. */
const EXPLICIT_YEAR = /\d{4}|[/.-]\w+[/.-]\d{2}$/;
/** In a leap year, so that chrono accepts February 29. */
const CHRONO_REFERENCE_DATE = new Date('2028-07-01T12:00:00Z');
const MAX_YEARS_BETWEEN_LEAP_DAYS = 8;
const MAX_UNFLAGGED_MONTHS = 6;

/** Returns the first valid date from `today` on, trying one month or year after another. */
function findNextDate(
  today: DateTime,
  firstMonth: DateTime,
  day: number,
  step: 'months' | 'years',
): DateTime | null {
  for (let count = 0; count <= MAX_YEARS_BETWEEN_LEAP_DAYS; count += 1) {
    const { year, month } = firstMonth.plus({ [step]: count });
    const date = DateTime.utc(year, month, day);
    if (date.isValid && date >= today) {
      return date;
    }
  }
  return null;
}

function createExactDate(date: DateTime | null): DueDate | null {
  return date?.isValid ? { date, reviewReason: null } : null;
}

function resolveMonthAndDay(dateText: string, today: DateTime): DueDate | null {
  const text = dateText.replace(' day of ', ' of ');
  if (!CALENDAR_DATE.test(text)) {
    return null;
  }
  const [result] = chronoStrict.parse(text, CHRONO_REFERENCE_DATE);
  if (result?.text !== text || result.end || !result.start.isCertain('day')) {
    return null;
  }
  const [year, month, day] = (['year', 'month', 'day'] as const).map(
    component => Number(result.start.get(component)),
  );
  if (result.start.isCertain('year')) {
    return EXPLICIT_YEAR.test(text)
      ? createExactDate(DateTime.utc(year, month, day))
      : null;
  }
  const date = findNextDate(
    today,
    DateTime.utc(today.year, month),
    day,
    'years',
  );
  return date && date > today.plus({ months: MAX_UNFLAGGED_MONTHS })
    ? { date, reviewReason: `No year given, so read as ${date.year}` }
    : createExactDate(date);
}

/** Resolves "15th", "january 20", "1/20/27" and the like to the next such date. */
export function resolveCalendarDate(
  dateText: string,
  today: DateTime,
): DueDate | null {
  if (ISO_DATE.test(dateText)) {
    return createExactDate(DateTime.fromISO(dateText, { zone: 'utc' }));
  }
  const [, day, monthModifier] = DAY_OF_MONTH.exec(dateText) ?? [];
  if (!day) {
    return resolveMonthAndDay(dateText, today);
  }
  if (!monthModifier) {
    return createExactDate(findNextDate(today, today, Number(day), 'months'));
  }
  const { year, month } = today.plus({
    months: monthModifier === 'next' ? 1 : 0,
  });
  return createExactDate(DateTime.utc(year, month, Number(day)));
}
