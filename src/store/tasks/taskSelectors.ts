import type { Task } from '@curbnote/common';
import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '../../utils/compareStrings';
import type { LoadState } from '../collection';
import {
  selectOutboxItems,
  selectQueuedTaskChange,
} from '../outbox/outboxSelectors';
import type { RootState } from '../types';

/** Sorts after every instant. */
const NO_DUE_TIME_SORT_KEY = '9999';

function compareByDueTime(first: Task, second: Task): number {
  return (
    compareStrings(
      first.dueAt ?? NO_DUE_TIME_SORT_KEY,
      second.dueAt ?? NO_DUE_TIME_SORT_KEY,
    ) || compareStrings(first.id, second.id)
  );
}

/** By due time, undated last, with the queued changes overlaid. */
export const selectOpenTasks = createSelector(
  [(state: RootState) => state.tasks.entities, selectOutboxItems],
  (serverTasksById, outboxItems): Task[] => {
    const tasksById = { ...serverTasksById };
    for (const item of outboxItems) {
      if (item.kind === 'task_change') {
        tasksById[item.id] = item.task;
      }
    }
    return Object.values(tasksById)
      .filter(task => task.status === 'open')
      .sort(compareByDueTime);
  },
);

export const selectOpenTasksOfClient = createSelector(
  [selectOpenTasks, (_state: RootState, clientId: string) => clientId],
  (tasks, clientId): Task[] => tasks.filter(task => task.clientId === clientId),
);

/** Returns an open task, or one that was closed since the last refresh. */
export function selectTask(state: RootState, taskId: string): Task | undefined {
  return (
    selectQueuedTaskChange(state, taskId)?.task ?? state.tasks.entities[taskId]
  );
}

export function selectTasksLoadState(state: RootState): LoadState {
  return state.tasks.loadState;
}
