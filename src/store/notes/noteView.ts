import type { Note } from '@curbnote/common';
import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  isCapture,
  type OutboxItem,
  type QueuedCapture,
} from '../outbox/outboxItem';

const SERVER_FAILURE_MESSAGE =
  'The assistant couldn’t finish reading this note.';

/** A note as screens show it, whether the outbox or the server holds it. */
export type NoteView = Note & {
  /** True until the server has acknowledged the note. */
  isQueued: boolean;
  /** True for a voice note that is not transcribed yet. Its `text` is empty. */
  isAwaitingTranscript: boolean;
  /** True for a failed voice note whose audio file is missing or damaged. */
  isAudioUnreadable: boolean;
  /** Set when the status is `failed`. */
  failureMessage: string | null;
};

const createQueuedView = weakMapMemoize((item: QueuedCapture): NoteView => ({
  id: item.id,
  clientId: item.clientId,
  text: item.kind === 'note' ? item.text : '',
  inputMode: item.kind === 'note' ? item.inputMode : 'voice',
  recordingId: item.kind === 'note' ? item.recordingId : null,
  status: item.failure === null ? 'pending' : 'failed',
  capturedAt: item.capturedAt,
  timezone: item.timezone,
  createdAt: item.capturedAt,
  proposals: [],
  possiblyMissed: [],
  filings: [],
  isQueued: true,
  isAwaitingTranscript: item.kind === 'recording',
  isAudioUnreadable:
    item.kind === 'recording' && item.failure?.code === 'invalid_input',
  failureMessage: item.failure?.message ?? null,
}));

const createServerView = weakMapMemoize((note: Note): NoteView => ({
  ...note,
  isQueued: false,
  isAwaitingTranscript: false,
  isAudioUnreadable: false,
  failureMessage: note.status === 'failed' ? SERVER_FAILURE_MESSAGE : null,
}));

const createDiscardedView = weakMapMemoize((note: Note): NoteView =>
  createServerView({
    ...note,
    status: 'discarded',
    proposals: [],
    possiblyMissed: [],
  }),
);

/** Overlays the outbox's `item` on the server's `note`. Equal arguments give the same object. */
export function getNoteView(
  note: Note | undefined,
  item: OutboxItem | undefined,
): NoteView | undefined {
  if (isCapture(item)) {
    return createQueuedView(item);
  }
  if (note === undefined) {
    return undefined;
  }
  return item?.kind === 'discard'
    ? createDiscardedView(note)
    : createServerView(note);
}
