import { DateTime } from 'luxon';
import { resolveDueTime } from '../../../server/src/filing/dueTime/resolveDueTime';

const ZONE = 'America/Los_Angeles';
const TUESDAY_3PM = '2027-01-12 15:00';

function parseLocalTime(localTime) {
  return DateTime.fromSQL(localTime, { zone: ZONE }).toJSDate();
}

function resolveDueText(dueText, captured = TUESDAY_3PM, previous = null) {
  return resolveDueTime(dueText, {
    capturedAt: parseLocalTime(captured),
    timezone: ZONE,
    previousDueAt: previous && parseLocalTime(previous).toISOString(),
  });
}

function expectDueTime(result, localTime, needsReview) {
  const dueAt = parseLocalTime(localTime).toISOString();
  expect(result).toMatchObject({ dueAt, needsReview });
}

describe('noted on Tuesday, January 12 at 3pm', () => {
  test.each([
    ['Friday at 10', '2027-01-15 10:00'],
    ['this Friday at 10', '2027-01-15 10:00'],
    ['Friday next week at 10', '2027-01-22 10:00'],
    ['a week from Friday at 10', '2027-01-22 10:00'],
    ['tomorrow at 3', '2027-01-13 15:00'],
    ['tomorrow at 12', '2027-01-13 12:00'],
    ['the day after tomorrow at 9', '2027-01-14 09:00'],
    ['in 2 hours', '2027-01-12 17:00'],
    ['in two and a half hours', '2027-01-12 17:30'],
    ['in half an hour', '2027-01-12 15:30'],
    ['Jan 20 at 2:30pm', '2027-01-20 14:30'],
    ['Friday, Jan. 15th at 2 P.M.', '2027-01-15 14:00'],
    ['1/20 at noon', '2027-01-20 12:00'],
    ['Friday 15 noon', '2027-01-15 12:00'],
    ['tonight at 8', '2027-01-12 20:00'],
    ['tomorrow at 6 in the morning', '2027-01-13 06:00'],
    ['at 4', '2027-01-12 16:00'],
    ['tmrw ten thirty', '2027-01-13 10:30'],
    ['THURS @ 3p', '2027-01-14 15:00'],
    ['fri at 930', '2027-01-15 09:30'],
    ['15:30 Friday', '2027-01-15 15:30'],
    ['half past two tomorrow', '2027-01-13 14:30'],
    ['Friday at quarter to one', '2027-01-15 12:45'],
    ['March twenty first at two o’clock', '2027-03-21 14:00'],
  ])('"%s" is %s, unflagged', (dueText, expected) => {
    expectDueTime(resolveDueText(dueText), expected, false);
  });

  test.each([
    ['next Friday at 10', '2027-01-22 10:00'],
    ['Tuesday at 10', '2027-01-19 10:00'],
    ['Jan 5 at 10', '2028-01-05 10:00'],
    ['Friday', '2027-01-15 09:00'],
    ['by Friday', '2027-01-15 09:00'],
    ['the 15th', '2027-01-15 09:00'],
    ['Jan 15th 2027', '2027-01-15 09:00'],
    ['Feb 29', '2028-02-29 09:00'],
    ['in 3 days', '2027-01-15 09:00'],
    ['in two weeks', '2027-01-26 09:00'],
    ['next week', '2027-01-18 09:00'],
    ['next month', '2027-02-01 09:00'],
    ['in March', '2027-03-01 09:00'],
    ['this weekend', '2027-01-16 09:00'],
    ['end of week', '2027-01-15 09:00'],
    ['by the end of the month', '2027-01-31 09:00'],
    ['Friday morning', '2027-01-15 09:00'],
    ['first thing Friday', '2027-01-15 09:00'],
    ['Friday at lunch', '2027-01-15 12:00'],
    ['Friday afternoon', '2027-01-15 14:00'],
    ['EOD', '2027-01-12 17:00'],
    ['Friday evening', '2027-01-15 19:00'],
    ['tonight', '2027-01-12 19:00'],
    ['Friday at 7', '2027-01-15 19:00'],
    ['Friday at 8', '2027-01-15 08:00'],
    ['tonight at 1am', '2027-01-13 01:00'],
    ['Friday at midnight', '2027-01-16 00:00'],
    ['Friday morning at 3pm', '2027-01-15 15:00'],
    ['Monday the 14th at 10', '2027-01-14 10:00'],
    ['at 2', '2027-01-13 14:00'],
    ['today', '2027-01-12 17:00'],
    ['today at 10', '2027-01-12 10:00'],
    ['before the 15th', '2027-01-14 09:00'],
    ['Friday after 3', '2027-01-15 15:00'],
    ['Thursday or Wednesday at 10', '2027-01-13 10:00'],
    ['tomorrow or Friday at 10', '2027-01-13 10:00'],
    ['Friday between 2 and 4', '2027-01-15 14:00'],
    ['Friday 8-9pm', '2027-01-15 20:00'],
    ['ASAP', '2027-01-12 16:00'],
    ['in 4 business days at 10', '2027-01-18 10:00'],
  ])('"%s" is %s, flagged', (dueText, expected) => {
    expectDueTime(resolveDueText(dueText), expected, true);
  });
});

