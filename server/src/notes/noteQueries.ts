import {
  idSchema,
  instantInputSchema,
  type ListNotesQuery,
  type NoteStatus,
  type Page,
} from '@curbnote/common';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { belongsToClient } from '../clients/clientQueries';
import type { QueryExecutor } from '../database/connection';
import { filings, notes, proposals } from '../database/schema';
import { ApiError, createNotFoundError } from '../http/ApiError';
import { buildPage, decodeCursor } from '../http/pagination';

export type NoteRow = typeof notes.$inferSelect;
export type ProposalRow = typeof proposals.$inferSelect;

const WRONG_STATUS_MESSAGES: Record<NoteStatus, string> = {
  pending: 'This note is still being read.',
  proposed: 'This note is not filed.',
  filed: 'This note is already filed.',
  failed: 'This note could not be read. Retry it first.',
  discarded: 'This note was discarded.',
};

const sortKeySchema = z.tuple([instantInputSchema, idSchema]);

function matchNote(userId: string, noteId: string): SQL | undefined {
  return and(eq(notes.userId, userId), eq(notes.id, noteId));
}

/** Throws `not_found` unless `noteId` is a note of the user. */
export async function getNoteRow(
  executor: QueryExecutor,
  userId: string,
  noteId: string,
): Promise<NoteRow> {
  const [note] = await executor
    .select()
    .from(notes)
    .where(matchNote(userId, noteId));
  if (!note) {
    throw createNotFoundError('note');
  }
  return note;
}

function isBeforeCursor(cursor: string): SQL {
  const [capturedAt, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(${notes.capturedAt}, ${notes.id}) < (${new Date(capturedAt)}, ${id})`;
}

/** Returns one page of notes, newest capture first. */
export async function listNoteRows(
  executor: QueryExecutor,
  userId: string,
  { status, clientId, limit, cursor }: ListNotesQuery,
): Promise<Page<NoteRow>> {
  const conditions = [eq(notes.userId, userId)];
  if (status) {
    conditions.push(inArray(notes.status, [status].flat()));
  }
  if (clientId) {
    const filedNoteIds = executor
      .select({ noteId: filings.noteId })
      .from(filings)
      .where(belongsToClient(filings, userId, clientId));
    conditions.push(inArray(notes.id, filedNoteIds));
  }
  if (cursor) {
    conditions.push(isBeforeCursor(cursor));
  }
  const rows = await executor
    .select()
    .from(notes)
    .where(and(...conditions))
    .orderBy(desc(notes.capturedAt), desc(notes.id))
    .limit(limit + 1);
  return buildPage(rows, limit, note => [note.capturedAt, note.id]);
}

/** Throws `wrong_status` unless the stored status is one of `from`. */
export async function changeNoteStatus(
  executor: QueryExecutor,
  note: NoteRow,
  { from, to }: { from: NoteStatus[]; to: NoteStatus },
): Promise<NoteRow> {
  const [updatedNote] = await executor
    .update(notes)
    .set({ status: to })
    .where(and(matchNote(note.userId, note.id), inArray(notes.status, from)))
    .returning();
  if (!updatedNote) {
    throw new ApiError('wrong_status', WRONG_STATUS_MESSAGES[note.status]);
  }
  return updatedNote;
}

/** Returns the proposals of `noteIds`, each note's in the order of mention. */
export async function listProposalRows(
  executor: QueryExecutor,
  userId: string,
  noteIds: string[],
): Promise<ProposalRow[]> {
  if (noteIds.length === 0) {
    return [];
  }
  return executor
    .select()
    .from(proposals)
    .where(
      and(eq(proposals.userId, userId), inArray(proposals.noteId, noteIds)),
    )
    .orderBy(proposals.mentionIndex);
}

/** Returns the proposed note that `proposalId` belongs to. */
export async function getNoteRowOfProposal(
  executor: QueryExecutor,
  userId: string,
  proposalId: string,
): Promise<NoteRow> {
  const [row] = await executor
    .select({ note: notes })
    .from(proposals)
    .innerJoin(
      notes,
      and(eq(notes.userId, userId), eq(notes.id, proposals.noteId)),
    )
    .where(and(eq(proposals.userId, userId), eq(proposals.id, proposalId)));
  if (!row) {
    throw createNotFoundError('note');
  }
  if (row.note.status !== 'proposed') {
    throw new ApiError('wrong_status', WRONG_STATUS_MESSAGES[row.note.status]);
  }
  return row.note;
}

/** Discards a note that is not filed. A running extraction stores nothing. */
export async function discardNote(
  executor: QueryExecutor,
  userId: string,
  noteId: string,
): Promise<NoteRow> {
  return changeNoteStatus(
    executor,
    await getNoteRow(executor, userId, noteId),
    {
      from: ['pending', 'proposed', 'failed', 'discarded'],
      to: 'discarded',
    },
  );
}
