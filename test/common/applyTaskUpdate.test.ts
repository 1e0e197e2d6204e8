import { applyTaskUpdate } from '@curbnote/common';

const NOW = new Date('2027-01-12T23:00:00.000Z');
const FRIDAY_0930 = '2027-01-15T09:30:00.000Z';
const FRIDAY_1000 = '2027-01-15T10:00:00.000Z';
const MONDAY_1330 = '2027-01-18T13:30:00.000Z';
const MONDAY_1400 = '2027-01-18T14:00:00.000Z';

function buildTask(overrides) {
  return {
    id: 'task-1',
    clientId: null,
    sourceNoteId: null,
    sourceSpan: null,
    title: 'Call Amy',
    dueAt: FRIDAY_1000,
    reminderAt: FRIDAY_0930,
    status: 'open',
    completedAt: null,
    ...overrides,
  };
}

test('changes only the fields that the update sets', () => {
  const task = applyTaskUpdate(buildTask(), { title: 'Text Amy' }, NOW);

  expect(task).toEqual(buildTask({ title: 'Text Amy' }));
});

describe('reminderAt', () => {
  test.each([
    [
      'keeps its offset from a moved due time',
      {},
      { dueAt: MONDAY_1400 },
      MONDAY_1330,
    ],
    [
      'stays off when the due time moves',
      { reminderAt: null },
      { dueAt: MONDAY_1400 },
      null,
    ],
    ['is cleared with the due time', {}, { dueAt: null }, null],
    [
      'defaults to the first due time of an undated task',
      { dueAt: null, reminderAt: null },
      { dueAt: MONDAY_1400 },
      MONDAY_1400,
    ],
    [
      'of an undated task stays when it gets a due time',
      { dueAt: null },
      { dueAt: MONDAY_1400 },
      FRIDAY_0930,
    ],
    [
      'in the update overrides the offset',
      {},
      { dueAt: MONDAY_1400, reminderAt: FRIDAY_1000 },
      FRIDAY_1000,
    ],
    ['is turned off by null', {}, { reminderAt: null }, null],
    [
      'survives completion, so that Undo restores it',
      {},
      { status: 'done' },
      FRIDAY_0930,
    ],
  ])('%s', (_name, overrides, update, expectedReminderAt) => {
    const task = applyTaskUpdate(buildTask(overrides), update, NOW);

    expect(task.reminderAt).toBe(expectedReminderAt);
  });
});

describe('completedAt', () => {
  const doneTask = buildTask({ status: 'done', completedAt: FRIDAY_1000 });

  test('is set when the task is completed', () => {
    const task = applyTaskUpdate(buildTask(), { status: 'done' }, NOW);

    expect(task.completedAt).toBe(NOW.toISOString());
  });

  test('does not change when the completion is repeated', () => {
    const task = applyTaskUpdate(doneTask, { status: 'done' }, NOW);

    expect(task.completedAt).toBe(FRIDAY_1000);
  });

  test('is cleared when the task is reopened', () => {
    const task = applyTaskUpdate(doneTask, { status: 'open' }, NOW);

    expect(task.completedAt).toBeNull();
  });
});