test.each([
  ['tomorrow at 3', '2027-01-12 01:30', '2027-01-13 15:00'],
  ['tonight at 1am', '2027-01-12 00:30', '2027-01-12 01:00'],
  ['today', '2027-01-12 07:00', '2027-01-12 09:00'],
  ['today', '2027-01-12 18:10', '2027-01-12 19:10'],
  ['this weekend', '2027-01-17 08:00', '2027-01-17 09:00'],
  ['end of week', '2027-01-16 10:00', '2027-01-22 09:00'],
  ['next Friday', '2027-01-17 10:00', '2027-01-22 09:00'],
  ['in 3 business days', '2027-01-16 10:00', '2027-01-20 09:00'],
  ['the 30th', '2027-01-31 10:00', '2027-03-30 09:00'],
])('"%s", noted at %s, is %s, flagged', (dueText, captured, expected) => {
  expectDueTime(resolveDueText(dueText, captured), expected, true);
});

test('a date with no time gives its reason', () => {
  expect(resolveDueText('Friday')?.reviewReason).toBe('No time given');
});

describe('time zones', () => {
  test("the note's zone decides which day is tomorrow", () => {
    const context = {
      capturedAt: new Date('2027-01-12T23:00:00Z'),
      timezone: 'Asia/Tokyo',
    };

    expect(resolveDueTime('tomorrow at 10', context)?.dueAt).toBe(
      '2027-01-14T01:00:00.000Z',
    );
  });

  test('days are calendar days across a daylight saving change', () => {
    expect(resolveDueText('in 2 days at 10', '2027-03-13 10:00')?.dueAt).toBe(
      '2027-03-15T17:00:00.000Z',
    );
  });

  test('hours are elapsed hours across a daylight saving change', () => {
    expectDueTime(
      resolveDueText('in 2 hours', '2027-03-14 01:00'),
      '2027-03-14 04:00',
      false,
    );
  });

  test.each(['March 14 at 2:30am', 'Nov 7, 2027 at 1:30am'])(
    '"%s", which the clocks skip or repeat, is flagged',
    dueText => {
      expect(resolveDueText(dueText)?.reviewReason).toBe(
        'The clocks change at this time',
      );
    },
  );
});

test.each([
  ['to Thursday', '2027-01-15 10:30', '2027-01-14 10:30', true],
  ['to 4', '2027-01-15 10:30', '2027-01-15 16:00', true],
  ['to 4', '2027-01-11 10:30', '2027-01-12 16:00', false],
  ['Thursday at 2', '2027-01-15 10:30', '2027-01-14 14:00', false],
])('"%s" moves a task from %s to %s', (dueText, previous, expected, flag) => {
  expectDueTime(resolveDueText(dueText, TUESDAY_3PM, previous), expected, flag);
});

test.each([
  ['', false],
  ['sometime', false],
  ['after the inspection', true],
  ['once the loan clears', true],
])('"%s" has no due time (flagged: %s)', (dueText, needsReview) => {
  expect(resolveDueText(dueText)).toMatchObject({ dueAt: null, needsReview });
});

test.each([
  'the day after Easter',
  'after the inspection on Friday',
  'Friday at 3pm ET',
  'last Friday at 2',
  'every Monday at 9',
  'the Friday after next',
  '2/30 at 3',
  'Friday at 25:00',
  'March twenty two thirty',
  '6.14',
  'by 2028',
  'in 999 years',
  'Friday '.repeat(20),
])('"%s" is not covered', dueText => {
  expect(resolveDueText(dueText)).toBeNull();
});
