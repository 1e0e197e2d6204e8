import { screen } from '@testing-library/react-native';
import { buildTask, getInstantAfter } from '../../../fixtures/builders';
import {
  advanceAppTime,
  pressButton,
  pressElement,
  setOnline,
  TRANSITION_MS,
} from '../../support/renderApp';
import {
  completeTaskRow,
  getTaskCheckbox,
  openTaskList,
  runRowAction,
} from '../../support/taskHelpers';

const task = buildTask({
  title: 'Call Amy',
  dueAt: getInstantAfter(60),
  reminderAt: getInstantAfter(45),
});

async function snoozeForOneHour() {
  await runRowAction('Call Amy', 'snooze');
  await pressButton(/1 hour/);
}

describe('completing', () => {
  test('first checks the ring and strikes the title, with a haptic', async () => {
    const { device } = await openTaskList([task]);

    await pressElement(getTaskCheckbox('Call Amy'));

    expect(getTaskCheckbox('Call Amy')).toBeChecked();
    expect(screen.getByText('Call Amy')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
    expect(device.haptics.playFeedback).toHaveBeenCalledWith('success');
  });

  test('removes the row and its reminder, also offline', async () => {
    const { device } = await openTaskList([task]);
    await setOnline(device, false);

    await completeTaskRow('Call Amy');

    expect(screen.getByText('No open tasks.')).toBeOnTheScreen();
    expect(device.reminders.scheduled.size).toBe(0);
  });

  test('is an accessibility action', async () => {
    const { backend } = await openTaskList([task]);

    await runRowAction('Call Amy', 'complete');

    expect(backend.records.tasks).toMatchObject([{ status: 'done' }]);
  });

  test('happens once after a double tap', async () => {
    const { backend } = await openTaskList([task]);

    await pressElement(getTaskCheckbox('Call Amy'));
    await advanceAppTime(100);
    await completeTaskRow('Call Amy');

    expect(backend.getRequests('PATCH /tasks/:id')).toHaveLength(1);
  });

  test('is reverted by Undo', async () => {
    const { device } = await openTaskList([task]);
    await completeTaskRow('Call Amy');

    await pressButton('Undo');

    expect(getTaskCheckbox('Call Amy')).not.toBeChecked();
    expect(device.reminders.scheduled.has(task.id)).toBe(true);
  });

  test('unchecks the ring and says why when storage fails', async () => {
    const { device } = await openTaskList([task]);
    await advanceAppTime(TRANSITION_MS);
    device.storage.failsWrites = true;

    await completeTaskRow('Call Amy');

    expect(getTaskCheckbox('Call Amy')).not.toBeChecked();
    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  });
});

describe('snoozing', () => {
  test('moves the due time and the reminder together', async () => {
    const { backend } = await openTaskList([task]);

    await snoozeForOneHour();

    expect(backend.records.tasks).toMatchObject([
      { dueAt: getInstantAfter(120), reminderAt: getInstantAfter(105) },
    ]);
  });

  test('reschedules the reminder at once while offline', async () => {
    const { device } = await openTaskList([task]);
    await setOnline(device, false);

    await snoozeForOneHour();

    expect(device.reminders.scheduled.get(task.id).reminderAt).toBe(
      getInstantAfter(105),
    );
  });

  test('happens once after a double tap', async () => {
    const { backend } = await openTaskList([task]);

    await snoozeForOneHour();
    await pressButton(/1 hour/);

    expect(backend.getRequests('PATCH /tasks/:id')).toHaveLength(1);
  });

  test.each([
    ['dated', task],
    ['undated', buildTask({ dueAt: null })],
  ])(
    'of a task that is %s is reverted by Undo',
    async (_kind, originalTask) => {
      const { backend } = await openTaskList([originalTask]);
      await snoozeForOneHour();

      await pressButton('Undo');

      expect(backend.records.tasks).toEqual([originalTask]);
    },
  );
});
