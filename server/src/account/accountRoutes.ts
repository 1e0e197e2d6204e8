import {
  setPasswordBodySchema,
  updateAccountBodySchema,
  userSchema,
} from '@curbnote/common';
import { z } from 'zod';
import { revokeSession } from '../auth/sessions';
import type { RoutePlugin } from '../http/types';
import { deleteAccount } from './deleteAccount';
import { serializeUser } from './serializeUser';
import { setPassword } from './setPassword';
import { updateAccount } from './updateAccount';

export const accountRoutes: RoutePlugin = async (
  server,
  serverDependencies,
) => {
  const { rateLimiters } = server;
  const dependencies = { ...serverDependencies, rateLimiters };

  server.post(
    '/auth/logout',
    {
      schema: {
        summary: 'Revoke the current session',
        response: { 204: z.undefined() },
      },
    },
    async ({ session }, reply) => {
      await revokeSession(dependencies.database, session);
      return reply.status(204).send();
    },
  );

  server.get(
    '/account',
    { schema: { summary: 'Read the account', response: { 200: userSchema } } },
    ({ user }) => serializeUser(user),
  );

  server.patch(
    '/account',
    {
      schema: {
        summary: 'Change the settings, or acknowledge the AI notice',
        body: updateAccountBodySchema,
        response: { 200: userSchema },
      },
    },
    async ({ user, body }) =>
      serializeUser(await updateAccount(dependencies, user.id, body)),
  );

  server.put(
    '/account/password',
    {
      schema: {
        summary: 'Set the password and revoke the other sessions',
        body: setPasswordBodySchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ user, session, body }, reply) => {
      await setPassword(dependencies, user, session, body);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account with all its rows and recordings',
        response: { 204: z.undefined() },
      },
    },
    async ({ user, log }, reply) => {
      await deleteAccount(dependencies, user, log);
      return reply.status(204).send();
    },
  );
};
