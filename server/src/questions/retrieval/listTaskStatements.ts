import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { memoizeByObject } from '../../database/memoizeByObject';
import { matchIds, USER_ID } from '../../database/placeholders';
import { notes, taskChanges, tasks } from '../../database/schema';
import type { Statement } from './Evidence';

export type TaskStatement = Statement & {
  taskId: string;
  /** False for the note that created the task. */
  isChange: boolean;
  savedAt: Date;
};

const TASK_IDS = sql.placeholder('taskIds');
const IS_FILED_NOTE = and(eq(notes.userId, USER_ID), eq(notes.status, 'filed'));

const getStatementsQuery = memoizeByObject((executor: QueryExecutor) => {
  const creations = executor
    .select({
      taskId: tasks.id,
      isChange: sql<boolean>`false`,
      savedAt: tasks.createdAt,
      sourceSpan: tasks.sourceSpan,
      noteId: notes.id,
      statedAt: notes.capturedAt,
    })
    .from(tasks)
    .innerJoin(notes, and(IS_FILED_NOTE, eq(notes.id, tasks.sourceNoteId)))
    .where(and(eq(tasks.userId, USER_ID), matchIds(tasks.id, TASK_IDS)));
  const changes = executor
    .select({
      taskId: taskChanges.taskId,
      isChange: sql<boolean>`true`,
      savedAt: taskChanges.createdAt,
      sourceSpan: taskChanges.sourceSpan,
      noteId: notes.id,
      statedAt: notes.capturedAt,
    })
    .from(taskChanges)
    .innerJoin(notes, and(IS_FILED_NOTE, eq(notes.id, taskChanges.noteId)))
    .where(
      and(
        eq(taskChanges.userId, USER_ID),
        matchIds(taskChanges.taskId, TASK_IDS),
      ),
    );
  return creations
    .unionAll(changes)
    .orderBy(sql`created_at`)
    .prepare('list_task_statements');
});

/** Lists the filed notes that created or changed `taskIds`, oldest first. */
export async function listTaskStatements(
  executor: QueryExecutor,
  userId: string,
  taskIds: string[],
): Promise<TaskStatement[]> {
  if (taskIds.length === 0) {
    return [];
  }
  const rows = await getStatementsQuery(executor).execute({ userId, taskIds });
  return rows.map(({ noteId, sourceSpan, ...row }) => ({
    ...row,
    source: { type: 'note', id: noteId, sourceSpan },
  }));
}
