import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { USER_ID } from '../../database/placeholders';
import { tasks } from '../../database/schema';
import { matchQuery, type RecordQueryValues, SEARCH_QUERY } from './conditions';
import type { RecordList, Statement, TaskRecord } from './Evidence';
import { listTaskStatements, type TaskStatement } from './listTaskStatements';

type TaskQueryValues = RecordQueryValues & { limit: number };

/** Returns the statements that the current state of `task` comes from. */
function selectStatements(
  task: { id: string; editedAt: Date | null; createdAt: Date },
  statements: TaskStatement[],
): Pick<TaskRecord, 'source' | 'statedAt' | 'titleStatement'> {
  const { id, editedAt, createdAt } = task;
  // No note states a task that the agent entered or edited.
  const manualStatement: Statement = {
    source: { type: 'task', id, sourceSpan: null },
    statedAt: editedAt ?? createdAt,
  };
  const noteStatements = statements.filter(
    ({ taskId, savedAt }) =>
      taskId === id && (editedAt === null || editedAt < savedAt),
  );
  const titleStatement =
    noteStatements.find(({ isChange }) => !isChange) ?? manualStatement;
  const latestChange = noteStatements.findLast(({ isChange }) => isChange);
  const { source, statedAt } = latestChange ?? titleStatement;
  return { source, statedAt, titleStatement: latestChange && titleStatement };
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
    const statements = await listTaskStatements(
      executor,
      values.userId,
      rows.map(row => row.id),
    );

    const records = rows.map((row): TaskRecord => ({
      kind: 'task',
      ...row.fields,
      ...selectStatements(row, statements),
    }));
    return { records, totalCount: rows[0]?.totalCount ?? 0 };
  };
}
