import { createEmitter } from './createEmitter';

const MAX_PENDING_COUNT = 50;

function assertFuture(reminderAt) {
  if (Date.parse(reminderAt) <= Date.now()) {
    throw new Error(`reminderAt ${reminderAt} is not in the future.`);
  }
}

export function createFakeReminders() {
  const taps = createEmitter();
  const unreportedTaps = [];

  const reminders = {
    permission: { status: 'granted', allowsExactAlarms: true },
    /** What the agent chooses in the system prompt. */
    promptResult: 'granted',
    /** The pending task notifications, by id. */
    scheduled: new Map(),
    reviewReminder: null,

    schedule: jest.fn(async task => {
      assertFuture(task.reminderAt);
      reminders.scheduled.set(task.id, task);
      // Past its limit, the platform silently drops the notification added first.
      if (reminders.scheduled.size > MAX_PENDING_COUNT) {
        reminders.scheduled.delete([...reminders.scheduled.keys()][0]);
      }
      return task.id;
    }),
    cancel: jest.fn(async id => {
      reminders.scheduled.delete(id);
    }),
    listScheduledIds: jest.fn(async () => [...reminders.scheduled.keys()]),
    scheduleReviewReminder: jest.fn(async (reminderAt, noteCount) => {
      assertFuture(reminderAt);
      reminders.reviewReminder = { reminderAt, noteCount };
    }),
    cancelReviewReminder: jest.fn(async () => {
      reminders.reviewReminder = null;
    }),
    cancelAll: jest.fn(async () => {
      reminders.scheduled.clear();
      reminders.reviewReminder = null;
    }),
    getPermissionStatus: jest.fn(async () => ({ ...reminders.permission })),
    requestPermission: jest.fn(async () => {
      if (reminders.permission.status === 'undetermined') {
        reminders.permission.status = reminders.promptResult;
      }
      return { ...reminders.permission };
    }),
    openNotificationSettings: jest.fn(async () => {}),
    openAlarmSettings: jest.fn(async () => {}),
    subscribeToTaps: listener => {
      unreportedTaps.splice(0).forEach(target => listener(target));
      return taps.subscribe(listener);
    },
    emitTap: target =>
      taps.hasListeners() ? taps.emit(target) : unreportedTaps.push(target),
  };
  return reminders;
}
