import type { TextSpan } from '@curbnote/common';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { memoizeByObject } from '../../database/memoizeByObject';
import { matchIds, USER_ID } from '../../database/placeholders';
import { factVersions, notes } from '../../database/schema';

export type HistoryVersion = {
  id: string;
  factId: string;
  value: string;
  sourceSpan: TextSpan | null;
  statedAt: Date;
  revertedAt: Date | null;
  /** Null when the agent entered or edited the value, or undid its note. */
  note: { id: string; text: string } | null;
};

const getHistoriesQuery = memoizeByObject((executor: QueryExecutor) => {
  // A plain join is planned as a scan of all the user's notes.
  const note = executor
    .select({ id: notes.id, text: notes.text })
    .from(notes)
    .where(
      and(
        eq(notes.userId, USER_ID),
        eq(notes.id, factVersions.sourceNoteId),
        eq(factVersions.changedBy, 'assistant'),
        isNull(factVersions.revertedAt),
      ),
    )
    .limit(1)
    .as('note');
  return executor
    .select({
      id: factVersions.id,
      factId: factVersions.factId,
      value: factVersions.value,
      sourceSpan: factVersions.sourceSpan,
      statedAt: factVersions.statedAt,
      revertedAt: factVersions.revertedAt,
      note: { id: note.id, text: note.text },
    })
    .from(factVersions)
    .leftJoinLateral(note, sql`true`)
    .where(
      and(
        eq(factVersions.userId, USER_ID),
        matchIds(factVersions.factId, sql.placeholder('factIds')),
        isNull(factVersions.deletedAt),
      ),
    )
    .orderBy(desc(factVersions.sequenceNumber))
    .prepare('list_fact_histories');
});

/** Lists the undeleted versions of `factIds`, newest first. */
export async function listFactHistories(
  executor: QueryExecutor,
  userId: string,
  factIds: string[],
): Promise<HistoryVersion[]> {
  return factIds.length === 0
    ? []
    : getHistoriesQuery(executor).execute({ userId, factIds });
}
