import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { memoizeByObject } from '../database/memoizeByObject';
import { CLIENT_IDS, createPlaceholders } from '../database/placeholders';
import { questionClients, questions } from '../database/schema';

/** Inserts the question and its client links in one round trip. */
const getInsertQuery = memoizeByObject((transaction: Transaction) => {
  const question = transaction.$with('question').as(
    transaction
      .insert(questions)
      .values(
        createPlaceholders(
          'userId',
          'id',
          'text',
          'answer',
          'citedNoteIds',
          'recordingId',
          'createdAt',
        ),
      )
      .returning({ userId: questions.userId, id: questions.id }),
  );
  return transaction
    .with(question)
    .insert(questionClients)
    .select(
      sql`SELECT user_id, id, unnest(${CLIENT_IDS}::uuid[]) FROM ${question}`,
    )
    .prepare('insert_question');
});

/** Deleting any of `clientIds` later deletes the question. */
export async function insertQuestion(
  transaction: Transaction,
  question: typeof questions.$inferSelect,
  clientIds: string[],
): Promise<void> {
  await getInsertQuery(transaction).execute({
    ...question,
    clientIds: [...new Set(clientIds)],
  });
}
