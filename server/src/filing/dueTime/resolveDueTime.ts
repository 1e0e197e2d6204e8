import { createReviewFlag, type ReviewFlag } from '@curbnote/common';
import { DateTime } from 'luxon';
import { listAlternatives } from './listAlternatives';
import { normalizeDuePhrase } from './normalizeDuePhrase';
import { resolveWallClock, type WallClockResult } from './resolveWallClock';
import { MONTH_PATTERN } from './vocabulary';

export type DueTimeContext = {
  capturedAt: Date;
  timezone: string;
  /** The due time of a task being moved, which supplies the unstated date or time. */
  previousDueAt?: string | null;
};

type DueTime = { dueAt: string | null } & ReviewFlag;

const MAX_PHRASE_LENGTH = 120;
const MAX_YEAR = 2200;
const MIN_YEAR = 1970;
const MINUTE_MS = 60_000;
const ASAP_MINUTES = 60;

const NO_DATE =
  /^(?:|sometime|someday|whenever|eventually|later|soon|at some point|no rush|tbd)$/;
const DURATION =
  /^(?:(?:in|within|after) )?(?:(?:about|around|like) )?(?=\d)(?:(\d{1,3}(?:\.\d+)?)( and a half)? hour)?(?: and)? ?(?:(\d{1,4}) minute)?(?: from now| later| or so)?$/;
const EVENT =
  /^(?:right |just )?(?:after|before|once|when|whenever|as soon as|if|until|upon|pending) /;
/** With one of these words a phrase may hold a date that the model can estimate. */
const CALENDAR_WORD = new RegExp(
  `\\d|day|\\b(?:tomorrow|tonight|week|weekend|month|year|easter|thanksgiving|halloween|${MONTH_PATTERN})\\b`,
);

function createDueTime(
  epochMs: number | null,
  reviewReason: string | null,
): DueTime {
  return {
    dueAt: epochMs === null ? null : new Date(epochMs).toISOString(),
    ...createReviewFlag(reviewReason),
  };
}

function parseDurationMinutes(phrase: string): number | null {
  const match = DURATION.exec(phrase);
  if (!match) {
    return null;
  }
  const [, hours = 0, halfHour, minutes = 0] = match;
  return Math.round(Number(hours) * 60) + (halfHour ? 30 : 0) + Number(minutes);
}

function convertToWallClock(instant: Date, zone: string): DateTime {
  return DateTime.fromJSDate(instant, { zone }).toUTC(0, {
    keepLocalTime: true,
  });
}

function convertToDueTime(
  { dateTime, reviewReason }: WallClockResult,
  zone: string,
): DueTime | null {
  const zoned = DateTime.fromObject(dateTime.toObject(), { zone });
  if (!zoned.isValid || zoned.year <= MIN_YEAR || zoned.year >= MAX_YEAR) {
    return null;
  }
  const isSkippedOrRepeated =
    zoned.hour !== dateTime.hour ||
    zoned.minute !== dateTime.minute ||
    zoned.getPossibleOffsets().length > 1;
  return createDueTime(
    zoned.toMillis(),
    isSkippedOrRepeated ? 'The clocks change at this time' : reviewReason,
  );
}

function resolveDateAndTime(
  phrase: string,
  { capturedAt, timezone, previousDueAt }: DueTimeContext,
): DueTime | null {
  const now = convertToWallClock(capturedAt, timezone);
  const previous = previousDueAt
    ? convertToWallClock(new Date(previousDueAt), timezone)
    : null;
  const results = listAlternatives(phrase).map(parts =>
    resolveWallClock(parts, now, previous),
  );
  if (!results.every(result => result !== null)) {
    return null;
  }
  const earliest = results.reduce((left, right) =>
    right.dateTime < left.dateTime ? right : left,
  );
  return convertToDueTime(
    results.length > 1
      ? { ...earliest, reviewReason: 'Set to the earliest of the times given' }
      : earliest,
    timezone,
  );
}

/**
 * Resolves a due phrase against the note's capture time and time zone. Returns
 * null unless every word of `dueText` is understood.
 */
export function resolveDueTime(
  dueText: string,
  context: DueTimeContext,
): DueTime | null {
  if (dueText.length > MAX_PHRASE_LENGTH) {
    return null;
  }
  const phrase = normalizeDuePhrase(dueText);
  if (NO_DATE.test(phrase)) {
    return createDueTime(null, null);
  }
  const isAsap = phrase === 'asap';
  const minutes = isAsap ? ASAP_MINUTES : parseDurationMinutes(phrase);
  if (minutes !== null) {
    return createDueTime(
      context.capturedAt.getTime() + minutes * MINUTE_MS,
      isAsap ? 'No time given, so set an hour after this note' : null,
    );
  }
  const dependsOnEvent = EVENT.test(phrase) && !CALENDAR_WORD.test(phrase);
  return (
    resolveDateAndTime(phrase, context) ??
    (dependsOnEvent
      ? createDueTime(null, 'Waits on something with no date yet')
      : null)
  );
}
