import {
  completeTask,
  createTask,
  deleteClient,
  renameClient,
  snoozeTask,
  undoTaskChange,
  updateTask,
} from '../../../src/store';
import {
  buildClient,
  buildTask,
  getInstantAfter,
} from '../../fixtures/builders';
import { createHeadlessApp, launchHeadlessApp } from '../support/headlessApp';
import { silenceWarnings } from '../support/silenceWarnings';

let app;

afterEach(() => jest.restoreAllMocks());

const buildFutureTasks = count =>
  Array.from({ length: count }, (_, index) =>
    buildTask({ dueAt: getInstantAfter(60 + index) }),
  );
const getSortedIds = tasks => tasks.map(({ id }) => id).sort();
const getScheduled = () => [...app.device.reminders.scheduled.values()];
const createTaskDueIn = minuteCount =>
  app.dispatch(
    createTask({ title: 'Call Ben', dueAt: getInstantAfter(minuteCount) }),
  );

describe('the scheduled reminders', () => {
  test('are the soonest 48 after a sooner task joins 120', async () => {
    const tasks = buildFutureTasks(120);
    app = await launchHeadlessApp({ tasks });

    const soonestTask = await createTaskDueIn(5);

    expect(getSortedIds(getScheduled())).toEqual(
      getSortedIds([soonestTask, ...tasks.slice(0, 47)]),
    );
  });

  test('are refilled after a completion', async () => {
    const tasks = buildFutureTasks(60);
    app = await launchHeadlessApp({ tasks });

    await app.dispatch(completeTask(tasks[0]));

    expect(getSortedIds(getScheduled())).toEqual(
      getSortedIds(tasks.slice(1, 49)),
    );
  });

  test('are chosen by reminder time, not due time', async () => {
    const distantTask = buildTask({
      dueAt: getInstantAfter(9000),
      reminderAt: getInstantAfter(1),
    });

    app = await launchHeadlessApp({
      tasks: [...buildFutureTasks(48), distantTask],
    });

    expect(getSortedIds(getScheduled())).toContain(distantTask.id);
  });

  test('are all created at sign-in on a new phone', async () => {
    const tasks = buildFutureTasks(12);
    app = await launchHeadlessApp({ tasks, isSignedIn: false });

    await app.signIn();

    expect(getSortedIds(getScheduled())).toEqual(getSortedIds(tasks));
  });

  test.each([-5, 0])(
    'leave out a reminder %i minutes from now',
    async minuteCount => {
      app = await launchHeadlessApp();

      await createTaskDueIn(minuteCount);

      expect(app.device.reminders.schedule).not.toHaveBeenCalled();
    },
  );

  test('include the rest when scheduling one fails', async () => {
    silenceWarnings();
    const tasks = buildFutureTasks(3);
    app = createHeadlessApp({ tasks });
    const { schedule } = app.device.reminders;
    const scheduleTask = schedule.getMockImplementation();
    schedule.mockImplementation(task =>
      task.id === tasks[0].id
        ? Promise.reject(new Error('Failed'))
        : scheduleTask(task),
    );

    await app.launch();

    expect(getSortedIds(getScheduled())).toEqual(getSortedIds(tasks.slice(1)));
  });
});

describe("a task's reminder", () => {
  const client = buildClient();
  const task = buildTask({ clientId: client.id });

  beforeEach(async () => {
    app = await launchHeadlessApp({ clients: [client], tasks: [task] });
  });

  test('has its localNotificationId saved', () => {
    const { scheduled } = app.getStore().getState().reminders.schedule;

    expect(scheduled[task.id].localNotificationId).toBe(task.id);
  });

  test("follows the client's name", async () => {
    await app.dispatch(renameClient(client.id, 'Amy Park'));

    expect(getScheduled()).toMatchObject([{ clientName: 'Amy Park' }]);
  });

  test('is cancelled when it is turned off', async () => {
    await app.dispatch(updateTask(task.id, { reminderAt: null }));

    expect(getScheduled()).toEqual([]);
  });

  test('is cancelled with its client', async () => {
    app.backend.deferResponseOnce('GET /tasks');

    await app.dispatch(deleteClient(client.id));

    expect(getScheduled()).toEqual([]);
  });

  test('is cancelled after a completion on another device', async () => {
    app.backend.records.tasks = [{ ...task, status: 'done' }];

    await app.enterForeground();

    expect(getScheduled()).toEqual([]);
  });

  test('is removed on completion although it was delivered', async () => {
    app.device.reminders.scheduled.clear();

    await app.dispatch(completeTask(task));

    expect(app.device.reminders.cancel).toHaveBeenCalledWith(task.id);
  });

  test('follows an offline completion and its Undo', async () => {
    await app.setOnline(false);

    const undo = await app.dispatch(completeTask(task));
    expect(getScheduled()).toEqual([]);
    await app.dispatch(undoTaskChange(undo));
    expect(getScheduled()).toMatchObject([{ id: task.id }]);
  });

  test('follows a snooze after an offline launch', async () => {
    await app.setOnline(false);
    await app.launch();

    await app.dispatch(snoozeTask(task, new Date(getInstantAfter(180))));

    expect(getScheduled()).toMatchObject([
      { reminderAt: getInstantAfter(180) },
    ]);
  });

  test('survives an offline launch with a corrupt cache', async () => {
    app.cacheEntries.set('tasks:0', '[{');
    await app.setOnline(false);

    await app.launch();

    expect(getScheduled()).toMatchObject([{ id: task.id }]);
  });

  test('is not scheduled again when another task changes', async () => {
    app.device.reminders.schedule.mockClear();

    await createTaskDueIn(5);

    expect(app.device.reminders.schedule).toHaveBeenCalledTimes(1);
  });

  test('is scheduled again on foreground, although its id is listed', async () => {
    app.device.reminders.schedule.mockClear();

    await app.enterForeground();

    expect(app.device.reminders.schedule).toHaveBeenCalledTimes(1);
  });
});
