import { screen } from '@testing-library/react-native';
import { TEST_NOW } from '../../../fakes/fakeClock';
import {
  buildClient,
  buildNote,
  buildTask,
  createId,
  getInstantAfter,
} from '../../../fixtures/builders';
import {
  pressButton,
  pressSheetButton,
  renderApp,
  setOnline,
} from '../../support/renderApp';
import {
  getTaskRow,
  openTaskDetail,
  tapNotification,
} from '../../support/taskHelpers';

const doneTask = buildTask({ status: 'done', completedAt: TEST_NOW });
const deletedTask = buildTask({ status: 'deleted' });

async function openClosedTask(task) {
  const testSession = await renderApp({ tasks: [task] });
  await tapNotification(testSession.device, { type: 'task', taskId: task.id });
  return testSession;
}

describe('an open task', () => {
  test('is completed, and the list offers Undo', async () => {
    await openTaskDetail(buildTask());

    await pressButton('Complete');
    expect(screen.getByText('No open tasks.')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(getTaskRow('Call Amy')).toBeOnTheScreen();
  });

  test('shows its new due time after a snooze', async () => {
    await openTaskDetail(buildTask({ dueAt: getInstantAfter(60) }));

    await pressSheetButton('Snooze');
    await pressButton(/1 hour/);

    expect(screen.getByLabelText('Due time')).toHaveTextContent(
      getInstantAfter(120),
    );
  });

  test('is deleted with its reminder after a confirmation', async () => {
    const { backend, device } = await openTaskDetail(buildTask());

    await pressButton('Delete task');
    await pressButton('Delete');

    expect(backend.records.tasks).toMatchObject([{ status: 'deleted' }]);
    expect(device.reminders.scheduled.size).toBe(0);
  });

  test('needs a connection to be deleted', async () => {
    const { device } = await openTaskDetail(buildTask());
    await setOnline(device, false);

    await pressButton('Delete task');
    await pressButton('Delete');

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  });

  test('links to its client', async () => {
    const client = buildClient({ name: 'Amy Chen' });
    await openTaskDetail(buildTask({ clientId: client.id }), {
      clients: [client],
    });

    await pressButton('Amy Chen');

    expect(screen.getByRole('heading', { name: 'Amy Chen' })).toBeOnTheScreen();
  });

  test('links to its span in the source note', async () => {
    const note = buildNote({
      status: 'filed',
      text: 'Good showing. Call Amy.',
    });
    const task = buildTask({
      sourceNoteId: note.id,
      sourceSpan: { start: 14, end: 22 },
    });
    await openTaskDetail(task, { notes: [note] });

    await pressButton('Source note');

    expect(screen.getByTestId('highlighted-span')).toHaveTextContent(
      'Call Amy',
    );
  });
});

describe('a closed task', () => {
  test.each([
    ['done', doneTask, /^Completed · Today/],
    ['deleted', deletedTask, 'This task was deleted.'],
  ])(
    'that is %s says so, and is read-only',
    async (_status, task, expectedText) => {
      await openClosedTask(task);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByLabelText('Title')).toBeNull();
    },
  );

  test.each([doneTask, deletedTask])(
    'that is $status reopens with its reminder',
    async task => {
      const { device } = await openClosedTask(task);

      await pressButton('Reopen task');

      expect(screen.getByLabelText('Title')).toHaveDisplayValue(task.title);
      expect(device.reminders.scheduled.has(task.id)).toBe(true);
    },
  );

  test('needs a connection to be reopened', async () => {
    const { device } = await openClosedTask(doneTask);
    await setOnline(device, false);

    await pressButton('Reopen task');

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  });

  test('that fails to load can be retried', async () => {
    const { backend, device } = await renderApp({ tasks: [doneTask] });
    backend.failureStatus = 500;
    await tapNotification(device, { type: 'task', taskId: doneTask.id });

    backend.failureStatus = null;
    await pressButton('Retry');

    expect(screen.getByText(doneTask.title)).toBeOnTheScreen();
  });
});

test('an unknown task id shows the not-found state', async () => {
  const { device } = await renderApp();

  await tapNotification(device, { type: 'task', taskId: createId() });

  expect(screen.getByText('This task is gone')).toBeOnTheScreen();
});
