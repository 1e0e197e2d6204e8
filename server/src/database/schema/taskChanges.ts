import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';
import {
  createInstantColumn,
  createOwnedForeignKey,
  createSpanColumn,
} from './columns';
import { notes } from './notes';
import { tasks, taskStatus } from './tasks';

/** A filed note's change to an open task, with the values that undo it. */
export const taskChanges = pgTable(
  'task_changes',
  {
    userId: createUserIdColumn(),
    noteId: uuid().notNull(),
    taskId: uuid().notNull(),
    status: taskStatus().notNull(),
    dueAt: createInstantColumn(),
    previousDueAt: createInstantColumn(),
    previousReminderAt: createInstantColumn(),
    sourceSpan: createSpanColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.noteId, table.taskId] }),
    createOwnedForeignKey(
      'task_changes_note_fk',
      [table.userId, table.noteId],
      notes,
    ).onDelete('cascade'),
    createOwnedForeignKey(
      'task_changes_task_fk',
      [table.userId, table.taskId],
      tasks,
    ).onDelete('cascade'),
    index('task_changes_task_index').on(table.userId, table.taskId),
  ],
);
