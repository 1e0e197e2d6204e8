import { TASK_STATUSES } from '@curbnote/common';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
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

export const taskStatus = pgEnum('task_status', TASK_STATUSES);

/** Sorts a null `dueAt` last, in a form that a row comparison can use. */
export function buildDueSortKey(dueAt: SQLWrapper | Date | null): SQL {
  return sql`coalesce(${dueAt}, 'infinity'::timestamptz)`;
}

export const tasks = pgTable(
  'tasks',
  {
    userId: createUserIdColumn(),
    id: createIdColumn(),
    clientId: uuid(),
    sourceNoteId: uuid(),
    sourceSpan: createSpanColumn(),
    title: text().notNull(),
    /** Built from `title`. */
    searchVector: createSearchVectorColumn(),
    dueAt: createInstantColumn(),
    reminderAt: createInstantColumn(),
    status: taskStatus().notNull().default('open'),
    completedAt: createInstantColumn(),
    /** The last manual change of `title` or `dueAt`, which no note states. */
    editedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    createOwnedForeignKey(
      'tasks_client_fk',
      [table.userId, table.clientId],
      clients,
    ),
    createOwnedForeignKey(
      'tasks_source_note_fk',
      [table.userId, table.sourceNoteId],
      notes,
    ),
    index('tasks_due_at_index').on(
      table.userId,
      table.status,
      buildDueSortKey(table.dueAt),
      table.id,
    ),
    index('tasks_client_index').on(table.userId, table.clientId),
    index('tasks_search_index').using('gin', table.userId, table.searchVector),
    index('tasks_source_note_index').on(table.userId, table.sourceNoteId),
  ],
);
