import { noteTextSchema } from '@curbnote/common';
import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../api/errors';
import type { DeviceServices } from '../../device/DeviceServices';
import { deleteAudioFile, type RecordedAudio } from '../audioFiles';
import { drainOutbox } from '../outbox/drainOutbox';
import { enqueueItems } from '../outbox/enqueueItems';
import {
  isCapture,
  type QueuedCapture,
  type QueuedRecording,
} from '../outbox/outboxItem';
import {
  selectNextSequence,
  selectOutboxItem,
} from '../outbox/outboxSelectors';
import { reserveOutboxItem, updateOutboxItems } from '../outbox/outboxWrites';
import type { AppThunk, RootState } from '../types';
import { isUnconfirmed, selectNote } from './noteSelectors';

// These thunks work offline. Each resolves once the outbox is on disk.

type CaptureFields = Pick<
  QueuedCapture,
  'capturedAt' | 'timezone' | 'clientId' | 'failure'
>;

type VoiceNoteInput = RecordedAudio & { clientId?: string };

function createCaptureFields(
  device: DeviceServices,
  clientId: string | undefined,
): CaptureFields {
  return {
    capturedAt: new Date().toISOString(),
    timezone: device.systemSettings.getTimeZone(),
    clientId: clientId ?? null,
    failure: null,
  };
}

function createRecordingItem(
  state: RootState,
  device: DeviceServices,
  { recordingId, fileName, clientId }: VoiceNoteInput,
): QueuedRecording {
  return {
    ...createCaptureFields(device, clientId),
    kind: 'recording',
    id: recordingId,
    sequence: selectNextSequence(state),
    recordingId,
    fileName,
  };
}

function parseNoteText(text: string): string {
  const result = noteTextSchema.safeParse(text);
  if (!result.success) {
    throw new ApiError('invalid_input', result.error.issues[0].message);
  }
  return result.data;
}

/** Returns a pending item for a note that the outbox or only the server holds. */
function createResendItem(
  state: RootState,
  noteId: string,
  sequence: number,
): QueuedCapture {
  const item = selectOutboxItem(state, noteId);
  if (isCapture(item)) {
    // `not_found` means that the note's client was deleted or merged meanwhile.
    const clientId = item.failure?.code === 'not_found' ? null : item.clientId;
    return { ...item, sequence, clientId, failure: null };
  }
  const note = selectNote(state, noteId);
  if (note === undefined) {
    throw new ApiError('not_found', 'This note no longer exists.');
  }
  const { id, text, inputMode, capturedAt, timezone, recordingId, clientId } =
    note;
  return {
    kind: 'note',
    id,
    sequence,
    text,
    inputMode,
    capturedAt,
    timezone,
    recordingId,
    clientId,
    failure: null,
  };
}

/** Resolves with the note's id. */
export function captureTypedNote(input: {
  text: string;
  clientId?: string;
}): AppThunk<string> {
  return async (dispatch, _getState, { device }) => {
    const text = parseNoteText(input.text);
    const id = createUuid();
    await dispatch(
      enqueueItems(sequence => [
        {
          ...createCaptureFields(device, input.clientId),
          kind: 'note',
          id,
          sequence,
          text,
          inputMode: 'typed',
          recordingId: null,
        },
      ]),
    );
    return id;
  };
}

/**
 * Call when a recording starts. If the app dies before `captureVoiceNote` or
 * `discardRecording`, the next launch sends the audio that reached the file.
 */
export function reserveVoiceNote(input: VoiceNoteInput): AppThunk {
  return (dispatch, getState, { device }) =>
    dispatch(reserveOutboxItem(createRecordingItem(getState(), device, input)));
}

/**
 * Sends the note that `reserveVoiceNote` stored. Resolves with its id, which is
 * that of the first note for a long transcript.
 */
export function captureVoiceNote(input: VoiceNoteInput): AppThunk<string> {
  return async (dispatch, _getState, { device }) => {
    await dispatch(
      updateOutboxItems(state => [createRecordingItem(state, device, input)]),
    );
    dispatch(drainOutbox());
    return input.recordingId;
  };
}

/** Does nothing unless the note is failed, so a second tap is harmless. */
export function retryNote(noteId: string): AppThunk {
  return enqueueItems((sequence, state) =>
    selectNote(state, noteId)?.status === 'failed'
      ? [createResendItem(state, noteId, sequence)]
      : [],
  );
}

/**
 * Replaces an unconfirmed note, keeping its capture time, and resolves with the
 * replacement's id. The id is new because the server ignores new text for an id
 * that it has stored.
 */
export function editNote(noteId: string, editedText: string): AppThunk<string> {
  return async dispatch => {
    const text = parseNoteText(editedText);
    const id = createUuid();
    await dispatch(
      enqueueItems((sequence, state) => {
        const item = createResendItem(state, noteId, sequence);
        const note = selectNote(state, noteId);
        if (item.kind === 'recording' || !note || !isUnconfirmed(note)) {
          throw new ApiError('wrong_status', 'This note can’t be edited now.');
        }
        return [
          { ...item, id, text },
          { kind: 'discard', id: noteId, sequence: sequence + 1 },
        ];
      }),
    );
    return id;
  };
}

/** The server is told about a queued note too: an earlier send may have reached it. */
export function discardNote(noteId: string): AppThunk {
  return async (dispatch, getState) => {
    const item = selectOutboxItem(getState(), noteId);
    await dispatch(
      enqueueItems(sequence => [{ kind: 'discard', id: noteId, sequence }]),
    );
    if (item?.kind === 'recording') {
      await dispatch(deleteAudioFile(item.fileName));
    }
  };
}
