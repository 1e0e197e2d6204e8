import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { facts, factVersions } from '../../database/schema';
import { matchIds, matchTerms } from './conditions';
import type { FactRecord } from './Evidence';

/** Applies to each fact. */
const VERSION_MAX_COUNT = 100;

/**
 * Returns the fact versions of `clientIds` that are neither deleted nor
 * reverted: those that hold a term first, then by key, newest first.
 */
export async function listFactRecords(
  executor: QueryExecutor,
  userId: string,
  terms: string[],
  clientIds: string[],
  versionCondition?: SQL,
): Promise<FactRecord[]> {
  // A plain join is planned as a scan of all the user's fact versions.
  const versions = executor
    .select()
    .from(factVersions)
    .where(
      and(
        eq(factVersions.userId, userId),
        eq(factVersions.factId, facts.id),
        isNull(factVersions.deletedAt),
        isNull(factVersions.revertedAt),
        versionCondition,
      ),
    )
    .orderBy(desc(factVersions.sequenceNumber))
    .limit(VERSION_MAX_COUNT)
    .as('versions');
  const isMatch = matchTerms(versions.searchVector, terms).as('is_match');
  const rows = await executor
    .select({
      factId: facts.id,
      clientId: facts.clientId,
      key: facts.key,
      label: facts.label,
      value: versions.value,
      sourceNoteId: versions.sourceNoteId,
      sourceSpan: versions.sourceSpan,
      changedBy: versions.changedBy,
      statedAt: versions.statedAt,
      isCurrent: sql<boolean>`${versions.id} = ${facts.currentVersionId}`,
      isMatch,
    })
    .from(facts)
    .crossJoinLateral(versions)
    .where(and(eq(facts.userId, userId), matchIds(facts.clientId, clientIds)))
    .orderBy(desc(isMatch), facts.key, desc(versions.sequenceNumber));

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
