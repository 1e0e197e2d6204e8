import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { memoizeByObject } from '../../database/memoizeByObject';
import { matchIds, USER_ID } from '../../database/placeholders';
import { notes, taskChanges, tasks } from '../../database/schema';
import { matchQuery, type RecordQueryValues, SEARCH_QUERY } from './conditions';
import type { RecordList, TaskRecord } from './Evidence';

type Statement = Pick<TaskRecord, 'source' | 'statedAt'> & { savedAt: Date };

type TaskQueryValues = RecordQueryValues & { limit: number };

const getStatementsQuery = memoizeByObject((executor: QueryExecutor) =>
  executor
    .select({
      taskId: tasks.id,
      noteId: notes.id,
      capturedAt: notes.capturedAt,
      creation: { savedAt: tasks.createdAt, sourceSpan: tasks.sourceSpan },
      change: {
        savedAt: taskChanges.createdAt,
        sourceSpan: taskChanges.sourceSpan,
      },
    })
    .from(tasks)
    .leftJoin(
      taskChanges,
      and(eq(taskChanges.userId, USER_ID), eq(taskChanges.taskId, tasks.id)),
    )
    .innerJoin(
      notes,
      and(
        eq(notes.userId, USER_ID),
        eq(
          notes.id,
          sql`coalesce(${taskChanges.noteId}, ${tasks.sourceNoteId})`,
        ),
        eq(notes.status, 'filed'),
      ),
    )
    .where(
      and(
        eq(tasks.userId, USER_ID),
        matchIds(tasks.id, sql.placeholder('taskIds')),
      ),
    )
    .orderBy(taskChanges.createdAt)
    .prepare('list_task_statements'),
);

/** Maps a task id to the latest filed note that created or changed the task. */
async function findLatestStatements(
  executor: QueryExecutor,
  userId: string,
  taskIds: string[],
): Promise<Map<string, Statement>> {
  if (taskIds.length === 0) {
    return new Map();
  }
  const rows = await getStatementsQuery(executor).execute({ userId, taskIds });
  return new Map(
    rows.map(({ taskId, noteId, capturedAt, creation, change }) => {
      const { savedAt, sourceSpan } = change ?? creation;
      const source = { type: 'note', id: noteId, sourceSpan } as const;
      return [taskId, { source, statedAt: capturedAt, savedAt }];
    }),
  );
}

/**
 * The result lists up to `limit` undeleted tasks that meet `condition`: open ones
 * first, then those that hold a term, then by due time or latest completion.
 */
export function prepareTaskRecords(
  executor: QueryExecutor,
  statementName: string,
  condition: SQL | undefined,
): (values: TaskQueryValues) => Promise<RecordList<TaskRecord>> {
  const isMatch = matchQuery(tasks.searchVector, SEARCH_QUERY).as('is_match');
  const isOpen = sql<boolean>`${tasks.status} = 'open'`.as('is_open');
  const query = executor
    .select({
      id: tasks.id,
      editedAt: tasks.editedAt,
      createdAt: tasks.createdAt,
      totalCount: sql<number>`(count(*) OVER ())::int`,
      fields: {
        clientId: tasks.clientId,
        title: tasks.title,
        dueAt: tasks.dueAt,
        isOpen,
        isMatch,
      },
    })
    .from(tasks)
    .where(
      and(eq(tasks.userId, USER_ID), ne(tasks.status, 'deleted'), condition),
    )
    .orderBy(
      desc(isOpen),
      desc(isMatch),
      desc(tasks.completedAt),
      tasks.dueAt,
      tasks.title,
    )
    .limit(sql.placeholder('limit'))
    .prepare(statementName);

  return async values => {
    const rows = await query.execute(values);
    const statements = await findLatestStatements(
      executor,
      values.userId,
      rows.map(row => row.id),
    );

    const records = rows.map(
      ({ id, editedAt, createdAt, fields }): TaskRecord => {
        const statement = statements.get(id);
        if (statement && (editedAt === null || editedAt < statement.savedAt)) {
          const { source, statedAt } = statement;
          return { ...fields, kind: 'task', source, statedAt };
        }
        // No note states a task that the agent entered or edited.
        const source = { type: 'task', id, sourceSpan: null } as const;
        return {
          ...fields,
          kind: 'task',
          source,
          statedAt: editedAt ?? createdAt,
        };
      },
    );
    return { records, totalCount: rows[0]?.totalCount ?? 0 };
  };
}
