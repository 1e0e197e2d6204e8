import {
  createFactBodySchema,
  factDetailSchema,
  idParamsSchema,
  updateFactBodySchema,
} from '@curbnote/common';
import { z } from 'zod';
import { runUserTransaction } from '../database/runUserTransaction';
import type { RoutePlugin } from '../http/types';
import { deleteFact, saveManualFact } from './factEdits';
import { getFactDetail } from './factQueries';

export const factRoutes: RoutePlugin = async (server, { database, clock }) => {
  server.post(
    '/clients/:id/facts',
    {
      schema: {
        summary: 'Add a fact to a client, or a version to the same fact',
        params: idParamsSchema,
        body: createFactBodySchema,
        response: { 200: factDetailSchema },
      },
    },
    ({ user, params, body }) =>
      runUserTransaction(database, user.id, transaction =>
        saveManualFact(
          transaction,
          user,
          { ...body, clientId: params.id },
          clock.getNow(),
        ),
      ),
  );

  server.get(
    '/facts/:id',
    {
      schema: {
        summary: 'Read a fact with its versions',
        params: idParamsSchema,
        response: { 200: factDetailSchema },
      },
    },
    ({ user, params }) => getFactDetail(database, user.id, params.id),
  );

  server.patch(
    '/facts/:id',
    {
      schema: {
        summary: 'Correct a fact by adding a version',
        params: idParamsSchema,
        body: updateFactBodySchema,
        response: { 200: factDetailSchema },
      },
    },
    ({ user, params, body }) =>
      runUserTransaction(database, user.id, async transaction => {
        const fact = await getFactDetail(transaction, user.id, params.id);
        return saveManualFact(
          transaction,
          user,
          { ...fact, value: body.value },
          clock.getNow(),
        );
      }),
  );

  server.delete(
    '/facts/:id',
    {
      schema: {
        summary: 'Delete a fact and keep its history',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ user, params }, reply) => {
      await runUserTransaction(database, user.id, transaction =>
        deleteFact(transaction, user.id, params.id, clock.getNow()),
      );
      return reply.status(204).send();
    },
  );
};
