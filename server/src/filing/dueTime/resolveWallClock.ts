import type { DateTime } from 'luxon';
import type { DueDate } from './resolveCalendarDate';
import { resolveDate } from './resolveDate';
import {
  DAY_PARTS,
  resolveTimeOfDay,
  type TimeOfDay,
} from './resolveTimeOfDay';
import type { DueParts } from './splitDuePhrase';

// Every DateTime here is a wall-clock time held in UTC, which makes day
// arithmetic independent of daylight saving time.
export type WallClockResult = {
  dateTime: DateTime;
  reviewReason: string | null;
};

function addTimeOfDay(date: DateTime, { hour, minute }: TimeOfDay): DateTime {
  return date.plus({ hours: hour, minutes: minute });
}

function getDefaultTime(previous: DateTime | null): TimeOfDay {
  return previous
    ? {
        hour: previous.hour,
        minute: previous.minute,
        reviewReason: 'No time given, so the time stays the same',
      }
    : {
        hour: DAY_PARTS.morning.defaultHour,
        minute: 0,
        reviewReason: 'No time given',
      };
}

function getDefaultDate(
  parts: DueParts,
  time: TimeOfDay,
  now: DateTime,
  previous: DateTime | null,
): DueDate {
  const today = now.startOf('day');
  if (previous && previous.startOf('day') > today) {
    return {
      date: previous.startOf('day'),
      reviewReason: 'No day given, so the day stays the same',
    };
  }
  return parts.dayPart === DAY_PARTS.eod || addTimeOfDay(today, time) > now
    ? { date: today, reviewReason: null }
    : {
        date: today.plus({ days: 1 }),
        reviewReason: 'No day given, so read as the next day',
      };
}

/** Replaces a default time of today that has already passed. */
function getTimeLaterToday(now: DateTime): DateTime {
  const endOfDay = now.startOf('day').set({ hour: DAY_PARTS.eod.defaultHour });
  return endOfDay > now ? endOfDay : now.plus({ hours: 1 });
}

/**
 * Fills in the date or time that `parts` leaves out, from `previous` where a
 * task is being moved. Returns null when the date is not understood.
 */
export function resolveWallClock(
  parts: DueParts,
  now: DateTime,
  previous: DateTime | null,
): WallClockResult | null {
  const statedTime = resolveTimeOfDay(parts);
  const dueDate = parts.dateText
    ? resolveDate(parts.dateText, now)
    : statedTime && getDefaultDate(parts, statedTime, now, previous);
  if (!dueDate) {
    return null;
  }
  const time = statedTime ?? getDefaultTime(previous);
  // "Tonight at 1am", noted at 00:30, is half an hour away.
  const isSameNight =
    dueDate.date.hasSame(now, 'day') && time.hour - 24 > now.hour;
  const dateTime = addTimeOfDay(dueDate.date, time).minus({
    days: isSameNight ? 1 : 0,
  });
  const reviewReason = dueDate.reviewReason ?? time.reviewReason;
  if (dateTime > now) {
    return { dateTime, reviewReason };
  }
  return !parts.clock && dateTime.hasSame(now, 'day')
    ? {
        dateTime: getTimeLaterToday(now),
        reviewReason: dueDate.reviewReason ?? 'No exact time given',
      }
    : { dateTime, reviewReason: 'This time has already passed' };
}
