import type { Task, UpdateTaskBody } from './schemas/tasks';

/** Returns `task.reminderAt` after a move of the due time to `dueAt`. */
function moveReminder(task: Task, dueAt: string | null): string | null {
  if (task.dueAt === null) {
    return task.reminderAt ?? dueAt;
  }
  if (task.reminderAt === null || dueAt === null) {
    return null;
  }
  const leadTimeMs = Date.parse(task.dueAt) - Date.parse(task.reminderAt);
  return new Date(Date.parse(dueAt) - leadTimeMs).toISOString();
}

/**
 * Returns `task` with `update` applied. Unless `update` sets `reminderAt`, the
 * reminder keeps its offset from the due time, and one that is off stays off.
 */
export function applyTaskUpdate(
  task: Task,
  update: UpdateTaskBody,
  now: Date,
): Task {
  const {
    title = task.title,
    dueAt = task.dueAt,
    status = task.status,
  } = update;
  const { reminderAt = moveReminder(task, dueAt) } = update;
  const completedAt =
    status === 'done' ? (task.completedAt ?? now.toISOString()) : null;
  return { ...task, title, dueAt, reminderAt, status, completedAt };
}
