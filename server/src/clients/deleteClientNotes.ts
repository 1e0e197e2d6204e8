import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import {
  clients,
  factVersions,
  filings,
  notes,
  proposals,
  tasks,
} from '../database/schema';
import { listMentions } from '../notes/listMentions';
import { belongsToClient } from './clientQueries';

type DeletedNote = { id: string; recordingId: string | null };

/** Returns the notes filed under the client, and the unfiled ones written for it. */
async function listClientNoteIds(
  transaction: Transaction,
  userId: string,
  clientId: string,
): Promise<string[]> {
  const rows = await transaction
    .select({ noteId: filings.noteId })
    .from(filings)
    .where(belongsToClient(filings, userId, clientId))
    .union(
      transaction
        .select({ noteId: notes.id })
        .from(notes)
        .where(
          and(
            belongsToClient(notes, userId, clientId),
            ne(notes.status, 'filed'),
          ),
        ),
    );
  return rows.map(row => row.noteId);
}

/**
 * Returns the discarded notes that matched the client, or a client that was
 * merged into it. The agent has no other way to erase them.
 */
async function listDiscardedNoteIds(
  transaction: Transaction,
  userId: string,
  clientId: string,
): Promise<string[]> {
  const clientIds = transaction
    .select({ id: clients.id })
    .from(clients)
    .where(
      and(
        eq(clients.userId, userId),
        or(eq(clients.id, clientId), eq(clients.mergedIntoId, clientId)),
      ),
    );
  const matchedClientId = sql`(${proposals.payload} ->> 'matchedClientId')::uuid`;
  const rows = await listMentions(transaction, userId, [
    eq(notes.status, 'discarded'),
    inArray(matchedClientId, clientIds),
  ]);
  return rows.map(row => row.noteId);
}

/**
 * Returns those of `noteIds` that are filed under another client, or that
 * await confirmation and name someone else.
 */
async function findSharedNoteIds(
  transaction: Transaction,
  userId: string,
  clientId: string,
  noteIds: string[],
): Promise<Set<string>> {
  const otherFilings = await transaction
    .select({ noteId: filings.noteId })
    .from(filings)
    .where(
      and(
        eq(filings.userId, userId),
        inArray(filings.noteId, noteIds),
        ne(filings.clientId, clientId),
      ),
    );
  const openProposals = await listMentions(transaction, userId, [
    inArray(notes.id, noteIds),
    eq(notes.status, 'proposed'),
  ]);
  const otherProposals = openProposals.filter(
    ({ mention }) =>
      mention.name !== null && mention.matchedClientId !== clientId,
  );
  return new Set([...otherFilings, ...otherProposals].map(row => row.noteId));
}

async function deleteNotes(
  transaction: Transaction,
  userId: string,
  noteIds: string[],
): Promise<DeletedNote[]> {
  // The agent's own errands, and versions reverted under another client,
  // are kept after their source note is deleted.
  for (const table of [tasks, factVersions]) {
    await transaction
      .update(table)
      .set({ sourceNoteId: null, sourceSpan: null })
      .where(
        and(eq(table.userId, userId), inArray(table.sourceNoteId, noteIds)),
      );
  }
  return transaction
    .delete(notes)
    .where(and(eq(notes.userId, userId), inArray(notes.id, noteIds)))
    .returning({ id: notes.id, recordingId: notes.recordingId });
}

async function unlinkNotes(
  transaction: Transaction,
  userId: string,
  clientId: string,
): Promise<void> {
  await transaction
    .delete(filings)
    .where(belongsToClient(filings, userId, clientId));
  await transaction
    .update(notes)
    .set({ clientId: null })
    .where(belongsToClient(notes, userId, clientId));
}

/**
 * Deletes and returns the client's notes that belong to no other client. The
 * rest stay, with no reference to this client.
 */
export async function deleteClientNotes(
  transaction: Transaction,
  userId: string,
  clientId: string,
): Promise<DeletedNote[]> {
  const noteIds = [
    ...(await listClientNoteIds(transaction, userId, clientId)),
    ...(await listDiscardedNoteIds(transaction, userId, clientId)),
  ];
  const sharedNoteIds = await findSharedNoteIds(
    transaction,
    userId,
    clientId,
    noteIds,
  );
  await unlinkNotes(transaction, userId, clientId);
  return deleteNotes(
    transaction,
    userId,
    noteIds.filter(noteId => !sharedNoteIds.has(noteId)),
  );
}
