import type { Reminders, ReminderTask } from '../device/Reminders';
import { runBestEffort } from '../utils/runBestEffort';

/** Android keeps 50 pending notifications and iOS 64. The review reminder takes one. */
const MAX_SCHEDULED_COUNT = 48;

type ScheduledReminder = ReminderTask & { localNotificationId: string };

/** By task id. */
export type ScheduledReminders = Record<string, ScheduledReminder | undefined>;

export function getUpcomingReminders(tasks: ReminderTask[]): ReminderTask[] {
  const nowMs = Date.now();
  return tasks
    .map(task => ({ task, reminderMs: Date.parse(task.reminderAt) }))
    .filter(({ reminderMs }) => reminderMs > nowMs)
    .sort((first, second) => first.reminderMs - second.reminderMs)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(({ task }) => task);
}

function hasSameContent(
  task: ReminderTask,
  previous: ReminderTask | undefined,
): boolean {
  return (
    task.reminderAt === previous?.reminderAt &&
    task.title === previous.title &&
    task.clientName === previous.clientName
  );
}

/**
 * Makes the pending notifications exactly the soonest future reminders of
 * `tasks`, which must come from the complete list of open tasks. A reminder
 * that is pending and unchanged since `previous` is left alone.
 */
export async function reconcileReminders(
  reminders: Reminders,
  tasks: ReminderTask[],
  previous: ScheduledReminders,
): Promise<ScheduledReminders> {
  const pendingIds = await reminders.listScheduledIds();
  const upcomingTasks = getUpcomingReminders(tasks);

  // Cancelling first keeps the count under the platform's limit.
  for (const id of pendingIds) {
    if (!upcomingTasks.some(task => task.id === id)) {
      await runBestEffort('cancelReminder', () => reminders.cancel(id));
    }
  }

  const scheduled: ScheduledReminders = {};
  for (const task of upcomingTasks) {
    if (
      pendingIds.includes(task.id) &&
      hasSameContent(task, previous[task.id])
    ) {
      scheduled[task.id] = previous[task.id];
    } else {
      await runBestEffort('scheduleReminder', async () => {
        const localNotificationId = await reminders.schedule(task);
        scheduled[task.id] = { ...task, localNotificationId };
      });
    }
  }
  return scheduled;
}
