import type { Note } from '@curbnote/common';
import type { Api } from '../../api/createApi';
import { hasErrorCode } from '../../api/errors';
import { storeItem } from '../collection';
import { noteActions } from '../notes/notesSlice';
import { refreshNotes } from '../notes/refreshNotes';
import { updateTask } from '../tasks/taskThunks';
import type { AppThunk } from '../types';
import type { OutboxItem, QueuedDiscard, QueuedNote } from './outboxItem';
import { isCurrentItem, removeOutboxItem } from './outboxWrites';
import { sendRecording } from './sendRecording';

async function createNote(api: Api, item: QueuedNote): Promise<Note> {
  try {
    return await api.createNote({
      id: item.id,
      text: item.text,
      inputMode: item.inputMode,
      capturedAt: item.capturedAt,
      timezone: item.timezone,
      recordingId: item.recordingId,
      clientId: item.clientId,
    });
  } catch (error) {
    // The server deletes a recording whose note stays in the outbox too long.
    if (item.recordingId !== null && hasErrorCode(error, 'not_found')) {
      return createNote(api, { ...item, recordingId: null });
    }
    throw error;
  }
}

function sendNote(item: QueuedNote): AppThunk {
  return async (dispatch, getState, { api }) => {
    const note = await createNote(api, item);
    // A pending note stays queued: sending it again polls for the result, and
    // restarts an extraction that the server abandoned.
    if (note.status !== 'pending' && isCurrentItem(getState(), item)) {
      dispatch(storeItem(noteActions, note));
      await dispatch(removeOutboxItem(item));
    }
  };
}

function sendDiscard(item: QueuedDiscard): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const note = await api.discardNote(item.id).catch(error => {
      if (hasErrorCode(error, 'not_found', 'wrong_status')) {
        // Another phone may have filed or deleted the note.
        dispatch(refreshNotes());
      }
      throw error;
    });
    dispatch(storeItem(noteActions, note));
    await dispatch(removeOutboxItem(item));
  };
}

/** Sends `item`, and removes it from the outbox once the server has acknowledged it. */
export function sendOutboxItem(item: OutboxItem): AppThunk<unknown> {
  switch (item.kind) {
    case 'note':
      return sendNote(item);
    case 'recording':
      return sendRecording(item);
    case 'discard':
      return sendDiscard(item);
    case 'task_change':
      // updateTask adds the queued change to the empty update.
      return updateTask(item.id, {});
  }
}
