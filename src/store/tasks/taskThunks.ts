import {
  applyTaskUpdate,
  type CreateTaskBody,
  type Task,
  type UpdateTaskBody,
} from '@curbnote/common';
import { hasErrorCode } from '../../api/errors';
import { storeItem } from '../collection';
import {
  selectOutboxItems,
  selectQueuedTaskChange,
} from '../outbox/outboxSelectors';
import { removeOutboxItem } from '../outbox/outboxWrites';
import { createRevision } from '../revision';
import type { AppThunk } from '../types';
import { taskActions } from './tasksSlice';

/** Adds the `reminderAt` that follows from a `dueAt` in `update`. */
function resolveReminder(task: Task, update: UpdateTaskBody): UpdateTaskBody {
  if (update.dueAt === undefined) {
    return update;
  }
  const { reminderAt } = applyTaskUpdate(task, update, new Date());
  return { ...update, reminderAt };
}

export function createTask(body: CreateTaskBody): AppThunk<Task> {
  return async (dispatch, _getState, { api }) => {
    const task = await api.createTask(body);
    dispatch(storeItem(taskActions, task));
    return task;
  };
}

/**
 * Sends `update` together with the task's queued change, if it has one, so that
 * the older change cannot arrive later and overwrite it.
 */
export function updateTask(
  taskId: string,
  update: UpdateTaskBody,
): AppThunk<Task> {
  return (dispatch, getState, { api, jobs }) =>
    jobs.runSerially(`updateTask:${taskId}`, async () => {
      const queuedChange = selectQueuedTaskChange(getState(), taskId);
      const body = queuedChange
        ? {
            ...queuedChange.update,
            ...resolveReminder(queuedChange.task, update),
          }
        : update;
      try {
        const task = await api.updateTask(taskId, body);
        dispatch(storeItem(taskActions, task));
        if (queuedChange) {
          await dispatch(removeOutboxItem(queuedChange));
        }
        return task;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          dispatch(
            taskActions.itemsRemoved({
              ids: [taskId],
              revision: createRevision(),
            }),
          );
        }
        throw error;
      }
    });
}

export function deleteTask(taskId: string): AppThunk<Task> {
  return updateTask(taskId, { status: 'deleted' });
}

/** Removes tasks that the server has deleted, and their queued changes. */
export function removeTasks(isDeleted: (task: Task) => boolean): AppThunk {
  return async (dispatch, getState) => {
    const tasks = Object.values(getState().tasks.entities);
    const ids = tasks.filter(isDeleted).map(task => task.id);
    dispatch(taskActions.itemsRemoved({ ids, revision: createRevision() }));
    for (const item of selectOutboxItems(getState())) {
      if (item.kind === 'task_change' && isDeleted(item.task)) {
        await dispatch(removeOutboxItem(item));
      }
    }
  };
}
