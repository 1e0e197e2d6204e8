import { INPUT_MODES, NOTE_STATUSES } from '@curbnote/common';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { StoredMention } from '../../filing/types';
import { createUserIdColumn } from './accounts';
import { clients } from './clients';
import {
  createIdColumn,
  createInstantColumn,
  createOwnedForeignKey,
  createSearchVectorColumn,
} from './columns';
import { recordings } from './recordings';

export const noteStatus = pgEnum('note_status', NOTE_STATUSES);
export const inputMode = pgEnum('input_mode', INPUT_MODES);

export const notes = pgTable(
  'notes',
  {
    userId: createUserIdColumn(),
    id: createIdColumn(),
    /** The client that the note was written for. Filing does not change it. */
    clientId: uuid(),
    text: text().notNull(),
    inputMode: inputMode().notNull(),
    recordingId: uuid(),
    status: noteStatus().notNull(),
    capturedAt: createInstantColumn().notNull(),
    timezone: text().notNull(),
    extractionStartedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    createOwnedForeignKey(
      'notes_client_fk',
      [table.userId, table.clientId],
      clients,
    ),
    createOwnedForeignKey(
      'notes_recording_fk',
      [table.userId, table.recordingId],
      recordings,
    ),
    index('notes_captured_at_index').on(
      table.userId,
      table.capturedAt,
      table.id,
    ),
    index('notes_status_index').on(
      table.userId,
      table.status,
      table.capturedAt,
      table.id,
    ),
    index('notes_client_index').on(table.userId, table.clientId),
    index('notes_recording_index').on(table.userId, table.recordingId),
  ],
);

export const proposals = pgTable(
  'proposals',
  {
    userId: createUserIdColumn(),
    id: createIdColumn(),
    noteId: uuid().notNull(),
    mentionIndex: integer().notNull(),
    payload: jsonb().$type<StoredMention>().notNull(),
    modelVersion: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    createOwnedForeignKey(
      'proposals_note_fk',
      [table.userId, table.noteId],
      notes,
    ).onDelete('cascade'),
    index('proposals_note_index').on(table.userId, table.noteId),
  ],
);

/** One row for each client that a confirmed note was filed under. */
export const filings = pgTable(
  'filings',
  {
    userId: createUserIdColumn(),
    id: createIdColumn(),
    noteId: uuid().notNull(),
    clientId: uuid(),
    filingIndex: integer().notNull(),
    /** The note's, so that a search orders and filters filings without a join. */
    capturedAt: createInstantColumn().notNull(),
    excerpt: text().notNull(),
    searchVector: createSearchVectorColumn(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    createOwnedForeignKey(
      'filings_note_fk',
      [table.userId, table.noteId],
      notes,
    ).onDelete('cascade'),
    createOwnedForeignKey(
      'filings_client_fk',
      [table.userId, table.clientId],
      clients,
    ),
    index('filings_note_index').on(table.userId, table.noteId),
    index('filings_client_index').on(table.userId, table.clientId),
    index('filings_captured_at_index').on(table.userId, table.capturedAt),
    index('filings_search_index').using(
      'gin',
      table.userId,
      table.searchVector,
    ),
  ],
);
