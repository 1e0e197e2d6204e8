import type { Note } from '@curbnote/common';
import { createSelector } from '@reduxjs/toolkit';
import type { ReminderTask } from '../../device/Reminders';
import { selectClientsById } from '../clients/clientSelectors';
import { selectUnconfirmedNotes } from '../notes/noteSelectors';
import { selectOpenTasks } from '../tasks/taskSelectors';
import type { RootState } from '../types';

/** Null while the task list is incomplete, when an absent task may still be open. */
export const selectReminderTasks = createSelector(
  [
    selectOpenTasks,
    selectClientsById,
    (state: RootState) => state.tasks.loadState.isComplete,
  ],
  (tasks, clientsById, isComplete): ReminderTask[] | null => {
    if (!isComplete) {
      return null;
    }
    return tasks.flatMap(({ id, title, clientId, reminderAt }) => {
      const client = clientId === null ? undefined : clientsById[clientId];
      const clientName = client?.name ?? null;
      return reminderAt === null ? [] : { id, title, clientName, reminderAt };
    });
  },
);

/**
 * Includes pending notes, because the app may be suspended before their result
 * arrives. Null while none is known and the server may hold some.
 */
export function selectReviewReminderNotes(state: RootState): Note[] | null {
  const notes = selectUnconfirmedNotes(state);
  return notes.length > 0 || state.notes.loadState.isComplete ? notes : null;
}
