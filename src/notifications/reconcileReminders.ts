import type { Reminders, ReminderTask } from '../device/Reminders';
import { runBestEffort } from '../utils/runBestEffort';

/** Android keeps 50 pending notifications and iOS 64. The review reminder takes one. */
const MAX_SCHEDULED_COUNT = 48;

type ScheduledReminder = ReminderTask & { localNotificationId: string };

/** The result of a reconciliation, which the next one starts from. */
export type ReminderSchedule = {
  /** Every task with a reminder, scheduled or not. */
  taskIds: string[];
  /** By task id. */
  scheduled: Record<string, ScheduledReminder | undefined>;
};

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
  previous: ReminderSchedule,
): Promise<ReminderSchedule> {
  const pendingIds = await reminders.listScheduledIds();
  const upcomingTasks = getUpcomingReminders(tasks);
  const taskIds = new Set(tasks.map(task => task.id));

  // Cancelling first keeps the count under the platform's limit.
  const obsoleteIds = new Set([
    ...pendingIds.filter(id => !upcomingTasks.some(task => task.id === id)),
    // A closed task's notification may be delivered, and so not pending.
    ...previous.taskIds.filter(id => !taskIds.has(id)),
  ]);
  for (const id of obsoleteIds) {
    await runBestEffort('cancelReminder', () => reminders.cancel(id));
  }

  const scheduled: ReminderSchedule['scheduled'] = {};
  for (const task of upcomingTasks) {
    const existing = previous.scheduled[task.id];
    if (pendingIds.includes(task.id) && hasSameContent(task, existing)) {
      scheduled[task.id] = existing;
    } else {
      await runBestEffort('scheduleReminder', async () => {
        const localNotificationId = await reminders.schedule(task);
        scheduled[task.id] = { ...task, localNotificationId };
      });
    }
  }
  return { taskIds: [...taskIds], scheduled };
}
