import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';
import { createIdColumn, createInstantColumn } from './columns';

export const recordings = pgTable(
  'recordings',
  {
    userId: createUserIdColumn(),
    id: createIdColumn(),
    storagePath: text().notNull(),
    mediaType: text().notNull(),
    durationSec: integer().notNull(),
    transcript: text(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

/** Files and directories of the recording store whose rows are deleted. */
export const pendingErasures = pgTable('pending_erasures', {
  storagePath: text().primaryKey(),
});
