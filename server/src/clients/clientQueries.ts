import {
  type Client,
  clientNameSchema,
  idSchema,
  type Page,
  type PageQuery,
} from '@curbnote/common';
import {
  and,
  type Column,
  eq,
  inArray,
  isNull,
  type SQL,
  sql,
} from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../database/connection';
import { memoizeByObject } from '../database/memoizeByObject';
import { CLIENT_IDS, matchIds, USER_ID } from '../database/placeholders';
import { clientAliases, clients } from '../database/schema';
import { createNotFoundError } from '../http/ApiError';
import { buildPage, decodeCursor } from '../http/pagination';
import {
  CLIENT_SELECTION,
  isLiveClientOf,
  NAME_ORDER,
} from './clientSelection';
import { deleteNameKeys, replaceNameKeys } from './nameQueries';

const sortKeySchema = z.tuple([clientNameSchema, idSchema]);

/** The condition for the rows of `table` that refer to one client. */
export function belongsToClient(
  table: { userId: Column; clientId: Column },
  userId: string,
  clientId: string,
): SQL | undefined {
  return and(eq(table.userId, userId), eq(table.clientId, clientId));
}

function isAfterCursor(cursor: string): SQL {
  const [name, id] = decodeCursor(cursor, sortKeySchema);
  return sql`(lower(${clients.name}), ${clients.id}) > (lower(${name}), ${id})`;
}

/** Returns one page of live clients, by name. */
export async function listClients(
  executor: QueryExecutor,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Client>> {
  const rows = await executor
    .select(CLIENT_SELECTION)
    .from(clients)
    .where(
      and(isLiveClientOf(userId), cursor ? isAfterCursor(cursor) : undefined),
    )
    .orderBy(...NAME_ORDER)
    .limit(limit + 1);
  return buildPage(rows, limit, client => [client.name, client.id]);
}

const getClientsByIdsQuery = memoizeByObject((executor: QueryExecutor) =>
  executor
    .select(CLIENT_SELECTION)
    .from(clients)
    .where(and(isLiveClientOf(USER_ID), matchIds(clients.id, CLIENT_IDS)))
    .orderBy(...NAME_ORDER)
    .prepare('list_clients_by_ids'),
);

/** Returns the live clients among `clientIds`, by name. */
export async function listClientsByIds(
  executor: QueryExecutor,
  userId: string,
  clientIds: string[],
): Promise<Client[]> {
  if (clientIds.length === 0) {
    return [];
  }
  return getClientsByIdsQuery(executor).execute({ userId, clientIds });
}

/** Throws `not_found` unless `clientId` is a live client of the user. */
export async function getClient(
  executor: QueryExecutor,
  userId: string,
  clientId: string,
): Promise<Client> {
  const [client] = await listClientsByIds(executor, userId, [clientId]);
  if (!client) {
    throw createNotFoundError('client');
  }
  return client;
}

/**
 * An existing `clientId` means a repeated request, whose `name` replaces the
 * stored one. Throws `not_found` when that client was deleted or merged since.
 */
export async function insertClient(
  executor: QueryExecutor,
  userId: string,
  name: string,
  now: Date,
  clientId?: string,
): Promise<Client> {
  const [client] = await executor
    .insert(clients)
    .values({ userId, id: clientId, name, createdAt: now, updatedAt: now })
    .onConflictDoUpdate({
      target: [clients.userId, clients.id],
      set: { name, updatedAt: now },
      setWhere: isNull(clients.deletedAt),
    })
    .returning(CLIENT_SELECTION);
  if (!client) {
    throw createNotFoundError('client');
  }
  await replaceNameKeys(executor, userId, client);
  return client;
}

export async function renameClient(
  executor: QueryExecutor,
  userId: string,
  clientId: string,
  name: string,
  now: Date,
): Promise<Client> {
  await executor
    .update(clients)
    .set({ name, updatedAt: now })
    .where(and(isLiveClientOf(userId), eq(clients.id, clientId)));
  const client = await getClient(executor, userId, clientId);
  await replaceNameKeys(executor, userId, client);
  return client;
}

/** Sets `updatedAt` of the live clients among `clientIds`. */
export async function touchClients(
  executor: QueryExecutor,
  userId: string,
  clientIds: string[],
  now: Date,
): Promise<void> {
  if (clientIds.length === 0) {
    return;
  }
  await executor
    .update(clients)
    .set({ updatedAt: now })
    .where(and(isLiveClientOf(userId), inArray(clients.id, clientIds)));
}

/** Erases the client's names. The row stays, because a queued note may hold its id. */
export async function markClientDeleted(
  executor: QueryExecutor,
  userId: string,
  clientId: string,
  now: Date,
): Promise<void> {
  await deleteNameKeys(executor, userId, clientId);
  await executor
    .delete(clientAliases)
    .where(belongsToClient(clientAliases, userId, clientId));
  await executor
    .update(clients)
    .set({ name: '', deletedAt: now })
    .where(and(isLiveClientOf(userId), eq(clients.id, clientId)));
}
