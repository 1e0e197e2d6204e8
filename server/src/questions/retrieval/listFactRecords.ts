import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { facts, factVersions } from '../../database/schema';
import { matchTerms } from './conditions';
import type { FactRecord } from './Evidence';

/**
 * Returns the fact versions that meet `condition` and are neither deleted nor
 * reverted: those that hold a term first, then newest first.
 */
export async function listFactRecords(
  executor: QueryExecutor,
  userId: string,
  terms: string[],
  condition: SQL | undefined,
): Promise<FactRecord[]> {
  const isMatch = matchTerms(factVersions.searchVector, terms).as('is_match');
  const rows = await executor
    .select({
      factId: facts.id,
      clientId: facts.clientId,
      key: facts.key,
      label: facts.label,
      value: factVersions.value,
      sourceNoteId: factVersions.sourceNoteId,
      sourceSpan: factVersions.sourceSpan,
      changedBy: factVersions.changedBy,
      statedAt: factVersions.statedAt,
      isCurrent: sql<boolean>`${factVersions.id} = ${facts.currentVersionId}`,
      isMatch,
    })
    .from(facts)
    .innerJoin(
      factVersions,
      and(eq(factVersions.userId, userId), eq(factVersions.factId, facts.id)),
    )
    .where(
      and(
        eq(facts.userId, userId),
        isNull(factVersions.deletedAt),
        isNull(factVersions.revertedAt),
        condition,
      ),
    )
    .orderBy(desc(isMatch), desc(factVersions.sequenceNumber));

  return rows.map(({ sourceSpan, changedBy, ...row }) => ({
    ...row,
    kind: 'fact',
    // No note states a value that the agent entered or edited.
    source:
      changedBy === 'assistant' && row.sourceNoteId !== null
        ? { type: 'note', id: row.sourceNoteId, sourceSpan }
        : { type: 'fact', id: row.factId, sourceSpan: null },
  }));
}
