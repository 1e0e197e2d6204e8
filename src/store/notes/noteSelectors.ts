import type { Note, NoteStatus } from '@curbnote/common';
import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '../../utils/compareStrings';
import type { LoadState } from '../collection';
import type { RootState } from '../types';
import { getNoteView, type NoteView } from './noteView';

export const RECENT_NOTE_COUNT = 5;
export const UNCONFIRMED_STATUSES: NoteStatus[] = [
  'pending',
  'proposed',
  'failed',
];

export function isUnconfirmed(note: Note): boolean {
  return UNCONFIRMED_STATUSES.includes(note.status);
}

function compareNewestFirst(first: Note, second: Note): number {
  return (
    compareStrings(second.capturedAt, first.capturedAt) ||
    compareStrings(second.id, first.id)
  );
}

function selectServerNotesById(state: RootState): Record<string, Note> {
  return state.notes.entities;
}

export function selectNote(
  state: RootState,
  noteId: string,
): NoteView | undefined {
  return getNoteView(
    state.notes.entities[noteId],
    state.outbox.entities[noteId],
  );
}

const selectNotes = createSelector(
  [selectServerNotesById, (state: RootState) => state.outbox.entities],
  (notesById, itemsById): NoteView[] =>
    Object.keys({ ...notesById, ...itemsById })
      .flatMap(id => getNoteView(notesById[id], itemsById[id]) ?? [])
      .sort(compareNewestFirst),
);

/** Newest first. */
export const selectRecentNotes = createSelector(
  [selectNotes],
  (notes): NoteView[] => notes.slice(0, RECENT_NOTE_COUNT),
);

/** Oldest first. */
export const selectUnconfirmedNotes = createSelector(
  [selectNotes],
  (notes): NoteView[] => notes.filter(isUnconfirmed).reverse(),
);

/** Proposed and failed notes, oldest first, so that later statements are filed last. */
export const selectNotesNeedingReview = createSelector(
  [selectUnconfirmedNotes],
  (notes): NoteView[] => notes.filter(note => note.status !== 'pending'),
);

export function selectReviewCount(state: RootState): number {
  return selectNotesNeedingReview(state).length;
}

/** The server's notes without the older ones that a screen happened to open. */
export const selectCacheableNotes = createSelector(
  [selectServerNotesById],
  (notesById): Note[] =>
    Object.values(notesById)
      .sort(compareNewestFirst)
      .filter(
        (note, index) => index < RECENT_NOTE_COUNT || isUnconfirmed(note),
      ),
);

export function selectNotesLoadState(state: RootState): LoadState {
  return state.notes.loadState;
}
