import type { ClientNames } from '@curbnote/common';
import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection';
import { memoizeByObject } from '../database/memoizeByObject';
import { CLIENT_IDS, selectArray, USER_ID } from '../database/placeholders';
import { clientNameKeys, clients } from '../database/schema';
import {
  CLIENT_SELECTION,
  isLiveClientOf,
  NAME_ORDER,
} from './clientSelection';
import { listSimilarityKeys, listStoredKeys, listWordKeys } from './nameKeys';

/** Selects the clients that meet any of the criteria. */
export type NameFilter = {
  clientIds?: string[];
  /** A word of the client's name or of an alias is in one of these. */
  texts?: string[];
  /** The client could be suggested for one of these. */
  similarNames?: string[];
};

const KEYED_CLIENT_IDS = sql`ARRAY(
  SELECT ${clientNameKeys.clientId} FROM ${clientNameKeys}
  WHERE ${clientNameKeys.userId} = ${USER_ID}
    AND ${clientNameKeys.key} = ANY(${selectArray(sql.placeholder('keys'), 'text')})
)`;

const getNamesQuery = memoizeByObject((executor: QueryExecutor) =>
  executor
    .select({
      id: clients.id,
      name: clients.name,
      aliases: CLIENT_SELECTION.aliases,
    })
    .from(clients)
    .where(
      and(
        isLiveClientOf(USER_ID),
        sql`${clients.id} = ANY(${CLIENT_IDS}::uuid[] || ${KEYED_CLIENT_IDS})`,
      ),
    )
    .orderBy(...NAME_ORDER)
    .prepare('list_client_names'),
);

/**
 * Returns the live clients that pass `filter`, by name. Matching against them
 * gives the same result as against all clients, without reading all.
 */
export async function listClientNames(
  executor: QueryExecutor,
  userId: string,
  { clientIds = [], texts = [], similarNames = [] }: NameFilter,
): Promise<ClientNames[]> {
  const keys = new Set([
    ...texts.flatMap(listWordKeys),
    ...similarNames.flatMap(listSimilarityKeys),
  ]);
  if (keys.size === 0 && clientIds.length === 0) {
    return [];
  }
  return getNamesQuery(executor).execute({
    userId,
    clientIds,
    keys: [...keys],
  });
}

export async function deleteNameKeys(
  executor: QueryExecutor,
  userId: string,
  clientId: string,
): Promise<void> {
  await executor
    .delete(clientNameKeys)
    .where(
      and(
        eq(clientNameKeys.userId, userId),
        eq(clientNameKeys.clientId, clientId),
      ),
    );
}

/** Must follow every change of a client's name or aliases. */
export async function replaceNameKeys(
  executor: QueryExecutor,
  userId: string,
  { id: clientId, name, aliases }: ClientNames,
): Promise<void> {
  await deleteNameKeys(executor, userId, clientId);
  const keys = new Set([name, ...aliases].flatMap(listStoredKeys));
  if (keys.size > 0) {
    await executor
      .insert(clientNameKeys)
      .values([...keys].map(key => ({ userId, key, clientId })));
  }
}
