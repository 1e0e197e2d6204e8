import { DateTime } from 'luxon';
import { MODEL_TIME_FORMAT } from '../ai/questions/QuestionAnswerer';
import type { Question } from './Question';

function convertToLocalTime(instant: Date, timeZone: string): DateTime {
  return DateTime.fromMillis(instant.getTime(), {
    zone: timeZone,
    locale: 'en-US',
  });
}

/**
 * Formats "Tue, Jan 12, 2027", because models often derive a weekday wrongly. A
 * context has hundreds of dates, for which one formatter is faster than Luxon.
 */
export function createModelDateFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    ...DateTime.DATE_MED_WITH_WEEKDAY,
    timeZone,
  });
}

export function formatModelTime(instant: Date, timeZone: string): string {
  return convertToLocalTime(instant, timeZone).toFormat(MODEL_TIME_FORMAT);
}

/** Returns "Jan 12", with the year when it is not the current one. */
export function formatCitationDate(
  instant: Date,
  { now, timeZone }: Question,
): string {
  const date = convertToLocalTime(instant, timeZone);
  const isThisYear = date.year === convertToLocalTime(now, timeZone).year;
  return date.toFormat(isThisYear ? 'LLL d' : 'LLL d, yyyy');
}
