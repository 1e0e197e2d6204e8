import { CHANGE_AUTHORS, FACT_KEYS } from '@curbnote/common';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  index,
  pgEnum,
  pgTable,
  type PgTableExtraConfigValue,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';
import { clients } from './clients';
import {
  createIdColumn,
  createInstantColumn,
  createOwnedForeignKey,
  createSearchVectorColumn,
  createSpanColumn,
} from './columns';
import { notes } from './notes';

export const factKey = pgEnum('fact_key', FACT_KEYS);
export const changeAuthor = pgEnum('change_author', CHANGE_AUTHORS);

export const facts = pgTable(
  'facts',
  {
    userId: createUserIdColumn(),
    id: createIdColumn(),
    clientId: uuid().notNull(),
    key: factKey().notNull(),
    label: text().notNull(),
    /** The result of `getFactIdentity` for `key` and `label`. */
    identity: text().notNull(),
    /**
     * The version with the highest `sequenceNumber` that is neither reverted
     * nor deleted. Null when there is none.
     */
    currentVersionId: uuid(),
    deletedAt: createInstantColumn(),
  },
  (table): PgTableExtraConfigValue[] => [
    primaryKey({ columns: [table.userId, table.id] }),
    createOwnedForeignKey(
      'facts_client_fk',
      [table.userId, table.clientId],
      clients,
    ),
    createOwnedForeignKey(
      'facts_current_version_fk',
      [table.userId, table.currentVersionId],
      factVersions,
    ),
    uniqueIndex('facts_identity_index').on(
      table.userId,
      table.clientId,
      table.identity,
    ),
    index('facts_current_version_index').on(
      table.userId,
      table.currentVersionId,
    ),
  ],
);

export const factVersions = pgTable(
  'fact_versions',
  {
    userId: createUserIdColumn(),
    id: createIdColumn(),
    factId: uuid().notNull(),
    /** History order, which `createdAt` cannot give within a millisecond. */
    sequenceNumber: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    value: text().notNull(),
    amountCents: bigint({ mode: 'number' }),
    currency: text(),
    amountPeriod: text({ enum: ['month'] }),
    /** Built from the fact's label and `value`. */
    searchVector: createSearchVectorColumn(),
    sourceNoteId: uuid(),
    sourceSpan: createSpanColumn(),
    changedBy: changeAuthor().notNull(),
    statedAt: createInstantColumn().notNull(),
    revertedAt: createInstantColumn(),
    /** When the fact was deleted. It stays set if the fact is stated again. */
    deletedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table): PgTableExtraConfigValue[] => [
    primaryKey({ columns: [table.userId, table.id] }),
    createOwnedForeignKey(
      'fact_versions_fact_fk',
      [table.userId, table.factId],
      facts,
    ).onDelete('cascade'),
    createOwnedForeignKey(
      'fact_versions_source_note_fk',
      [table.userId, table.sourceNoteId],
      notes,
    ),
    index('fact_versions_fact_index').on(table.userId, table.factId),
    // Has every column that a search by budget reads.
    index('fact_versions_amount_index')
      .on(table.userId, table.amountCents, table.amountPeriod, table.id)
      .where(isNotNull(table.amountCents)),
    index('fact_versions_search_index').using(
      'gin',
      table.userId,
      table.searchVector,
    ),
    index('fact_versions_source_note_index').on(
      table.userId,
      table.sourceNoteId,
    ),
  ],
);
