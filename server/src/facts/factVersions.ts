import {
  type ChangeAuthor,
  type FactKey,
  type FactValue,
  FIXED_FACT_LABELS,
  getFactIdentity,
  type TextSpan,
} from '@curbnote/common';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection';
import { facts, factVersions } from '../database/schema';
import { buildSearchVector } from '../database/searchVector';

type NewFactVersion = FactValue & {
  clientId: string;
  key: FactKey;
  label: string;
  changedBy: ChangeAuthor;
  sourceNoteId: string | null;
  sourceSpan: TextSpan | null;
  /** The source note's capture time, or the time of a manual edit. */
  statedAt: Date;
};

/**
 * Makes `version` the current value of the client's fact with the same
 * identity. A missing fact is created; a deleted one continues its history.
 */
export async function addFactVersion(
  executor: QueryExecutor,
  userId: string,
  version: NewFactVersion,
  now: Date,
): Promise<{ factId: string; versionId: string }> {
  const { clientId, key } = version;
  const label = FIXED_FACT_LABELS[key] ?? version.label;
  const [fact] = await executor
    .insert(facts)
    .values({
      userId,
      clientId,
      key,
      label,
      identity: getFactIdentity(version),
    })
    .onConflictDoUpdate({
      target: [facts.userId, facts.clientId, facts.identity],
      set: { deletedAt: null },
    })
    .returning({ id: facts.id, currentVersionId: facts.currentVersionId });
  const [{ versionId }] = await executor
    .insert(factVersions)
    .values({
      userId,
      factId: fact.id,
      value: version.value,
      amountCents: version.amountCents,
      currency: version.currency,
      amountPeriod: version.amountPeriod,
      searchVector: buildSearchVector(`${label} ${version.value}`),
      changedBy: version.changedBy,
      sourceNoteId: version.sourceNoteId,
      sourceSpan: version.sourceSpan,
      statedAt: version.statedAt,
      createdAt: now,
    })
    .returning({ versionId: factVersions.id });
  // A fact that has a current value keeps its key and its label's spelling.
  const naming = fact.currentVersionId === null ? { key, label } : {};
  await executor
    .update(facts)
    .set({ ...naming, currentVersionId: versionId })
    .where(and(eq(facts.userId, userId), eq(facts.id, fact.id)));
  return { factId: fact.id, versionId };
}

/** Derives `currentVersionId` and `deletedAt` of each fact from its versions. */
export async function refreshFacts(
  executor: QueryExecutor,
  userId: string,
  factIds: string[],
): Promise<void> {
  const isVersionOfFact = and(
    eq(factVersions.userId, userId),
    eq(factVersions.factId, facts.id),
  );
  const currentVersionId = sql`(
    SELECT ${factVersions.id} FROM ${factVersions}
    WHERE ${isVersionOfFact}
      AND ${factVersions.revertedAt} IS NULL
      AND ${factVersions.deletedAt} IS NULL
    ORDER BY ${factVersions.sequenceNumber} DESC
    LIMIT 1
  )`;
  const deletedAt = sql`CASE WHEN ${currentVersionId} IS NULL THEN (
    SELECT max(${factVersions.deletedAt}) FROM ${factVersions}
    WHERE ${isVersionOfFact}
  ) END`;
  await executor
    .update(facts)
    .set({ currentVersionId, deletedAt })
    .where(and(eq(facts.userId, userId), inArray(facts.id, factIds)));
}

/**
 * Marks the versions of `noteId` as reverted. Each of their facts returns to
 * its latest remaining value, or has no current value when none remains.
 */
export async function revertFactVersions(
  executor: QueryExecutor,
  userId: string,
  noteId: string,
  now: Date,
): Promise<void> {
  const revertedVersions = await executor
    .update(factVersions)
    .set({ revertedAt: now })
    .where(
      and(
        eq(factVersions.userId, userId),
        eq(factVersions.sourceNoteId, noteId),
        isNull(factVersions.revertedAt),
      ),
    )
    .returning({ factId: factVersions.factId });
  await refreshFacts(
    executor,
    userId,
    revertedVersions.map(version => version.factId),
  );
}

/** After this call, no existing version of the fact can become current again. */
export async function markFactDeleted(
  executor: QueryExecutor,
  userId: string,
  factId: string,
  now: Date,
): Promise<void> {
  await executor
    .update(factVersions)
    .set({ deletedAt: now })
    .where(
      and(
        eq(factVersions.userId, userId),
        eq(factVersions.factId, factId),
        isNull(factVersions.deletedAt),
      ),
    );
  await refreshFacts(executor, userId, [factId]);
}
