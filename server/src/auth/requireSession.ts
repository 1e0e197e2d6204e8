import type { FastifyInstance, onRequestAsyncHookHandler } from 'fastify';
import type { users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { ApiError, createSessionExpiredError } from '../http/ApiError';
import { createSessionAuthenticator, type SessionRow } from './sessions';

export type UserRow = typeof users.$inferSelect;

declare module 'fastify' {
  interface FastifyRequest {
    /** The owner of the bearer token. */
    user: UserRow;
    session: SessionRow;
  }
  interface FastifyInstance {
    /** The `onRequest` hook of every route that reaches the AI provider. */
    requireProviderAccess: onRequestAsyncHookHandler;
  }
}

/** Makes every route of `scope` require a bearer token. */
export function requireSession(
  scope: FastifyInstance,
  { database, clock }: ServerDependencies,
): void {
  const authenticateToken = createSessionAuthenticator(database);

  scope.decorateRequest('user');
  scope.decorateRequest('session');
  scope.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const row = token && (await authenticateToken(token, clock.getNow()));
    if (!row) {
      throw createSessionExpiredError();
    }
    request.user = row.user;
    request.session = row.session;
  });
  scope.decorate('requireProviderAccess', async request => {
    if (request.user.aiNoticeAckAt === null) {
      throw new ApiError('notice_required', 'Agree to the AI notice first.');
    }
    await scope.rateLimiters.providerByUser.consumePoint(request.user.id);
  });
}
