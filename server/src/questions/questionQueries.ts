import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/connection';
import { clients, questionClients, questions } from '../database/schema';
import { matchIds } from './retrieval/conditions';

/**
 * Maps each of `clientIds` to itself, or to the client that it was merged into.
 * A deleted client has no entry.
 */
export async function resolveLiveClientIds(
  transaction: Transaction,
  userId: string,
  clientIds: string[],
): Promise<Map<string, string>> {
  if (clientIds.length === 0) {
    return new Map();
  }
  const targets = alias(clients, 'targets');
  const rows = await transaction
    .select({ id: clients.id, targetId: targets.id })
    .from(clients)
    .innerJoin(
      targets,
      and(
        eq(targets.userId, userId),
        eq(targets.id, sql`coalesce(${clients.mergedIntoId}, ${clients.id})`),
        isNull(targets.deletedAt),
      ),
    )
    .where(and(eq(clients.userId, userId), matchIds(clients.id, clientIds)));
  return new Map(rows.map(row => [row.id, row.targetId]));
}

/** Deleting any of `clientIds` later deletes the question. */
export async function insertQuestion(
  transaction: Transaction,
  question: typeof questions.$inferSelect,
  clientIds: Iterable<string>,
): Promise<void> {
  await transaction.insert(questions).values(question);
  const links = [...new Set(clientIds)].map(clientId => ({
    userId: question.userId,
    questionId: question.id,
    clientId,
  }));
  if (links.length > 0) {
    await transaction.insert(questionClients).values(links);
  }
}
