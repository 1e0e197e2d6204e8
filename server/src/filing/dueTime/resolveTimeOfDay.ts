/** Hours count from the start of the day, so 25 is 1am of the next one. */
type DayPart = { defaultHour: number; firstHour: number; lastHour: number };

export const DAY_PARTS: Record<string, DayPart> = {
  am: { defaultHour: 9, firstHour: 1, lastHour: 11 },
  pm: { defaultHour: 14, firstHour: 12, lastHour: 23 },
  morning: { defaultHour: 9, firstHour: 1, lastHour: 11 },
  lunch: { defaultHour: 12, firstHour: 11, lastHour: 14 },
  afternoon: { defaultHour: 14, firstHour: 12, lastHour: 18 },
  eod: { defaultHour: 17, firstHour: 15, lastHour: 23 },
  evening: { defaultHour: 19, firstHour: 16, lastHour: 23 },
  night: { defaultHour: 19, firstHour: 16, lastHour: 27 },
};

export type ClockTime = {
  hour: number;
  minute: number;
  meridiem: string | null;
  is24Hour: boolean;
  /** Whether the phrase says "before" or "after" this time. */
  isBound: boolean;
};

export type StatedTime = { clock: ClockTime | null; dayPart: DayPart | null };

export type TimeOfDay = {
  /** Above 23 for the hours after midnight that belong to the night before. */
  hour: number;
  minute: number;
  reviewReason: string | null;
};

const FIRST_AM_HOUR = 8;
const AMBIGUOUS_HOURS = [7, 8];
const FIRST_DAYTIME_HOUR = 5;

/** Returns the hours that `clock` can mean, the likeliest first. */
function listPossibleHours({ hour, meridiem, is24Hour }: ClockTime): number[] {
  const amHour = hour % 12;
  const pmHour = amHour + 12;
  if (is24Hour) {
    return [hour];
  }
  if (meridiem) {
    return meridiem === 'pm' ? [pmHour] : [amHour, amHour + 24];
  }
  return amHour >= FIRST_AM_HOUR
    ? [amHour, pmHour]
    : [pmHour, amHour, amHour + 24];
}

function resolveHour(
  clock: ClockTime,
  dayPart: DayPart | null,
): Omit<TimeOfDay, 'minute'> {
  const hours = listPossibleHours(clock);
  if (!dayPart) {
    const isAmbiguous =
      !clock.meridiem &&
      !clock.is24Hour &&
      AMBIGUOUS_HOURS.includes(clock.hour);
    return {
      hour: hours[0],
      reviewReason: isAmbiguous ? 'No am or pm given' : null,
    };
  }
  const { firstHour, lastHour } = dayPart;
  const hour = hours.find(value => value >= firstHour && value <= lastHour);
  return hour === undefined
    ? {
        hour: hours[0],
        reviewReason: 'The time doesn’t fit that part of the day',
      }
    : { hour, reviewReason: null };
}

/** Returns null when the phrase states neither a clock time nor a part of the day. */
export function resolveTimeOfDay({
  clock,
  dayPart,
}: StatedTime): TimeOfDay | null {
  if (!clock) {
    return (
      dayPart && {
        hour: dayPart.defaultHour,
        minute: 0,
        reviewReason: 'No exact time given',
      }
    );
  }
  const { hour, reviewReason } = resolveHour(clock, dayPart);
  const isOvernight = hour < FIRST_DAYTIME_HOUR || hour > 23;
  const overnightReason = isOvernight
    ? 'This falls overnight. Check the day'
    : null;
  return {
    hour,
    minute: clock.minute,
    reviewReason:
      reviewReason ?? (clock.isBound ? 'No exact time given' : overnightReason),
  };
}
