import type { FactDetail, FactVersion } from '@curbnote/common';
import { and, desc, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection';
import { facts, factVersions, filings, notes } from '../database/schema';
import { createNotFoundError } from '../http/ApiError';

export type FactRow = typeof facts.$inferSelect;

type VersionWithSource = {
  version: typeof factVersions.$inferSelect;
  noteText: string | null;
  filingExcerpt: string | null;
};

/**
 * Without a span, the source is the client's own part of the note: the whole
 * text may be about other clients too.
 */
function getSourceExcerpt({
  version: { sourceSpan },
  noteText,
  filingExcerpt,
}: VersionWithSource): string | null {
  if (noteText === null || sourceSpan === null) {
    return filingExcerpt;
  }
  return noteText.slice(sourceSpan.start, sourceSpan.end);
}

function serializeVersion(row: VersionWithSource): FactVersion {
  const { version } = row;
  return {
    id: version.id,
    value: version.value,
    amountCents: version.amountCents,
    currency: version.currency,
    amountPeriod: version.amountPeriod,
    changedBy: version.changedBy,
    sourceNoteId: version.sourceNoteId,
    sourceExcerpt: getSourceExcerpt(row),
    sourceSpan: version.sourceSpan,
    statedAt: version.statedAt.toISOString(),
    revertedAt: version.revertedAt?.toISOString() ?? null,
    createdAt: version.createdAt.toISOString(),
  };
}

async function listVersions(
  executor: QueryExecutor,
  { userId, id, clientId }: FactRow,
): Promise<FactVersion[]> {
  const rows = await executor
    .selectDistinctOn([factVersions.sequenceNumber], {
      version: factVersions,
      noteText: notes.text,
      filingExcerpt: filings.excerpt,
    })
    .from(factVersions)
    .leftJoin(
      notes,
      and(eq(notes.userId, userId), eq(notes.id, factVersions.sourceNoteId)),
    )
    .leftJoin(
      filings,
      and(
        eq(filings.userId, userId),
        eq(filings.noteId, factVersions.sourceNoteId),
        eq(filings.clientId, clientId),
      ),
    )
    .where(and(eq(factVersions.userId, userId), eq(factVersions.factId, id)))
    .orderBy(desc(factVersions.sequenceNumber));
  return rows.map(serializeVersion);
}

/** Throws `not_found` unless the user's fact `factId` has a current value. */
export async function getFactDetail(
  executor: QueryExecutor,
  userId: string,
  factId: string,
): Promise<FactDetail> {
  const [fact] = await executor
    .select()
    .from(facts)
    .where(and(eq(facts.userId, userId), eq(facts.id, factId)));
  const versions = fact ? await listVersions(executor, fact) : [];
  const current = versions.find(({ id }) => id === fact.currentVersionId);
  if (!current) {
    throw createNotFoundError('detail');
  }
  return {
    id: fact.id,
    clientId: fact.clientId,
    key: fact.key,
    label: fact.label,
    currentVersionId: current.id,
    value: current.value,
    amountCents: current.amountCents,
    currency: current.currency,
    amountPeriod: current.amountPeriod,
    updatedAt: current.statedAt,
    versions,
  };
}
