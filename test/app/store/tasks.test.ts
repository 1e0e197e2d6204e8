import {
  completeTask,
  createTask,
  deleteTask,
  selectOpenTasks,
  selectOpenTasksOfClient,
  snoozeTask,
  undoTaskChange,
  updateTask,
} from '../../../src/store';
import { buildTask, createId, getInstantAfter } from '../../fixtures/builders';
import { advanceTime } from '../support/createTestSession';
import { launchHeadlessApp } from '../support/headlessApp';

const task = buildTask({
  dueAt: getInstantAfter(60),
  reminderAt: getInstantAfter(30),
});
let app;

beforeEach(async () => {
  app = await launchHeadlessApp({ tasks: [task] });
});

const getOpenTasks = () => app.select(selectOpenTasks);
const getServerTask = () => app.backend.records.tasks[0];
const snoozeUntil = minuteCount =>
  app.dispatch(snoozeTask(task, new Date(getInstantAfter(minuteCount))));

describe('the open tasks', () => {
  test('are sorted by due time, undated last', async () => {
    await app.dispatch(createTask({ title: 'Undated', dueAt: null }));
    await app.dispatch(
      createTask({ title: 'Overdue', dueAt: getInstantAfter(-5) }),
    );

    expect(getOpenTasks().map(({ title }) => title)).toEqual([
      'Overdue',
      task.title,
      'Undated',
    ]);
  });

  test('can be selected by client', async () => {
    const clientId = createId();
    const created = await app.dispatch(
      createTask({ title: 'Send comps', clientId }),
    );

    expect(app.select(selectOpenTasksOfClient, clientId)).toEqual([created]);
  });

  test('lose a deleted task', async () => {
    await app.dispatch(deleteTask(task.id));

    expect(getOpenTasks()).toEqual([]);
  });

  test('keep their identity through a refresh and a completion of another task', async () => {
    const [storedTask] = getOpenTasks();

    await app.dispatch(
      completeTask(await app.dispatch(createTask({ title: 'Other' }))),
    );
    await app.enterForeground();

    expect(getOpenTasks()[0]).toBe(storedTask);
  });
});

describe('a refresh that finishes late', () => {
  async function runDuringRefresh(action) {
    const releaseResponse = app.backend.deferResponseOnce('GET /tasks');
    await app.enterForeground();
    await app.dispatch(action);
    releaseResponse();
    await advanceTime();
  }

  test('does not restore a completed task', async () => {
    await runDuringRefresh(completeTask(task));

    expect(getOpenTasks()).toEqual([]);
  });

  test('does not remove a new task', async () => {
    await runDuringRefresh(createTask({ title: 'New' }));

    expect(getOpenTasks()).toHaveLength(2);
  });

  test('does not revert an edit', async () => {
    await runDuringRefresh(updateTask(task.id, { title: 'Edited' }));

    expect(getOpenTasks()).toMatchObject([{ title: 'Edited' }]);
  });
});

describe('offline', () => {
  beforeEach(() => app.setOnline(false));

  test('a completion survives a restart and is sent on reconnect', async () => {
    await app.dispatch(completeTask(task));

    await app.launch();
    expect(getOpenTasks()).toEqual([]);
    await app.setOnline(true);
    expect(getServerTask().status).toBe('done');
  });

  test('a snooze and a completion of one task are both sent', async () => {
    await snoozeUntil(120);
    await app.dispatch(completeTask(task));

    await app.setOnline(true);

    expect(getServerTask()).toMatchObject({
      status: 'done',
      dueAt: getInstantAfter(120),
    });
  });

  test('an edit says that it needs a connection', async () => {
    await expect(
      app.dispatch(updateTask(task.id, { title: 'Edited' })),
    ).rejects.toThrow('Needs connection');
  });
});

describe('snoozeTask', () => {
  test("keeps the reminder's lead time", async () => {
    await snoozeUntil(120);

    expect(getServerTask().reminderAt).toBe(getInstantAfter(90));
  });

  test('reminds at the due time when the lead time would be in the past', async () => {
    await snoozeUntil(10);

    expect(getServerTask().reminderAt).toBe(getInstantAfter(10));
  });
});

describe('undoTaskChange', () => {
  test('restores both times after a snooze', async () => {
    await app.dispatch(undoTaskChange(await snoozeUntil(10)));

    expect(getServerTask()).toEqual(task);
  });

  test('reopens a task that a refresh has dropped, also offline', async () => {
    const undo = await app.dispatch(completeTask(task));
    await app.enterForeground();
    await app.setOnline(false);

    await app.dispatch(undoTaskChange(undo));

    expect(getOpenTasks()).toEqual([task]);
  });

  test('is not lost while the completion is in flight', async () => {
    app.backend.delayMs = 1000;

    await app.dispatch(undoTaskChange(await app.dispatch(completeTask(task))));
    await advanceTime(2000);

    expect(
      app.backend
        .getRequests('PATCH /tasks/:id')
        .map(({ body }) => body.status),
    ).toEqual(['done', 'open']);
  });
});

describe('a queued change', () => {
  test('is sent again after a server error', async () => {
    app.backend.failOnce('PATCH /tasks/:id', 'internal_error');
    await app.dispatch(completeTask(task));

    await advanceTime(1000);

    expect(getServerTask().status).toBe('done');
  });

  test('does not overwrite a later edit', async () => {
    app.backend.failOnce('PATCH /tasks/:id', 'internal_error');
    await snoozeUntil(120);

    await app.dispatch(updateTask(task.id, { dueAt: getInstantAfter(300) }));
    await advanceTime(60_000);

    expect(getServerTask()).toMatchObject({
      dueAt: getInstantAfter(300),
      reminderAt: getInstantAfter(270),
    });
  });

  test('is dropped with a task that no longer exists', async () => {
    app.backend.records.tasks = [];

    await snoozeUntil(120);

    expect(getOpenTasks()).toEqual([]);
    expect(app.outboxEntries.size).toBe(0);
  });
});
