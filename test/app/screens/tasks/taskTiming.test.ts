import {
  getDefaultReminderAt,
  listSnoozeOptions,
} from '../../../../src/components/tasks/taskTiming';
import { groupTasks } from '../../../../src/screens/tasks/groupTasks';
import { buildTask } from '../../../fixtures/builders';

// Strings without an offset are local time, so these hold in any time zone.
const NOW = new Date('2027-01-12T15:00:20');

function parseLocalTime(localTime) {
  return localTime && new Date(localTime).toISOString();
}

describe('groupTasks', () => {
  test.each([
    ['2027-01-11T09:00', 'Overdue'],
    ['2027-01-12T15:00', 'Overdue'],
    ['2027-01-12T15:01', 'Today'],
    ['2027-01-12T23:59', 'Today'],
    ['2027-01-13T00:00', 'Upcoming'],
    [null, 'No date'],
  ])('puts a task due at %s under %s', (dueTime, expectedKey) => {
    const task = buildTask({
      dueAt: parseLocalTime(dueTime),
      reminderAt: null,
    });

    expect(groupTasks([task], NOW)).toEqual([
      { key: expectedKey, data: [task] },
    ]);
  });

  test('puts a task whose reminder has passed under Overdue', () => {
    const task = buildTask({
      dueAt: parseLocalTime('2027-01-15T10:00'),
      reminderAt: parseLocalTime('2027-01-12T10:00'),
    });

    expect(groupTasks([task], NOW)).toEqual([{ key: 'Overdue', data: [task] }]);
  });
});

describe('listSnoozeOptions', () => {
  function listDueTimes(dueTime) {
    const task = buildTask({ dueAt: parseLocalTime(dueTime) });
    return listSnoozeOptions(task, NOW).map(option => option.dueTime);
  }

  test('counts from a due time in the future', () => {
    expect(listDueTimes('2027-01-15T10:00')).toEqual([
      new Date('2027-01-15T11:00'),
      new Date('2027-01-16T10:00'),
      new Date('2027-01-22T10:00'),
    ]);
  });

  test.each(['2027-01-05T10:00', null])(
    'counts from the current minute for a task due at %s',
    dueTime => {
      expect(listDueTimes(dueTime)).toEqual([
        new Date('2027-01-12T16:00'),
        new Date('2027-01-13T15:00'),
        new Date('2027-01-19T15:00'),
      ]);
    },
  );
});

test.each([
  ['2027-01-15T10:00', '2027-01-15T10:00'],
  ['2027-01-05T10:00', '2027-01-12T16:00'],
  [null, '2027-01-12T16:00'],
])('getDefaultReminderAt for a task due at %s is %s', (dueTime, expected) => {
  expect(getDefaultReminderAt(parseLocalTime(dueTime), NOW)).toBe(
    parseLocalTime(expected),
  );
});
