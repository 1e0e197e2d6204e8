import { and, isNull, lt } from 'drizzle-orm';
import { runUserTransaction } from '../database/runUserTransaction';
import { recordings } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { deleteUnreferencedRecordings } from './deleteUnreferencedRecordings';

const STAGED_UPLOAD_RETENTION_MS = 10 * 60 * 1000;
const UNTRANSCRIBED_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Discards the uploads that a crash interrupted, and deletes recordings whose
 * transcription was never retried; a later Retry uploads the audio again. A
 * transcribed recording stays, because a note in an outbox may refer to it.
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
        isNull(recordings.transcript),
        lt(recordings.createdAt, new Date(nowMs - UNTRANSCRIBED_RETENTION_MS)),
      ),
    );
  for (const { userId, id } of abandonedRows) {
    await runUserTransaction(database, userId, transaction =>
      deleteUnreferencedRecordings(transaction, userId, [id]),
    );
  }
}
