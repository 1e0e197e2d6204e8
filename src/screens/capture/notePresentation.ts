import type { NoteStatus } from '@curbnote/common';
import type { NoteView } from '../../store';
import type { Tone } from '../../theme';

/** More than one line of a row holds, so a long note is not laid out whole. */
const TITLE_MAX_LENGTH = 200;

export const BADGES_BY_STATUS: Record<
  NoteStatus,
  { label: string; tone: Tone }
> = {
  pending: { label: 'Pending', tone: 'neutral' },
  proposed: { label: 'To review', tone: 'warning' },
  filed: { label: 'Filed', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  discarded: { label: 'Discarded', tone: 'neutral' },
};

export function getNoteTitle(note: NoteView): string {
  return note.isAwaitingTranscript
    ? 'Voice note'
    : note.text.slice(0, TITLE_MAX_LENGTH).replace(/\s+/g, ' ');
}

/** "Amy Chen", "Amy Chen +2", or null when the note names no client. */
export function formatClientNames(note: NoteView): string | null {
  const names = [
    ...note.filings.flatMap(filing => filing.client?.name ?? []),
    ...note.proposals.flatMap(proposal => proposal.clientMatch.name ?? []),
  ];
  if (names.length === 0) {
    return null;
  }
  return names.length === 1 ? names[0] : `${names[0]} +${names.length - 1}`;
}

/** `uploadFraction` is null unless the note's recording is being sent. */
export function describePendingNote(
  isOnline: boolean,
  uploadFraction: number | null,
): string | null {
  if (!isOnline) {
    return 'Waiting for signal';
  }
  if (uploadFraction === null) {
    return null;
  }
  return uploadFraction < 1
    ? `Uploading ${Math.round(uploadFraction * 100)}%`
    : 'Transcribing';
}
