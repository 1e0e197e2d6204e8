import { and, eq, getTableName, lte, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import {
  facts,
  factVersions,
  filings,
  notes,
  tasks,
} from '../../database/schema';
import { matchTerms, rankByTerms } from './conditions';
import type { NoteRecord } from './Evidence';
import { type DeletedFact, removeDeletedFacts } from './removeDeletedFacts';

/**
 * Returns up to `limitPerClient` of each client's filed excerpts that meet
 * `condition`, by relevance and then newest first.
 */
export async function listNoteRecords(
  executor: QueryExecutor,
  userId: string,
  terms: string[],
  condition: SQL | undefined,
  limitPerClient: number,
): Promise<{ records: NoteRecord[]; totalCount: number }> {
  // A plain join is planned as a scan of all the user's notes. The subquery has
  // the table's name, so that `condition` can refer to `notes`.
  const note = executor
    .select({ text: notes.text, capturedAt: notes.capturedAt })
    .from(notes)
    .where(
      and(
        eq(notes.userId, userId),
        eq(notes.id, filings.noteId),
        eq(notes.status, 'filed'),
      ),
    )
    .limit(1)
    .as(getTableName(notes));
  const ranked = executor
    .select({
      noteId: filings.noteId,
      clientId: filings.clientId,
      excerpt: filings.excerpt,
      noteText: note.text,
      capturedAt: note.capturedAt,
      isMatch: matchTerms(filings.searchVector, terms).as('is_match'),
      totalCount: sql<number>`(count(*) OVER ())::int`.as('total_count'),
      rowNumber: sql`row_number() OVER (
        PARTITION BY ${filings.clientId}
        ORDER BY ${rankByTerms(filings.searchVector, terms)} DESC,
          ${notes.capturedAt} DESC, ${filings.excerpt}
      )`.as('row_number'),
    })
    .from(filings)
    .crossJoinLateral(note)
    .where(and(eq(filings.userId, userId), condition))
    .as('ranked');
  const taskQuery = sql`
    SELECT 1 FROM ${tasks}
    WHERE ${tasks.userId} = ${userId}
      AND ${tasks.sourceNoteId} = ${ranked.noteId}
      AND ${tasks.clientId} IS NOT DISTINCT FROM ${ranked.clientId}
    LIMIT 1`;
  const deletedFactsQuery = sql`
    SELECT json_agg(json_build_object(
      'label', ${facts.label},
      'value', ${factVersions.value},
      'sourceSpan', ${factVersions.sourceSpan},
      'noteText', ${ranked.noteText}
    ))
    FROM ${factVersions}
    JOIN ${facts}
      ON ${facts.userId} = ${userId} AND ${facts.id} = ${factVersions.factId}
    WHERE ${factVersions.userId} = ${userId}
      AND ${factVersions.sourceNoteId} = ${ranked.noteId}
      AND ${factVersions.deletedAt} IS NOT NULL
      AND ${facts.clientId} = ${ranked.clientId}`;
  const rows = await executor
    .select({
      noteId: ranked.noteId,
      clientId: ranked.clientId,
      excerpt: ranked.excerpt,
      capturedAt: ranked.capturedAt,
      isMatch: ranked.isMatch,
      totalCount: ranked.totalCount,
      hasTasks: sql<boolean>`(${taskQuery}) IS NOT NULL`,
      deletedFacts: sql<DeletedFact[] | null>`(${deletedFactsQuery})`,
    })
    .from(ranked)
    .where(lte(ranked.rowNumber, limitPerClient))
    .orderBy(ranked.rowNumber);

  const records = rows.map((row): NoteRecord => ({
    kind: 'note',
    clientId: row.clientId,
    isMatch: row.isMatch,
    source: { type: 'note', id: row.noteId, sourceSpan: null },
    statedAt: row.capturedAt,
    text: removeDeletedFacts(row.excerpt, row.deletedFacts ?? []),
    hasTasks: row.hasTasks,
  }));
  return { records, totalCount: rows[0]?.totalCount ?? 0 };
}
