import type { Task } from '@curbnote/common';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection';
import { memoizeByObject } from '../database/memoizeByObject';
import { CLIENT_IDS, matchIds, USER_ID } from '../database/placeholders';
import { tasks } from '../database/schema';
import { serializeTask } from './taskQueries';

const getOpenTasksQuery = memoizeByObject((executor: QueryExecutor) =>
  executor
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.userId, USER_ID),
        eq(tasks.status, 'open'),
        or(
          sql`${sql.placeholder('includesAllClients')}`,
          isNull(tasks.clientId),
          matchIds(tasks.clientId, CLIENT_IDS),
        ),
      ),
    )
    .orderBy(tasks.dueAt, tasks.title, tasks.id)
    .prepare('list_open_tasks'),
);

/** Returns the open tasks of `clientIds` and those of no client, by due time. */
export async function listOpenTasks(
  executor: QueryExecutor,
  userId: string,
  clientIds: string[] | 'all',
): Promise<Task[]> {
  const rows = await getOpenTasksQuery(executor).execute({
    userId,
    includesAllClients: clientIds === 'all',
    clientIds: clientIds === 'all' ? [] : clientIds,
  });
  return rows.map(serializeTask);
}
