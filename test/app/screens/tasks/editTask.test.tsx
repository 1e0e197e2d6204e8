import { fireEvent, screen } from '@testing-library/react-native';
import { buildTask, getInstantAfter } from '../../../fixtures/builders';
import {
  advanceAppTime,
  pickInstant,
  pressButton,
  setForeground,
  setOnline,
  typeText,
} from '../../support/renderApp';
import { getTaskRow, openTaskDetail } from '../../support/taskHelpers';

const task = buildTask({
  title: 'Call Amy',
  dueAt: getInstantAfter(60),
  reminderAt: getInstantAfter(45),
});

async function toggleReminder(isEnabled) {
  fireEvent(screen.getByRole('switch'), 'valueChange', isEnabled);
  await advanceAppTime();
}

describe('the title', () => {
  test('shows in the list once saved', async () => {
    await openTaskDetail(task);

    await typeText('Title', 'Email Amy');
    await pressButton('Save');

    expect(getTaskRow('Email Amy')).toBeOnTheScreen();
  });

  test('is sent trimmed, without the unchanged fields', async () => {
    const { backend } = await openTaskDetail(task);

    await typeText('Title', ' Email Amy ');
    await pressButton('Save');

    expect(backend.getRequests('PATCH /tasks/:id')[0].body).toEqual({
      title: 'Email Amy',
    });
  });

  test.each([
    ['Enter a title.', '  '],
    ['A title can be up to 200 characters.', 'a'.repeat(201)],
  ])('is refused with "%s"', async (expectedMessage, title) => {
    const { backend } = await openTaskDetail(task);

    await typeText('Title', title);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(backend.getRequests('PATCH /tasks/:id')).toEqual([]);
  });
});

describe('the reminder', () => {
  test('moves with the due time', async () => {
    const { device } = await openTaskDetail(task);

    await pickInstant('Due time', getInstantAfter(180));
    await pressButton('Save');

    expect(device.reminders.scheduled.get(task.id).reminderAt).toBe(
      getInstantAfter(165),
    );
  });

  test('can be set back after the due time has moved it', async () => {
    const { backend } = await openTaskDetail(task);

    await pickInstant('Due time', getInstantAfter(180));
    await pickInstant('Reminder time', task.reminderAt);
    await pressButton('Save');

    expect(backend.records.tasks).toMatchObject([
      { dueAt: getInstantAfter(180), reminderAt: task.reminderAt },
    ]);
  });

  test('is cancelled by its switch', async () => {
    const { device } = await openTaskDetail(task);

    await toggleReminder(false);
    await pressButton('Save');

    expect(device.reminders.scheduled.size).toBe(0);
  });

  test('starts at the due time when switched on', async () => {
    const { device } = await openTaskDetail({ ...task, reminderAt: null });

    await toggleReminder(true);
    await pressButton('Save');

    expect(device.reminders.scheduled.get(task.id).reminderAt).toBe(task.dueAt);
  });

  test('is removed with the due date', async () => {
    const { backend } = await openTaskDetail(task);

    await pressButton('Remove due date');
    await pressButton('Save');

    expect(backend.records.tasks).toMatchObject([
      { dueAt: null, reminderAt: null },
    ]);
  });

  test('shows a warning when set in the past', async () => {
    await openTaskDetail(task);

    await pickInstant('Reminder time', getInstantAfter(-5));

    expect(screen.getByText(/^That time has passed/)).toBeOnTheScreen();
  });
});

test('a due date out of range shows the limit', async () => {
  await openTaskDetail({ ...task, reminderAt: null });

  await pickInstant('Due date', '1950-01-01T00:00:00.000Z');

  expect(
    screen.getByText('Choose a date between 1970 and 2200.'),
  ).toBeOnTheScreen();
});

describe('an unsaved edit', () => {
  async function startEdit() {
    const testSession = await openTaskDetail(task);
    await typeText('Title', 'Email Amy');
    return testSession;
  }

  test('is kept when saving needs a connection', async () => {
    const { device } = await startEdit();
    await setOnline(device, false);

    await pressButton('Save');

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Email Amy');
  });

  test('can be saved after a failure', async () => {
    const { backend } = await startEdit();
    backend.failureStatus = 500;
    await pressButton('Save');

    backend.failureStatus = null;
    await pressButton('Save');

    expect(getTaskRow('Email Amy')).toBeOnTheScreen();
  });

  test('merges with a due time that another device has moved', async () => {
    const { backend, device } = await startEdit();
    backend.records.tasks[0] = { ...task, dueAt: getInstantAfter(300) };
    await setForeground(device, true);

    await pressButton('Save');

    expect(backend.records.tasks).toMatchObject([
      { title: 'Email Amy', dueAt: getInstantAfter(300) },
    ]);
  });

  test('is discarded by Cancel', async () => {
    await startEdit();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Amy');
  });

  test('makes Back ask first', async () => {
    await startEdit();

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('does not block the deletion of the task', async () => {
    await startEdit();

    await pressButton('Delete task');
    await pressButton('Delete');

    expect(screen.getByText('No open tasks.')).toBeOnTheScreen();
  });
});
