import { formatDayAndTime, formatTimeSince } from '../../../src/utils/dates';

// Strings without an offset are local time, so these hold in any time zone.
const NOW = '2027-01-12T15:00';

test.each([
  ['2027-01-12T23:59', 'Today at 11:59 PM'],
  ['2027-01-13T00:00', 'Tomorrow at 12:00 AM'],
  ['2027-01-11T09:05', 'Yesterday at 9:05 AM'],
  ['2027-01-15T10:00', 'Fri, Jan 15 at 10:00 AM'],
  ['2028-01-15T10:00', 'Jan 15, 2028 at 10:00 AM'],
])('formatDayAndTime shows %s as "%s"', (date, expected) => {
  expect(formatDayAndTime(date, NOW)).toBe(expected);
});

test.each([
  ['2027-01-12T15:02', 'just now'],
  ['2027-01-12T14:55', '5 min ago'],
  ['2027-01-12T11:30', '3 hr ago'],
  ['2027-01-11T23:00', 'yesterday'],
  ['2027-01-08T10:00', 'Fri, Jan 8'],
])('formatTimeSince shows %s as "%s"', (date, expected) => {
  expect(formatTimeSince(date, NOW)).toBe(expected);
});
