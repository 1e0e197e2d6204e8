import path from 'node:path';
import { type Recording, replaceUnstorableCharacters } from '@curbnote/common';
import { runUserTransaction } from '../database/runUserTransaction';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { containsSpeech } from './containsSpeech';
import { deleteUnreferencedRecordings } from './deleteUnreferencedRecordings';
import type { AudioDetails } from './inspectAudio';
import { type ErasureLogger, erasePendingFiles } from './pendingErasures';
import {
  getRecording,
  insertRecording,
  type RecordingRow,
  saveTranscript,
} from './recordingQueries';

type StagedRecording = AudioDetails & {
  userId: string;
  id: string;
  uploadId: string;
};

/**
 * Commits the row first, because no deletion could find a file without one. The
 * file moves under the user's lock, so that it cannot appear after the row is
 * deleted. A repeated id keeps its first file.
 */
async function storeRecording(
  { database, recordingStore, clock }: ServerDependencies,
  { uploadId, extension, ...columns }: StagedRecording,
): Promise<RecordingRow> {
  const { userId, id } = columns;
  await runUserTransaction(database, userId, transaction =>
    insertRecording(transaction, {
      ...columns,
      storagePath: `${userId}/${uploadId}.${extension}`,
      createdAt: clock.getNow(),
    }),
  );
  return runUserTransaction(database, userId, async transaction => {
    const row = await getRecording(transaction, userId, id);
    if (!(await recordingStore.hasFile(row.storagePath))) {
      await recordingStore.commitUpload(uploadId, row.storagePath);
    }
    return row;
  });
}

async function requestTranscript(
  { recordingStore, transcriber }: ServerDependencies,
  { storagePath, mediaType }: RecordingRow,
): Promise<string> {
  const audio = new File(
    [await recordingStore.openFile(storagePath)],
    `recording${path.extname(storagePath)}`,
    { type: mediaType },
  );
  const transcript = await transcriber.transcribeAudio(audio);
  return replaceUnstorableCharacters(transcript).trim();
}

async function transcribeRecording(
  dependencies: ServerDependencies,
  row: RecordingRow,
  logger: ErasureLogger,
): Promise<string> {
  const { database } = dependencies;
  const transcript = await requestTranscript(dependencies, row);
  if (containsSpeech(transcript)) {
    return runUserTransaction(database, row.userId, transaction =>
      saveTranscript(transaction, row, transcript),
    );
  }
  const storagePaths = await runUserTransaction(
    database,
    row.userId,
    transaction =>
      deleteUnreferencedRecordings(transaction, row.userId, [row.id]),
  );
  await erasePendingFiles(dependencies, logger, storagePaths);
  throw new ApiError('no_speech', 'No speech heard. Try again, or type it.');
}

/**
 * Stores and transcribes a staged upload. A repeated id returns the stored
 * result. Where the transcriber fails, the audio stays for the next attempt.
 */
export async function createRecording(
  dependencies: ServerDependencies,
  stagedRecording: StagedRecording,
  logger: ErasureLogger,
): Promise<Recording> {
  const row = await storeRecording(dependencies, stagedRecording);
  const transcript =
    row.transcript ?? (await transcribeRecording(dependencies, row, logger));
  return { id: row.id, durationSec: row.durationSec, transcript };
}
