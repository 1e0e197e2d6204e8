import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from './accounts';
import { clients } from './clients';
import {
  createIdColumn,
  createInstantColumn,
  createOwnedForeignKey,
} from './columns';
import { recordings } from './recordings';

export const questions = pgTable(
  'questions',
  {
    userId: createUserIdColumn(),
    id: createIdColumn(),
    text: text().notNull(),
    answer: text().notNull(),
    citedNoteIds: uuid().array().notNull(),
    recordingId: uuid(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    createOwnedForeignKey(
      'questions_recording_fk',
      [table.userId, table.recordingId],
      recordings,
    ),
    index('questions_recording_index').on(table.userId, table.recordingId),
  ],
);

/** The clients that a stored answer is about; deleting one deletes the answer. */
export const questionClients = pgTable(
  'question_clients',
  {
    userId: createUserIdColumn(),
    questionId: uuid().notNull(),
    clientId: uuid().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.questionId, table.clientId] }),
    createOwnedForeignKey(
      'question_clients_question_fk',
      [table.userId, table.questionId],
      questions,
    ).onDelete('cascade'),
    createOwnedForeignKey(
      'question_clients_client_fk',
      [table.userId, table.clientId],
      clients,
    ),
    index('question_clients_client_index').on(table.userId, table.clientId),
  ],
);
