import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../database/connection';
import { recordings } from '../database/schema';
import { createNotFoundError } from '../http/ApiError';

export type RecordingRow = typeof recordings.$inferSelect;

function matchRecording(userId: string, recordingId: string): SQL | undefined {
  return and(eq(recordings.userId, userId), eq(recordings.id, recordingId));
}

/** Throws `not_found` for a missing recording, and for another user's. */
export async function getRecording(
  executor: QueryExecutor,
  userId: string,
  recordingId: string,
): Promise<RecordingRow> {
  const [row] = await executor
    .select()
    .from(recordings)
    .where(matchRecording(userId, recordingId));
  if (!row) {
    throw createNotFoundError('recording');
  }
  return row;
}

/** Does nothing where the user already has a recording with that id. */
export async function insertRecording(
  transaction: Transaction,
  values: typeof recordings.$inferInsert,
): Promise<void> {
  await transaction.insert(recordings).values(values).onConflictDoNothing();
}

/** Returns the stored transcript: the first one, where two instances race. */
export async function saveTranscript(
  transaction: Transaction,
  { userId, id }: RecordingRow,
  transcript: string,
): Promise<string> {
  const [row] = await transaction
    .update(recordings)
    .set({ transcript: sql`coalesce(${recordings.transcript}, ${transcript})` })
    .where(matchRecording(userId, id))
    .returning({ transcript: recordings.transcript });
  if (!row?.transcript) {
    throw createNotFoundError('recording');
  }
  return row.transcript;
}
