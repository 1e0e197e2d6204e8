import { isNotNull, isNull, sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';
import {
  createIdColumn,
  createInstantColumn,
  createOwnedForeignKey,
} from './columns';

export const clients = pgTable(
  'clients',
  {
    userId: createUserIdColumn(),
    id: createIdColumn(),
    /** Empty once `deletedAt` is set. */
    name: text().notNull(),
    /**
     * Set with `deletedAt` by a merge, so that a queued note finds the target.
     * After a chain of merges it refers to the last target.
     */
    mergedIntoId: uuid(),
    createdAt: createInstantColumn().notNull(),
    updatedAt: createInstantColumn().notNull(),
    deletedAt: createInstantColumn(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    createOwnedForeignKey(
      'clients_merged_into_fk',
      [table.userId, table.mergedIntoId],
      table,
    ),
    index('clients_name_index')
      .on(table.userId, sql`lower(${table.name})`, table.id)
      .where(isNull(table.deletedAt)),
    index('clients_merged_into_index')
      .on(table.userId, table.mergedIntoId)
      .where(isNotNull(table.mergedIntoId)),
  ],
);

export const clientAliases = pgTable(
  'client_aliases',
  {
    userId: createUserIdColumn(),
    clientId: uuid().notNull(),
    name: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.clientId, table.name] }),
    createOwnedForeignKey(
      'client_aliases_client_fk',
      [table.userId, table.clientId],
      clients,
    ),
  ],
);

/** An inverted index of the live clients' names and aliases; see `listStoredKeys`. */
export const clientNameKeys = pgTable(
  'client_name_keys',
  {
    userId: createUserIdColumn(),
    key: text().notNull(),
    clientId: uuid().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.key, table.clientId] }),
    createOwnedForeignKey(
      'client_name_keys_client_fk',
      [table.userId, table.clientId],
      clients,
    ),
    index('client_name_keys_client_index').on(table.userId, table.clientId),
  ],
);
