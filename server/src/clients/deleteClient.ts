import { and, arrayOverlaps, eq, inArray, or } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { facts, questionClients, questions, tasks } from '../database/schema';
import { deleteUnreferencedRecordings } from '../recordings/deleteUnreferencedRecordings';
import { belongsToClient, getClient, markClientDeleted } from './clientQueries';
import { deleteClientNotes } from './deleteClientNotes';

/** Deletes the stored answers that are about the client or cite one of `noteIds`. */
function deleteQuestions(
  transaction: Transaction,
  userId: string,
  clientId: string,
  noteIds: string[],
): Promise<{ recordingId: string | null }[]> {
  const clientQuestionIds = transaction
    .select({ id: questionClients.questionId })
    .from(questionClients)
    .where(belongsToClient(questionClients, userId, clientId));
  return transaction
    .delete(questions)
    .where(
      and(
        eq(questions.userId, userId),
        or(
          inArray(questions.id, clientQuestionIds),
          noteIds.length > 0
            ? arrayOverlaps(questions.citedNoteIds, noteIds)
            : undefined,
        ),
      ),
    )
    .returning({ recordingId: questions.recordingId });
}

/**
 * Deletes the client with its facts, tasks, stored answers, and the notes and
 * recordings that no other client shares. Returns the storage paths to pass to
 * `erasePendingFiles` after the commit.
 */
export async function deleteClient(
  transaction: Transaction,
  userId: string,
  clientId: string,
  now: Date,
): Promise<string[]> {
  await getClient(transaction, userId, clientId);
  await transaction
    .delete(facts)
    .where(belongsToClient(facts, userId, clientId));
  await transaction
    .delete(tasks)
    .where(belongsToClient(tasks, userId, clientId));
  const deletedNotes = await deleteClientNotes(transaction, userId, clientId);
  const deletedQuestions = await deleteQuestions(
    transaction,
    userId,
    clientId,
    deletedNotes.map(note => note.id),
  );
  await markClientDeleted(transaction, userId, clientId, now);
  const recordingIds = [...deletedNotes, ...deletedQuestions].flatMap(
    row => row.recordingId ?? [],
  );
  return deleteUnreferencedRecordings(transaction, userId, recordingIds);
}
