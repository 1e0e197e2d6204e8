import {
  applyTaskUpdate,
  type ChangeAuthor,
  type CreateTaskBody,
  idSchema,
  instantInputSchema,
  type ListTasksQuery,
  type Page,
  type Task,
  type UpdateTaskBody,
} from '@curbnote/common';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { QueryExecutor } from '../database/connection';
import { buildDueSortKey, tasks } from '../database/schema';
import { buildSearchVector } from '../database/searchVector';
import { createNotFoundError } from '../http/ApiError';
import { buildPage, decodeCursor } from '../http/pagination';
import { isSameInstant, parseInstant } from './instants';

type TaskRow = typeof tasks.$inferSelect;

type NewTaskRow = Omit<typeof tasks.$inferInsert, 'searchVector'> & {
  searchVector: SQL;
};

type TaskInput = Pick<
  Task,
  'title' | 'dueAt' | 'clientId' | 'sourceNoteId' | 'sourceSpan'
>;

const sortKeySchema = z.tuple([instantInputSchema.nullable(), idSchema]);

export function serializeTask(row: TaskRow): Task {
  return {
    id: row.id,
    clientId: row.clientId,
    sourceNoteId: row.sourceNoteId,
    sourceSpan: row.sourceSpan,
    title: row.title,
    dueAt: row.dueAt?.toISOString() ?? null,
    reminderAt: row.reminderAt?.toISOString() ?? null,
    status: row.status,
    completedAt: row.completedAt?.toISOString() ?? null,
  };
}

function isAfterCursor(cursor: string): SQL {
  const [dueAt, id] = decodeCursor(cursor, sortKeySchema);
  const dueSortKey = buildDueSortKey(parseInstant(dueAt));
  return sql`(${buildDueSortKey(tasks.dueAt)}, ${tasks.id}) > (${dueSortKey}, ${id})`;
}

/** Returns one page of tasks by due time, undated last. */
export async function listTasks(
  executor: QueryExecutor,
  userId: string,
  { status, clientId, limit, cursor }: ListTasksQuery,
): Promise<Page<Task>> {
  const rows = await executor
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.userId, userId),
        eq(tasks.status, status),
        clientId ? eq(tasks.clientId, clientId) : undefined,
        cursor ? isAfterCursor(cursor) : undefined,
      ),
    )
    .orderBy(buildDueSortKey(tasks.dueAt), tasks.id)
    .limit(limit + 1);
  return buildPage(rows.map(serializeTask), limit, task => [
    task.dueAt,
    task.id,
  ]);
}

/** Throws `not_found` unless `taskId` is a task of the user. */
export async function getTask(
  executor: QueryExecutor,
  userId: string,
  taskId: string,
): Promise<Task> {
  const [row] = await executor
    .select()
    .from(tasks)
    .where(and(eq(tasks.userId, userId), eq(tasks.id, taskId)));
  if (!row) {
    throw createNotFoundError('task');
  }
  return serializeTask(row);
}

/** Returns the row of an open task, with its reminder at its due time. */
function buildTaskRow(userId: string, input: TaskInput, now: Date): NewTaskRow {
  return {
    userId,
    clientId: input.clientId,
    sourceNoteId: input.sourceNoteId,
    sourceSpan: input.sourceSpan,
    title: input.title,
    searchVector: buildSearchVector(input.title),
    dueAt: parseInstant(input.dueAt),
    reminderAt: parseInstant(input.dueAt),
    createdAt: now,
  };
}

export async function insertTasks(
  executor: QueryExecutor,
  userId: string,
  inputs: TaskInput[],
  now: Date,
): Promise<Task[]> {
  if (inputs.length === 0) {
    return [];
  }
  const rows = await executor
    .insert(tasks)
    .values(inputs.map(input => buildTaskRow(userId, input, now)))
    .returning();
  return rows.map(serializeTask);
}

/**
 * Saves a task that the agent typed. An existing `id` means a repeated request,
 * whose fields replace the stored ones.
 */
export async function saveManualTask(
  executor: QueryExecutor,
  userId: string,
  { id, title, dueAt = null, clientId = null }: CreateTaskBody,
  now: Date,
): Promise<Task> {
  const values = buildTaskRow(
    userId,
    { title, dueAt, clientId, sourceNoteId: null, sourceSpan: null },
    now,
  );
  const [row] = await executor
    .insert(tasks)
    .values({ ...values, id })
    .onConflictDoUpdate({ target: [tasks.userId, tasks.id], set: values })
    .returning();
  return serializeTask(row);
}

/**
 * Applies `update` with `applyTaskUpdate`. `changedBy` is `assistant` when a
 * note states the change, which then does not count as a manual edit.
 */
export async function updateTask(
  executor: QueryExecutor,
  userId: string,
  taskId: string,
  update: UpdateTaskBody & { changedBy: ChangeAuthor },
  now: Date,
): Promise<Task> {
  const previous = await getTask(executor, userId, taskId);
  const next = applyTaskUpdate(previous, update, now);
  const isEdited =
    next.title !== previous.title || !isSameInstant(next.dueAt, previous.dueAt);
  const [row] = await executor
    .update(tasks)
    .set({
      title: next.title,
      searchVector: buildSearchVector(next.title),
      dueAt: parseInstant(next.dueAt),
      reminderAt: parseInstant(next.reminderAt),
      status: next.status,
      completedAt: parseInstant(next.completedAt),
      editedAt: isEdited && update.changedBy === 'user' ? now : undefined,
    })
    .where(and(eq(tasks.userId, userId), eq(tasks.id, taskId)))
    .returning();
  return serializeTask(row);
}
