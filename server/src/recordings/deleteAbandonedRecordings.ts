import { and, lt } from 'drizzle-orm';
import { runUserTransaction } from '../database/runUserTransaction';
import { recordings } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import {
  deleteUnreferencedRecordings,
  matchUnreferencedRecordings,
} from './deleteUnreferencedRecordings';

const STAGED_UPLOAD_RETENTION_MS = 10 * 60 * 1000;
const UNREFERENCED_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Discards the uploads that a crash interrupted, and deletes the recordings
 * that never got a note or question. After that, a Retry uploads the audio
 * again, and a transcript still in an outbox is sent without its recording.
 */
export async function deleteAbandonedRecordings({
  database,
  recordingStore,
  clock,
}: Pick<
  ServerDependencies,
  'database' | 'recordingStore' | 'clock'
>): Promise<void> {
  const nowMs = clock.getNow().getTime();
  await recordingStore.discardStaleUploads(
    new Date(nowMs - STAGED_UPLOAD_RETENTION_MS),
  );
  const abandonedRows = await database
    .select({ userId: recordings.userId, id: recordings.id })
    .from(recordings)
    .where(
      and(
        matchUnreferencedRecordings(),
        lt(recordings.createdAt, new Date(nowMs - UNREFERENCED_RETENTION_MS)),
      ),
    );
  for (const { userId, id } of abandonedRows) {
    await runUserTransaction(database, userId, transaction =>
      deleteUnreferencedRecordings(transaction, userId, [id]),
    );
  }
}
