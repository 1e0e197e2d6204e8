import { DateTime } from 'luxon';
import { MODEL_TIME_FORMAT } from '../ai/questions/QuestionAnswerer';
import type { Question } from './Question';

/** Lower-case keys bound this by the number of time zones. */
const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** A context has hundreds of dates, for which one formatter is faster than Luxon. */
function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  const dateFormat =
    dateFormatsByTimeZone.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', {
      ...DateTime.DATE_MED_WITH_WEEKDAY,
      timeZone,
    });
  dateFormatsByTimeZone.set(cacheKey, dateFormat);
  return dateFormat;
}

/** Returns "Tue, Jan 12, 2027", because models often derive a weekday wrongly. */
export function formatModelDate(instant: Date, timeZone: string): string {
  return getDateFormat(timeZone).format(instant);
}

export function formatModelTime(instant: Date, timeZone: string): string {
  return DateTime.fromMillis(instant.getTime(), {
    zone: timeZone,
    locale: 'en-US',
  }).toFormat(MODEL_TIME_FORMAT);
}

/** Returns "Jan 12", with the year when it is not the current one. */
export function formatCitationDate(
  instant: Date,
  { now, timeZone }: Question,
): string {
  const [, monthAndDay, year] = formatModelDate(instant, timeZone).split(', ');
  const isThisYear = formatModelDate(now, timeZone).endsWith(year);
  return isThisYear ? monthAndDay : `${monthAndDay}, ${year}`;
}
