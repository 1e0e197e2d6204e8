import type { Note, Page } from '@curbnote/common';
import { selectOutboxItems } from '../outbox/outboxSelectors';
import { removeOutboxItem } from '../outbox/outboxWrites';
import {
  fetchAllPages,
  fetchItem,
  refreshCollection,
} from '../refreshCollection';
import type { AppThunk, RootState } from '../types';
import {
  isUnconfirmed,
  RECENT_NOTE_COUNT,
  UNCONFIRMED_STATUSES,
} from './noteSelectors';
import { noteActions } from './notesSlice';

const ABANDONED_AFTER_MS = 60_000;

/** Reports a note whose extraction never finished as failed, so that it offers Retry. */
function failIfAbandoned(note: Note): Note {
  const ageMs = Date.now() - Date.parse(note.createdAt);
  return note.status === 'pending' && ageMs > ABANDONED_AFTER_MS
    ? { ...note, status: 'failed' }
    : note;
}

/** Returns the stored notes that neither query covers. A screen may be showing one. */
function getUnlistedNoteIds(
  state: RootState,
  recentPage: Page<Note>,
): string[] {
  const oldestRecentNote = recentPage.items.at(-1);
  if (recentPage.nextCursor === null || oldestRecentNote === undefined) {
    return [];
  }
  return Object.values(state.notes.entities)
    .filter(
      note =>
        !isUnconfirmed(note) && note.capturedAt <= oldestRecentNote.capturedAt,
    )
    .map(note => note.id);
}

/** Removes the queued notes that the server extracted although its response was lost. */
function removeExtractedItems(): AppThunk {
  return async (dispatch, getState) => {
    for (const item of selectOutboxItems(getState())) {
      const status = getState().notes.entities[item.id]?.status ?? 'pending';
      if (item.kind === 'note' && status !== 'pending' && status !== 'failed') {
        await dispatch(removeOutboxItem(item));
      }
    }
  };
}

/** Fetches the recent notes and all unconfirmed ones. Never rejects. */
export function refreshNotes(): AppThunk {
  return (dispatch, getState, { api }) =>
    dispatch(
      refreshCollection<Note>(noteActions, async onItems => {
        const storeNotes = (notes: Note[]): void =>
          onItems(notes.map(failIfAbandoned));
        const recentPage = await api.listNotes({ limit: RECENT_NOTE_COUNT });
        storeNotes(recentPage.items);
        await fetchAllPages(
          query => api.listNotes({ ...query, status: UNCONFIRMED_STATUSES }),
          storeNotes,
        );
        await dispatch(removeExtractedItems());
        return getUnlistedNoteIds(getState(), recentPage);
      }),
    );
}

export function fetchNote(noteId: string): AppThunk<Note> {
  return (dispatch, _getState, { api }) =>
    dispatch(
      fetchItem<Note>(noteActions, noteId, id =>
        api.getNote(id).then(failIfAbandoned),
      ),
    );
}
