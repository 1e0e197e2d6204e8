import type {
  NotificationTarget,
  ReminderPermission,
  Reminders,
} from '../../../src/device/Reminders';
import type { PermissionStatus } from '../../../src/device/types';
import { formatCount } from '../../../src/utils/formatCount';
import { showPreviewNotice } from '../showPreviewNotice';

const NOTIFICATIONS_KEY = 'scheduledNotifications';
/** Set this localStorage key to "denied" to preview a refusal. */
const PERMISSION_KEY = 'notificationPermission';
const REVIEW_NOTIFICATION_ID = 'review';
const DELIVERY_INTERVAL_MS = 1000;

type ScheduledNotification = {
  id: string;
  text: string;
  reminderAt: string;
  target: NotificationTarget;
};

function listNotifications(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(NOTIFICATIONS_KEY) ?? '[]');
}

function saveNotifications(notifications: ScheduledNotification[]): void {
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify(notifications));
}

function removeNotification(notificationId: string): void {
  saveNotifications(
    listNotifications().filter(({ id }) => id !== notificationId),
  );
}

function addNotification(notification: ScheduledNotification): void {
  if (Date.parse(notification.reminderAt) <= Date.now()) {
    throw new Error(
      `reminderAt ${notification.reminderAt} is not in the future.`,
    );
  }
  removeNotification(notification.id);
  saveNotifications([...listNotifications(), notification]);
}

function getPermission(): ReminderPermission {
  const status = localStorage.getItem(PERMISSION_KEY) ?? 'undetermined';
  return { status: status as PermissionStatus, allowsExactAlarms: true };
}

function deliverDueNotifications(
  onTap: (target: NotificationTarget) => void,
): void {
  for (const { id, text, reminderAt, target } of listNotifications()) {
    if (Date.parse(reminderAt) <= Date.now()) {
      removeNotification(id);
      if (getPermission().status === 'granted') {
        showPreviewNotice(`Notification: ${text}`, () => onTap(target));
      }
    }
  }
}

async function openSettings(): Promise<void> {
  showPreviewNotice('On a phone, this opens the notification settings.');
}

export const reminders: Reminders = {
  async schedule({ id, title, reminderAt }) {
    addNotification({
      id,
      text: title,
      reminderAt,
      target: { type: 'task', taskId: id },
    });
    return id;
  },
  cancel: async notificationId => removeNotification(notificationId),
  listScheduledIds: async () =>
    listNotifications()
      .map(({ id }) => id)
      .filter(id => id !== REVIEW_NOTIFICATION_ID),
  scheduleReviewReminder: async (reminderAt, noteCount) =>
    addNotification({
      id: REVIEW_NOTIFICATION_ID,
      text: `${formatCount(noteCount, 'note')} to review`,
      reminderAt,
      target: { type: 'review' },
    }),
  cancelReviewReminder: async () => removeNotification(REVIEW_NOTIFICATION_ID),
  cancelAll: async () => saveNotifications([]),
  getPermissionStatus: async () => getPermission(),
  async requestPermission() {
    if (getPermission().status === 'undetermined') {
      localStorage.setItem(PERMISSION_KEY, 'granted');
    }
    return getPermission();
  },
  openNotificationSettings: openSettings,
  openAlarmSettings: openSettings,
  subscribeToTaps(listener) {
    const timer = setInterval(
      () => deliverDueNotifications(listener),
      DELIVERY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  },
};
