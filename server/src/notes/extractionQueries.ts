import type { CreateNoteBody } from '@curbnote/common';
import { and, eq, lte, or, sql } from 'drizzle-orm';
import { resolveClientIds } from '../clients/resolveClientIds';
import type { Transaction } from '../database/connection';
import { memoizeByObject } from '../database/memoizeByObject';
import { createPlaceholders, USER_ID } from '../database/placeholders';
import { notes, proposals } from '../database/schema';
import { getRecording } from '../recordings/recordingQueries';
import type { NoteRow, ProposalRow } from './noteQueries';

/** After this time, another request may claim a `pending` note. */
const EXTRACTION_LEASE_MS = 30_000;

/** A retry replaces these fields, so that the text last sent is the one read. */
const CLAIM_FIELDS = createPlaceholders(
  'text',
  'inputMode',
  'capturedAt',
  'timezone',
  'recordingId',
  'clientId',
  'status',
  'extractionStartedAt',
);

const getClaimQuery = memoizeByObject((transaction: Transaction) =>
  transaction
    .insert(notes)
    .values({
      ...CLAIM_FIELDS,
      ...createPlaceholders('userId', 'id', 'createdAt'),
    })
    .onConflictDoUpdate({
      target: [notes.userId, notes.id],
      set: CLAIM_FIELDS,
      setWhere: or(
        eq(notes.status, 'failed'),
        and(
          eq(notes.status, 'pending'),
          lte(notes.extractionStartedAt, sql.placeholder('leaseCutoff')),
        ),
      ),
    })
    .returning()
    .prepare('claim_extraction'),
);

/**
 * Stores the note as `pending` and returns it. Returns undefined when it needs
 * no extraction, or when another request holds the lease.
 */
export async function claimExtraction(
  transaction: Transaction,
  userId: string,
  body: CreateNoteBody,
  now: Date,
): Promise<NoteRow | undefined> {
  if (body.recordingId) {
    await getRecording(transaction, userId, body.recordingId);
  }
  const [clientId] = body.clientId
    ? await resolveClientIds(transaction, userId, [body.clientId])
    : [null];
  const [note] = await getClaimQuery(transaction).execute({
    ...body,
    userId,
    clientId,
    recordingId: body.recordingId ?? null,
    capturedAt: new Date(body.capturedAt),
    status: 'pending',
    extractionStartedAt: now,
    createdAt: now,
    leaseCutoff: new Date(now.getTime() - EXTRACTION_LEASE_MS),
  } satisfies NoteRow & { leaseCutoff: Date });
  return note;
}

const getFinishQuery = memoizeByObject((transaction: Transaction) =>
  transaction
    .update(notes)
    .set(createPlaceholders('status'))
    .where(
      and(
        eq(notes.userId, USER_ID),
        eq(notes.id, sql.placeholder('id')),
        eq(notes.status, 'pending'),
        eq(notes.extractionStartedAt, sql.placeholder('extractionStartedAt')),
      ),
    )
    .prepare('finish_extraction'),
);

/** Returns false when `note` was discarded, deleted or claimed again meanwhile. */
export async function finishExtraction(
  transaction: Transaction,
  note: NoteRow,
  status: 'proposed' | 'failed',
): Promise<boolean> {
  const { rowCount } = await getFinishQuery(transaction).execute({
    ...note,
    status,
  });
  return rowCount === 1;
}

/** Returns false, and stores nothing, when the result came too late. */
export async function storeProposals(
  transaction: Transaction,
  note: NoteRow,
  rows: ProposalRow[],
): Promise<boolean> {
  const isCurrent = await finishExtraction(transaction, note, 'proposed');
  if (isCurrent && rows.length > 0) {
    await transaction.insert(proposals).values(rows);
  }
  return isCurrent;
}
