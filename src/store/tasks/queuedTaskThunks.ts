import { applyTaskUpdate, type Task } from '@curbnote/common';
import { hasPassed } from '../../utils/dates';
import { enqueueItems } from '../outbox/enqueueItems';
import type { QueuedTaskChange } from '../outbox/outboxItem';
import { selectQueuedTaskChange } from '../outbox/outboxSelectors';
import type { AppThunk } from '../types';
import { selectTask } from './taskSelectors';

/** The argument of `undoTaskChange`: a task and the values to restore. */
export type TaskUndo = Pick<QueuedTaskChange, 'task' | 'update'>;

/** A task has one outbox item, into which each later change is merged. */
function enqueueTaskChange(
  task: Task,
  update: QueuedTaskChange['update'],
): AppThunk {
  return enqueueItems((sequence, state) => [
    {
      kind: 'task_change',
      id: task.id,
      sequence,
      task: applyTaskUpdate(
        selectTask(state, task.id) ?? task,
        update,
        new Date(),
      ),
      update: { ...selectQueuedTaskChange(state, task.id)?.update, ...update },
    },
  ]);
}

export function completeTask(task: Task): AppThunk<TaskUndo> {
  return async dispatch => {
    await dispatch(enqueueTaskChange(task, { status: 'done' }));
    return { task, update: { status: task.status } };
  };
}

/** Moves the due time. A reminder that would land in the past moves to `dueTime`. */
export function snoozeTask(task: Task, dueTime: Date): AppThunk<TaskUndo> {
  return async dispatch => {
    const now = new Date();
    const dueAt = dueTime.toISOString();
    const { reminderAt } = applyTaskUpdate(task, { dueAt }, now);
    await dispatch(
      enqueueTaskChange(task, {
        dueAt,
        reminderAt: hasPassed(reminderAt, now) ? dueAt : reminderAt,
      }),
    );
    return { task, update: { dueAt: task.dueAt, reminderAt: task.reminderAt } };
  };
}

export function undoTaskChange({ task, update }: TaskUndo): AppThunk {
  return enqueueTaskChange(task, update);
}
