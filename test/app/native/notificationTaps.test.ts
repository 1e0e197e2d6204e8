import { setImmediate as flushPromises } from 'node:timers/promises';
import { setUpNativeReminders } from '../support/setUpNativeReminders';

const TASK_TARGET = { type: 'task', taskId: 'task-1' };

let context;

beforeEach(() => {
  context = setUpNativeReminders('ios');
});

function createEvent({
  type = 'PRESS',
  id = 'task-1',
  reminderAt = '2027-01-15T15:00:00.000Z',
} = {}) {
  return {
    type: context.notifee.EventType[type],
    detail: { notification: { id, data: { reminderAt } } },
  };
}

async function collectTaps() {
  const targets = [];
  const unsubscribe = context.reminders.subscribeToTaps(target =>
    targets.push(target),
  );
  await flushPromises();
  return { targets, unsubscribe };
}

test.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
  'reports a tap from %s',
  async emitterName => {
    const { targets } = await collectTaps();
    context[emitterName](createEvent());
    expect(targets).toEqual([TASK_TARGET]);
  },
);

test('reports the notification that launched the app', async () => {
  context.nativeModule.getInitialNotification.mockResolvedValue(
    createEvent().detail,
  );
  expect((await collectTaps()).targets).toEqual([TASK_TARGET]);
});

test('reports a tap from before the subscription', async () => {
  context.emitForegroundEvent(createEvent());
  expect((await collectTaps()).targets).toEqual([TASK_TARGET]);
});

test('reports a tap once when all three sources deliver it', async () => {
  const event = createEvent();
  context.nativeModule.getInitialNotification.mockResolvedValue(event.detail);
  context.emitBackgroundEvent(event);
  const { targets } = await collectTaps();
  context.emitForegroundEvent(event);
  expect(targets).toEqual([TASK_TARGET]);
});

test('reports a later reminder of the same task', async () => {
  const { targets } = await collectTaps();
  context.emitForegroundEvent(createEvent());
  context.emitForegroundEvent(
    createEvent({ reminderAt: '2027-01-16T15:00:00.000Z' }),
  );
  expect(targets).toEqual([TASK_TARGET, TASK_TARGET]);
});

test('does not repeat a tap for the next subscriber', async () => {
  context.emitForegroundEvent(createEvent());
  (await collectTaps()).unsubscribe();
  expect((await collectTaps()).targets).toEqual([]);
});

test('reports the review reminder as its own target', async () => {
  context.emitForegroundEvent(createEvent({ id: 'review' }));
  expect((await collectTaps()).targets).toEqual([{ type: 'review' }]);
});

test('ignores a delivery event', async () => {
  context.emitForegroundEvent(createEvent({ type: 'DELIVERED' }));
  expect((await collectTaps()).targets).toEqual([]);
});
