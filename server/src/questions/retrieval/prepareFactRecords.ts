import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { CLIENT_IDS, matchIds, USER_ID } from '../../database/placeholders';
import { facts, factVersions } from '../../database/schema';
import { matchQuery, type RecordQueryValues, SEARCH_QUERY } from './conditions';
import type { FactRecord } from './Evidence';

/** Applies to each fact. */
const VERSION_MAX_COUNT = 100;

/**
 * The result lists the fact versions of `clientIds` that are neither deleted nor
 * reverted: those that hold a term first, then by key, newest first.
 */
export function prepareFactRecords(
  executor: QueryExecutor,
  statementName: string,
  versionCondition?: SQL,
): (values: RecordQueryValues) => Promise<FactRecord[]> {
  // A plain join is planned as a scan of all the user's fact versions.
  const versions = executor
    .select()
    .from(factVersions)
    .where(
      and(
        eq(factVersions.userId, USER_ID),
        eq(factVersions.factId, facts.id),
        isNull(factVersions.deletedAt),
        isNull(factVersions.revertedAt),
        versionCondition,
      ),
    )
    .orderBy(desc(factVersions.sequenceNumber))
    .limit(VERSION_MAX_COUNT)
    .as('versions');
  const isMatch = matchQuery(versions.searchVector, SEARCH_QUERY).as(
    'is_match',
  );
  const query = executor
    .select({
      sourceSpan: versions.sourceSpan,
      changedBy: versions.changedBy,
      fields: {
        factId: facts.id,
        versionId: versions.id,
        clientId: facts.clientId,
        key: facts.key,
        label: facts.label,
        value: versions.value,
        sourceNoteId: versions.sourceNoteId,
        statedAt: versions.statedAt,
        isCurrent: sql<boolean>`${versions.id} = ${facts.currentVersionId}`,
        isMatch,
      },
    })
    .from(facts)
    .crossJoinLateral(versions)
    .where(and(eq(facts.userId, USER_ID), matchIds(facts.clientId, CLIENT_IDS)))
    .orderBy(desc(isMatch), facts.key, desc(versions.sequenceNumber))
    .prepare(statementName);

  return async values => {
    const rows = await query.execute(values);
    return rows.map(({ sourceSpan, changedBy, fields }) => ({
      kind: 'fact',
      ...fields,
      // No note states a value that the agent entered or edited.
      source:
        changedBy === 'assistant' && fields.sourceNoteId !== null
          ? { type: 'note', id: fields.sourceNoteId, sourceSpan }
          : { type: 'fact', id: fields.factId, sourceSpan: null },
    }));
  };
}
