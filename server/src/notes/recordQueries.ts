import type { Task } from '@curbnote/common';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../database/connection';
import { memoizeByObject } from '../database/memoizeByObject';
import { clients, tasks } from '../database/schema';
import { createNotFoundError } from '../http/ApiError';
import { serializeTask } from '../tasks/taskQueries';

const mergeTargets = alias(clients, 'merge_targets');

/**
 * Returns the live client that `clientId` stands for: itself, or the client
 * that it was merged into. Returns null when that client was deleted, and
 * throws `not_found` when `clientId` was never a client of the user.
 */
export async function resolveClientId(
  executor: QueryExecutor,
  userId: string,
  clientId: string,
): Promise<string | null> {
  const [row] = await executor
    .select({
      client: { id: clients.id, deletedAt: clients.deletedAt },
      target: { id: mergeTargets.id, deletedAt: mergeTargets.deletedAt },
    })
    .from(clients)
    .leftJoin(
      mergeTargets,
      and(
        eq(mergeTargets.userId, userId),
        eq(mergeTargets.id, clients.mergedIntoId),
      ),
    )
    .where(and(eq(clients.userId, userId), eq(clients.id, clientId)));
  if (!row) {
    throw createNotFoundError('client');
  }
  const { id, deletedAt } = row.target ?? row.client;
  return deletedAt === null ? id : null;
}

const getOpenTasksQuery = memoizeByObject((executor: QueryExecutor) =>
  executor
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.userId, sql.placeholder('userId')),
        eq(tasks.status, 'open'),
        or(
          sql`${sql.placeholder('includesAllClients')}`,
          isNull(tasks.clientId),
          sql`${tasks.clientId} = ANY(${sql.placeholder('clientIds')})`,
        ),
      ),
    )
    .orderBy(tasks.dueAt, tasks.title, tasks.id)
    .prepare('list_open_tasks'),
);

/** Returns the open tasks of `clientIds` and those of no client, by due time. */
export async function listOpenTasks(
  executor: QueryExecutor,
  userId: string,
  clientIds: string[] | 'all',
): Promise<Task[]> {
  const rows = await getOpenTasksQuery(executor).execute({
    userId,
    includesAllClients: clientIds === 'all',
    clientIds: clientIds === 'all' ? [] : clientIds,
  });
  return rows.map(serializeTask);
}
