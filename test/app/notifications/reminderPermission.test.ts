import {
  createTask,
  selectOpenTasks,
  selectReminderPermission,
} from '../../../src/store';
import { buildTask, getInstantAfter } from '../../fixtures/builders';
import { createHeadlessApp } from '../support/headlessApp';

let app;

const createFutureTask = () =>
  app.dispatch(createTask({ title: 'Call Ben', dueAt: getInstantAfter(5) }));

describe('the notification permission', () => {
  let reminders;

  beforeEach(async () => {
    app = createHeadlessApp({
      tasks: [
        buildTask({ dueAt: null }),
        buildTask({ dueAt: getInstantAfter(-5) }),
      ],
    });
    reminders = app.device.reminders;
    reminders.permission.status = 'undetermined';
    await app.launch();
  });

  test('is requested at the first task with a future reminder', async () => {
    expect(reminders.requestPermission).not.toHaveBeenCalled();

    await createFutureTask();

    expect(app.select(selectReminderPermission).status).toBe('granted');
  });

  test('is not requested again after the prompt was dismissed', async () => {
    reminders.promptResult = 'undetermined';

    await createFutureTask();
    await createFutureTask();

    expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('can be denied without losing the task', async () => {
    reminders.promptResult = 'denied';

    const task = await createFutureTask();

    expect(app.select(selectReminderPermission).status).toBe('denied');
    expect(app.select(selectOpenTasks)).toContainEqual(task);
  });

  test('is read again on foreground', async () => {
    reminders.permission = { status: 'granted', allowsExactAlarms: false };

    await app.enterForeground();

    expect(app.select(selectReminderPermission)).toEqual(reminders.permission);
  });

  test('need not allow exact alarms', async () => {
    reminders.permission.allowsExactAlarms = false;

    const task = await createFutureTask();

    expect(reminders.scheduled.has(task.id)).toBe(true);
  });
});
