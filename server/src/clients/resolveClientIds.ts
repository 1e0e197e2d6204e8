import { and, eq, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../database/connection';
import { memoizeByObject } from '../database/memoizeByObject';
import { CLIENT_IDS, matchIds, USER_ID } from '../database/placeholders';
import { clients } from '../database/schema';
import { createNotFoundError } from '../http/ApiError';

const liveClients = alias(clients, 'live_clients');

const getLiveIdsQuery = memoizeByObject((executor: QueryExecutor) =>
  executor
    .select({ id: clients.id, liveId: liveClients.id })
    .from(clients)
    .leftJoin(
      liveClients,
      and(
        eq(liveClients.userId, USER_ID),
        eq(
          liveClients.id,
          sql`coalesce(${clients.mergedIntoId}, ${clients.id})`,
        ),
        isNull(liveClients.deletedAt),
      ),
    )
    .where(and(eq(clients.userId, USER_ID), matchIds(clients.id, CLIENT_IDS)))
    .prepare('resolve_client_ids'),
);

/**
 * Returns the live client that each of `clientIds` stands for: itself, the
 * client that it was merged into, or null when that client was deleted. Throws
 * `not_found` for an id that was never a client of the user.
 */
export async function resolveClientIds(
  executor: QueryExecutor,
  userId: string,
  clientIds: string[],
): Promise<(string | null)[]> {
  if (clientIds.length === 0) {
    return [];
  }
  const rows = await getLiveIdsQuery(executor).execute({ userId, clientIds });
  const liveIdsById = new Map(rows.map(row => [row.id, row.liveId]));
  return clientIds.map(clientId => {
    const liveId = liveIdsById.get(clientId);
    if (liveId === undefined) {
      throw createNotFoundError('client');
    }
    return liveId;
  });
}
