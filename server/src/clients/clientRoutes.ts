import {
  clientNameBodySchema,
  clientSchema,
  createClientBodySchema,
  createPageSchema,
  idParamsSchema,
  mergeClientBodySchema,
  pageQuerySchema,
} from '@curbnote/common';
import { z } from 'zod';
import { runUserTransaction } from '../database/runUserTransaction';
import type { RoutePlugin } from '../http/types';
import { erasePendingFiles } from '../recordings/pendingErasures';
import {
  getClient,
  insertClient,
  listClients,
  renameClient,
} from './clientQueries';
import { deleteClient } from './deleteClient';
import { mergeClient } from './mergeClient';

export const clientRoutes: RoutePlugin = async (server, dependencies) => {
  const { database, clock } = dependencies;

  server.get(
    '/clients',
    {
      schema: {
        summary: 'List clients by name, with their current facts',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(clientSchema) },
      },
    },
    ({ user, query }) => listClients(database, user.id, query),
  );

  server.post(
    '/clients',
    {
      schema: {
        summary: 'Create a client; a repeated id updates that client',
        body: createClientBodySchema,
        response: { 200: clientSchema },
      },
    },
    ({ user, body }) =>
      runUserTransaction(database, user.id, transaction =>
        insertClient(transaction, user.id, body.name, clock.getNow(), body.id),
      ),
  );

  server.get(
    '/clients/:id',
    {
      schema: {
        summary: 'Read a client with its current facts',
        params: idParamsSchema,
        response: { 200: clientSchema },
      },
    },
    ({ user, params }) => getClient(database, user.id, params.id),
  );

  server.patch(
    '/clients/:id',
    {
      schema: {
        summary: 'Rename a client',
        params: idParamsSchema,
        body: clientNameBodySchema,
        response: { 200: clientSchema },
      },
    },
    ({ user, params, body }) =>
      runUserTransaction(database, user.id, transaction =>
        renameClient(
          transaction,
          user.id,
          params.id,
          body.name,
          clock.getNow(),
        ),
      ),
  );

  server.post(
    '/clients/:id/merge',
    {
      schema: {
        summary: 'Merge a client into another, and return the target',
        params: idParamsSchema,
        body: mergeClientBodySchema,
        response: { 200: clientSchema },
      },
    },
    ({ user, params, body }) =>
      runUserTransaction(database, user.id, transaction =>
        mergeClient(
          transaction,
          user.id,
          params.id,
          body.targetClientId,
          clock.getNow(),
        ),
      ),
  );

  server.delete(
    '/clients/:id',
    {
      schema: {
        summary: 'Delete a client and the records that are only theirs',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ user, params, log }, reply) => {
      const storagePaths = await runUserTransaction(
        database,
        user.id,
        transaction =>
          deleteClient(transaction, user.id, params.id, clock.getNow()),
      );
      await erasePendingFiles(dependencies, log, storagePaths);
      return reply.status(204).send();
    },
  );
};
