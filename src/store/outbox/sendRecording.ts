import { v4 as createUuid } from 'uuid';
import { ApiError } from '../../api/errors';
import { deleteAudioFile, transcribeRecording } from '../audioFiles';
import type { AppThunk } from '../types';
import type { QueuedNote, QueuedRecording } from './outboxItem';
import { outboxActions } from './outboxSlice';
import { isCurrentItem, storeOutboxItems } from './outboxWrites';
import { splitTranscript } from './splitTranscript';

function createTranscriptNotes(
  item: QueuedRecording,
  transcript: string,
): QueuedNote[] {
  const texts = splitTranscript(transcript);
  if (texts.length === 0) {
    throw new ApiError('no_speech', 'No speech heard.');
  }
  return texts.map((text, index) => ({
    kind: 'note',
    // The first note replaces `item`, so a screen can keep following its id.
    id: index === 0 ? item.id : createUuid(),
    // The fraction keeps all parts ahead of the next item.
    sequence: item.sequence + index / texts.length,
    // The server orders statements by capture time, so each part is 1 ms later.
    capturedAt: new Date(Date.parse(item.capturedAt) + index).toISOString(),
    timezone: item.timezone,
    clientId: item.clientId,
    recordingId: item.recordingId,
    inputMode: 'voice',
    text,
    failure: null,
  }));
}

/** Uploads the audio, and replaces `item` with the notes of its transcript. */
export function sendRecording(item: QueuedRecording): AppThunk {
  return async dispatch => {
    const reportProgress = (fraction: number): void => {
      dispatch(outboxActions.uploadChanged({ noteId: item.id, fraction }));
    };
    try {
      reportProgress(0);
      const transcript = await dispatch(
        transcribeRecording(item, reportProgress),
      );
      const notes = createTranscriptNotes(item, transcript);
      await dispatch(
        storeOutboxItems(state => (isCurrentItem(state, item) ? notes : [])),
      );
    } finally {
      dispatch(outboxActions.uploadChanged(null));
    }
    await dispatch(deleteAudioFile(item.fileName));
  };
}
