import {
  createPageSchema,
  createTaskBodySchema,
  idParamsSchema,
  listTasksQuerySchema,
  taskSchema,
  updateTaskBodySchema,
} from '@curbnote/common';
import { getClient } from '../clients/clientQueries';
import { runUserTransaction } from '../database/runUserTransaction';
import type { RoutePlugin } from '../http/types';
import { getTask, listTasks, saveManualTask, updateTask } from './taskQueries';

export const taskRoutes: RoutePlugin = async (server, { database, clock }) => {
  server.get(
    '/tasks',
    {
      schema: {
        summary: 'List tasks by due time, undated last',
        querystring: listTasksQuerySchema,
        response: { 200: createPageSchema(taskSchema) },
      },
    },
    async ({ user, query }) => {
      if (query.clientId) {
        await getClient(database, user.id, query.clientId);
      }
      return listTasks(database, user.id, query);
    },
  );

  server.get(
    '/tasks/:id',
    {
      schema: {
        summary: 'Read a task',
        params: idParamsSchema,
        response: { 200: taskSchema },
      },
    },
    ({ user, params }) => getTask(database, user.id, params.id),
  );

  server.post(
    '/tasks',
    {
      schema: {
        summary: 'Create a task; a repeated id updates that task',
        body: createTaskBodySchema,
        response: { 200: taskSchema },
      },
    },
    ({ user, body }) =>
      runUserTransaction(database, user.id, async transaction => {
        if (body.clientId) {
          await getClient(transaction, user.id, body.clientId);
        }
        return saveManualTask(transaction, user.id, body, clock.getNow());
      }),
  );

  server.patch(
    '/tasks/:id',
    {
      schema: {
        summary: 'Edit, complete, delete or reopen a task',
        params: idParamsSchema,
        body: updateTaskBodySchema,
        response: { 200: taskSchema },
      },
    },
    ({ user, params, body }) =>
      runUserTransaction(database, user.id, transaction =>
        updateTask(
          transaction,
          user.id,
          params.id,
          { ...body, changedBy: 'user' },
          clock.getNow(),
        ),
      ),
  );
};
