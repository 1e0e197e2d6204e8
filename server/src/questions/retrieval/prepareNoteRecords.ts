import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { USER_ID } from '../../database/placeholders';
import {
  facts,
  factVersions,
  filings,
  notes,
  tasks,
} from '../../database/schema';
import {
  matchQuery,
  rankByQuery,
  type RecordQueryValues,
  SEARCH_QUERY,
} from './conditions';
import type { NoteRecord, RecordList } from './Evidence';
import { type DeletedFact, removeDeletedFacts } from './removeDeletedFacts';

type NoteQueryValues = RecordQueryValues & { limitPerClient: number };

/**
 * The result lists up to `limitPerClient` of each client's filed excerpts that
 * meet `condition`, by relevance and then newest first.
 */
export function prepareNoteRecords(
  executor: QueryExecutor,
  statementName: string,
  condition: SQL | undefined,
): (values: NoteQueryValues) => Promise<RecordList<NoteRecord>> {
  const ranked = executor
    .select({
      noteId: filings.noteId,
      clientId: filings.clientId,
      excerpt: filings.excerpt,
      capturedAt: filings.capturedAt,
      isMatch: matchQuery(filings.searchVector, SEARCH_QUERY).as('is_match'),
      totalCount: sql<number>`(count(*) OVER ())::int`.as('total_count'),
      rowNumber: sql`row_number() OVER (
        PARTITION BY ${filings.clientId}
        ORDER BY ${rankByQuery(filings.searchVector, SEARCH_QUERY)} DESC,
          ${filings.capturedAt} DESC, ${filings.excerpt}
      )`.as('row_number'),
    })
    .from(filings)
    .where(and(eq(filings.userId, USER_ID), condition))
    .as('ranked');
  const taskQuery = sql`
    SELECT 1 FROM ${tasks}
    WHERE ${tasks.userId} = ${USER_ID}
      AND ${tasks.sourceNoteId} = ${ranked.noteId}
      AND ${tasks.clientId} IS NOT DISTINCT FROM ${ranked.clientId}
    LIMIT 1`;
  const deletedFactsQuery = sql`
    SELECT json_agg(json_build_object(
      'label', ${facts.label},
      'value', ${factVersions.value},
      'sourceSpan', ${factVersions.sourceSpan},
      'noteText', ${notes.text}
    ))
    FROM ${factVersions}
    JOIN ${facts}
      ON ${facts.userId} = ${USER_ID} AND ${facts.id} = ${factVersions.factId}
    JOIN ${notes}
      ON ${notes.userId} = ${USER_ID} AND ${notes.id} = ${factVersions.sourceNoteId}
    WHERE ${factVersions.userId} = ${USER_ID}
      AND ${factVersions.sourceNoteId} = ${ranked.noteId}
      AND ${factVersions.deletedAt} IS NOT NULL
      AND ${facts.clientId} = ${ranked.clientId}`;
  const query = executor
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
    .where(lte(ranked.rowNumber, sql.placeholder('limitPerClient')))
    .orderBy(ranked.rowNumber)
    .prepare(statementName);

  return async values => {
    const rows = await query.execute(values);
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
  };
}
