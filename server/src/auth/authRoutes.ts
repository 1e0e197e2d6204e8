import {
  authResultSchema,
  loginBodySchema,
  requestCodeBodySchema,
  signUpBodySchema,
  verifyCodeBodySchema,
} from '@curbnote/common';
import { z } from 'zod';
import type { RoutePlugin } from '../http/types';
import { requestSignInCode, signInWithCode } from './codeSignIn';
import { signInWithPassword, signUpWithPassword } from './passwordSignIn';
import { getNetworkId } from './rateLimiters';

const SIGN_IN_BODY_MAX_BYTES = 64 * 1024;

export const authRoutes: RoutePlugin = async (server, serverDependencies) => {
  const { rateLimiters } = server;
  const dependencies = { ...serverDependencies, rateLimiters };

  server.addHook('onRoute', route => {
    route.bodyLimit = SIGN_IN_BODY_MAX_BYTES;
  });
  server.addHook('onRequest', async request => {
    await rateLimiters.signInByNetwork.consumePoint(getNetworkId(request.ip));
  });

  server.post(
    '/auth/signup',
    {
      schema: {
        summary: 'Create an account with a password',
        body: signUpBodySchema,
        response: { 200: authResultSchema },
      },
    },
    ({ body }) => signUpWithPassword(dependencies, body),
  );

  server.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in with a password',
        body: loginBodySchema,
        response: { 200: authResultSchema },
      },
    },
    ({ body }) => signInWithPassword(dependencies, body),
  );

  server.post(
    '/auth/code/request',
    {
      schema: {
        summary: 'Email a sign-in code',
        body: requestCodeBodySchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ body }, reply) => {
      await requestSignInCode(dependencies, body.email);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/code/verify',
    {
      schema: {
        summary: 'Sign in with a code, creating the account if there is none',
        body: verifyCodeBodySchema,
        response: { 200: authResultSchema },
      },
    },
    ({ body }) => signInWithCode(dependencies, body),
  );
};
