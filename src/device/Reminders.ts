import type { PermissionStatus, Unsubscribe } from './types';

export type ReminderTask = {
  id: string;
  title: string;
  clientName: string | null;
  reminderAt: string;
};

export type ReminderPermission = {
  status: PermissionStatus;
  /** False where Android denies exact alarms: reminders can then be late. */
  allowsExactAlarms: boolean;
};

/** What a tapped notification opens. */
export type NotificationTarget =
  { type: 'task'; taskId: string } | { type: 'review' };

/** Local notifications. */
export type Reminders = {
  /**
   * Schedules or replaces the task's notification and returns its id, which is
   * the task's id. Rejects when `reminderAt` is not in the future.
   */
  schedule: (task: ReminderTask) => Promise<string>;
  cancel: (notificationId: string) => Promise<void>;
  /** The ids of the pending task notifications. */
  listScheduledIds: () => Promise<string[]>;
  /** Schedules or replaces the one notification about unconfirmed notes. */
  scheduleReviewReminder: (
    reminderAt: string,
    noteCount: number,
  ) => Promise<void>;
  cancelReviewReminder: () => Promise<void>;
  /** Cancels pending notifications and removes delivered ones. */
  cancelAll: () => Promise<void>;
  getPermissionStatus: () => Promise<ReminderPermission>;
  requestPermission: () => Promise<ReminderPermission>;
  openNotificationSettings: () => Promise<void>;
  openAlarmSettings: () => Promise<void>;
  /** Reports each tap once, including one from before the subscription. */
  subscribeToTaps: (
    listener: (target: NotificationTarget) => void,
  ) => Unsubscribe;
};
