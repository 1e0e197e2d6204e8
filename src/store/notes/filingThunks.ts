import type { ConfirmedProposal, FilingResult, Note } from '@curbnote/common';
import { isOutcomeUnknown } from '../../api/errors';
import { clientActions } from '../clients/clientsSlice';
import { storeItem } from '../collection';
import { refreshAll } from '../refreshAll';
import { createRevision } from '../revision';
import { taskActions } from '../tasks/tasksSlice';
import { removeTasks } from '../tasks/taskThunks';
import type { AppThunk } from '../types';
import { noteActions } from './notesSlice';

export function confirmNote(
  noteId: string,
  proposals: ConfirmedProposal[],
): AppThunk<FilingResult> {
  return async (dispatch, _getState, { api }) => {
    try {
      const result = await api.confirmNote(noteId, { proposals });
      const revision = createRevision();
      dispatch(
        clientActions.itemsReceived({ items: result.clients, revision }),
      );
      dispatch(taskActions.itemsReceived({ items: result.tasks, revision }));
      dispatch(noteActions.itemsReceived({ items: [result.note], revision }));
      return result;
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        // If the note was filed, its tasks need their reminders.
        dispatch(refreshAll());
      }
      throw error;
    }
  };
}

/** Undoes a filing. Resolves with the note, which is proposed again. */
export function revertNote(noteId: string): AppThunk<Note> {
  return async (dispatch, _getState, { api }) => {
    const note = await api.revertNote(noteId);
    dispatch(storeItem(noteActions, note));
    await dispatch(removeTasks(task => task.sourceNoteId === noteId));
    // The response has neither the restored facts nor the restored tasks.
    dispatch(refreshAll());
    return note;
  };
}
