import type { KeyValueDatabase } from '../device/KeyValueStorage';
import type { Recorder } from '../device/Recorder';
import { runBestEffort } from '../utils/runBestEffort';
import type { AppThunk } from './types';
import { listKeySuffixes } from './userDatabases';

/** Marks a file that no outbox item needs, until it has been deleted. */
const KEY_PREFIX = 'temporaryAudio:';

export type RecordedAudio = { recordingId: string; fileName: string };

function markFileTemporary(fileName: string): AppThunk {
  return (_dispatch, _getState, { jobs, outboxDatabase }) =>
    runBestEffort('markFileTemporary', () =>
      jobs.runSerially('markFileTemporary', () =>
        outboxDatabase.setItem(KEY_PREFIX + fileName, 'true'),
      ),
    );
}

function deleteTemporaryFile(
  recorder: Recorder,
  database: KeyValueDatabase,
  fileName: string,
): Promise<void> {
  return runBestEffort('deleteTemporaryFile', async () => {
    await recorder.deleteFile(fileName);
    await database.removeItem(KEY_PREFIX + fileName);
  });
}

/** Deletes the files that a failed deletion or an abandoned question left. */
export async function deleteTemporaryFiles(
  recorder: Recorder,
  database: KeyValueDatabase,
): Promise<void> {
  for (const fileName of await listKeySuffixes(database, KEY_PREFIX)) {
    await deleteTemporaryFile(recorder, database, fileName);
  }
}

/** Never rejects: the next launch or sign-out repeats a failed deletion. */
export function deleteAudioFile(fileName: string): AppThunk {
  return async (dispatch, _getState, { device, outboxDatabase }) => {
    await dispatch(markFileTemporary(fileName));
    await deleteTemporaryFile(device.recorder, outboxDatabase, fileName);
  };
}

/** Uploads the audio and resolves with its transcript. */
export function transcribeRecording(
  { recordingId, fileName }: RecordedAudio,
  onProgress?: (fraction: number) => void,
): AppThunk<string> {
  return async (_dispatch, _getState, { api, device }) => {
    const file = await device.recorder.getFilePart(fileName);
    const recording = await api.uploadRecording(recordingId, file, onProgress);
    return recording.transcript;
  };
}

/** After a failure the file remains for a retry, until the next launch. */
export function transcribeQuestion(
  audio: RecordedAudio,
  onProgress?: (fraction: number) => void,
): AppThunk<string> {
  return async dispatch => {
    await dispatch(markFileTemporary(audio.fileName));
    const transcript = await dispatch(transcribeRecording(audio, onProgress));
    await dispatch(deleteAudioFile(audio.fileName));
    return transcript;
  };
}
