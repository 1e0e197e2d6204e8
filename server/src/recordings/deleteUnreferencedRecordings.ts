import { and, eq, inArray, notExists, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/connection';
import { notes, questions, recordings } from '../database/schema';
import { scheduleErasures } from './pendingErasures';

function matchUnreferencedByTable(table: typeof notes | typeof questions): SQL {
  return notExists(
    new QueryBuilder()
      .select({ id: table.id })
      .from(table)
      .where(
        and(
          eq(table.userId, recordings.userId),
          eq(table.recordingId, recordings.id),
        ),
      ),
  );
}

/** Matches the recordings that no note or question refers to. */
export function matchUnreferencedRecordings(): SQL | undefined {
  return and(
    matchUnreferencedByTable(notes),
    matchUnreferencedByTable(questions),
  );
}

/**
 * Deletes those of `recordingIds` that no note or question refers to, and
 * returns their storage paths for `erasePendingFiles` after the commit.
 */
export async function deleteUnreferencedRecordings(
  transaction: Transaction,
  userId: string,
  recordingIds: string[],
): Promise<string[]> {
  if (recordingIds.length === 0) {
    return [];
  }
  const deletedRows = await transaction
    .delete(recordings)
    .where(
      and(
        eq(recordings.userId, userId),
        inArray(recordings.id, recordingIds),
        matchUnreferencedRecordings(),
      ),
    )
    .returning({ storagePath: recordings.storagePath });
  const storagePaths = deletedRows.map(row => row.storagePath);
  await scheduleErasures(transaction, storagePaths);
  return storagePaths;
}
