import { instantInputSchema } from '@curbnote/common';
import { DateTime } from 'luxon';

/** Returns `instant` as wall-clock time: "2027-01-15T10:00". */
export function formatLocalTime(instant: string, timezone: string): string {
  return DateTime.fromISO(instant, { zone: timezone }).toFormat(
    "yyyy-MM-dd'T'HH:mm",
  );
}

/** Returns the instant of a wall-clock time, or null when it is not valid. */
export function parseLocalTime(
  localTime: string | null,
  timezone: string,
): string | null {
  // Luxon would read a bare "10:00" as a time on the server's current date.
  if (localTime === null || !/^\d{4}-/.test(localTime)) {
    return null;
  }
  const time = DateTime.fromISO(localTime.replace(' ', 'T'), {
    zone: timezone,
  });
  return instantInputSchema.safeParse(time.toUTC().toISO()).data ?? null;
}
