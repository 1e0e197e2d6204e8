import { ApiError, hasErrorCode } from '../api/errors';
import type { KeyValueDatabase } from '../device/KeyValueStorage';
import type { Recorder } from '../device/Recorder';
import { runBestEffort } from '../utils/runBestEffort';
import { removeReservedItem } from './outbox/outboxWrites';
import type { AppThunk } from './types';
import { listKeySuffixes, throwStorageError } from './userDatabases';

/** Marks a file that no outbox item needs, until it has been deleted. */
const KEY_PREFIX = 'temporaryAudio:';

export type RecordedAudio = { recordingId: string; fileName: string };

/** The next launch or sign-out deletes `fileName`, which need not exist yet. */
export function markFileTemporary(fileName: string): AppThunk {
  return (_dispatch, _getState, { jobs, outboxDatabase }) =>
    jobs.runSerially('markFileTemporary', () =>
      outboxDatabase
        .setItem(KEY_PREFIX + fileName, 'true')
        .catch(throwStorageError),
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
    await runBestEffort('markFileTemporary', () =>
      dispatch(markFileTemporary(fileName)),
    );
    await deleteTemporaryFile(device.recorder, outboxDatabase, fileName);
  };
}

/** Deletes a recording that was never queued, with its reserved note. Never rejects. */
export function discardRecording(audio: RecordedAudio): AppThunk {
  return async dispatch => {
    await dispatch(deleteAudioFile(audio.fileName));
    await dispatch(removeReservedItem(audio.recordingId));
  };
}

/** A recorder that is killed leaves no file, or an m4a without its sample table. */
function throwUnreadableAudioError(): never {
  throw new ApiError(
    'invalid_input',
    'This recording was cut off and can’t be read. Record it again.',
  );
}

/** Uploads the audio and resolves with its transcript. */
export function transcribeRecording(
  { recordingId, fileName }: RecordedAudio,
  onProgress?: (fraction: number) => void,
): AppThunk<string> {
  return async (_dispatch, _getState, { api, device }) => {
    const file = await device.recorder
      .getFilePart(fileName)
      .catch(throwUnreadableAudioError);
    try {
      const recording = await api.uploadRecording(
        recordingId,
        file,
        onProgress,
      );
      return recording.transcript;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_input')) {
        throwUnreadableAudioError();
      }
      throw error;
    }
  };
}
