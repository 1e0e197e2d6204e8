import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

type DateInput = Date | string | number;

const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function hasPassed(instant: string | null, now: Date): boolean {
  return instant !== null && Date.parse(instant) <= now.getTime();
}

/** Calendar days from `now` to `date`. Grouping and display both use it. */
export function getDayOffset(date: DateInput, now: DateInput): number {
  return differenceInCalendarDays(date, now);
}

/** "Today", "Fri, Jan 15" or, in another year, "Jan 15, 2028". */
export function formatDay(date: DateInput, now: DateInput): string {
  return (
    DAY_NAMES_BY_OFFSET.get(getDayOffset(date, now)) ??
    format(date, isSameYear(date, now) ? 'EEE, MMM d' : 'MMM d, yyyy')
  );
}

/** "10:00 AM" */
export function formatTime(date: DateInput): string {
  return format(date, 'h:mm a');
}

/** "Fri, Jan 15 at 10:00 AM" */
export function formatDayAndTime(date: DateInput, now: DateInput): string {
  return `${formatDay(date, now)} at ${formatTime(date)}`;
}

export function formatDueTime(dueAt: string | null, now: Date): string {
  return dueAt === null ? 'No date' : formatDayAndTime(dueAt, now);
}

/** "just now", "5 min ago", "3 hr ago", "yesterday" or "Fri, Jan 8". */
export function formatTimeSince(date: DateInput, now: DateInput): string {
  const elapsedMinutes = differenceInMinutes(now, date);
  if (elapsedMinutes < 1) {
    return 'just now';
  }
  if (elapsedMinutes < 60) {
    return `${elapsedMinutes} min ago`;
  }
  const dayOffset = getDayOffset(date, now);
  if (dayOffset === 0) {
    return `${Math.floor(elapsedMinutes / 60)} hr ago`;
  }
  return dayOffset === -1 ? 'yesterday' : formatDay(date, now);
}
