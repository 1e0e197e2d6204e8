import { and, eq } from 'drizzle-orm';
import { touchClients } from '../clients/clientQueries';
import type { Transaction } from '../database/connection';
import { filings, tasks } from '../database/schema';
import { revertFactVersions } from '../facts/factVersions';
import { changeNoteStatus, getNoteRow, type NoteRow } from './noteQueries';
import { revertTaskChanges } from './taskChangeQueries';

/** Undoes a filing, and returns the note to `proposed`. */
export async function revertNote(
  transaction: Transaction,
  userId: string,
  noteId: string,
  now: Date,
): Promise<NoteRow> {
  const note = await changeNoteStatus(
    transaction,
    await getNoteRow(transaction, userId, noteId),
    { from: ['filed'], to: 'proposed' },
  );
  await revertFactVersions(transaction, userId, noteId, now);
  await revertTaskChanges(transaction, note, now);
  // Deletes the rows instead of setting their status, so that neither a queued
  // update nor the revert of another note can reopen these tasks.
  await transaction
    .delete(tasks)
    .where(and(eq(tasks.userId, userId), eq(tasks.sourceNoteId, noteId)));
  const deletedFilings = await transaction
    .delete(filings)
    .where(and(eq(filings.userId, userId), eq(filings.noteId, noteId)))
    .returning({ clientId: filings.clientId });
  const clientIds = deletedFilings.flatMap(filing => filing.clientId ?? []);
  await touchClients(transaction, userId, clientIds, now);
  return note;
}
