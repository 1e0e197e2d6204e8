import type { Task } from '@curbnote/common';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { max } from 'date-fns/max';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';
import { hasPassed } from '../../utils/dates';

type SnoozeOption = { label: string; dueTime: Date };

/** A task is overdue once its due time or its reminder time has passed. */
export function isOverdue(task: Task, now: Date): boolean {
  return hasPassed(task.dueAt, now) || hasPassed(task.reminderAt, now);
}

/** Counts from the later of `now` and the due time, so no option moves `task` earlier. */
export function listSnoozeOptions(task: Task, now: Date): SnoozeOption[] {
  const startTime = startOfMinute(max([now, task.dueAt ?? now]));
  return [
    { label: '1 hour', dueTime: addHours(startTime, 1) },
    { label: '1 day', dueTime: addDays(startTime, 1) },
    { label: '1 week', dueTime: addWeeks(startTime, 1) },
  ];
}

/** The due time while that is in the future, else the next full hour. */
export function getDefaultReminderAt(dueAt: string | null, now: Date): string {
  return dueAt === null || hasPassed(dueAt, now)
    ? addHours(startOfHour(now), 1).toISOString()
    : dueAt;
}
