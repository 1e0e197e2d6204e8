import type { Note } from '@curbnote/common';

function isCapturedAfter(note: Note, other: Note): boolean {
  return note.capturedAt === other.capturedAt
    ? note.id > other.id
    : note.capturedAt > other.capturedAt;
}

/**
 * Returns the note that follows `currentNote`, wrapping around to the oldest.
 * `otherNotes` is sorted oldest first.
 */
export function findNextNote(
  otherNotes: Note[],
  currentNote: Note,
): Note | undefined {
  return (
    otherNotes.find(note => isCapturedAfter(note, currentNote)) ??
    otherNotes.at(0)
  );
}
