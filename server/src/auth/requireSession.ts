import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance, onRequestAsyncHookHandler } from 'fastify';
import { sessions, users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { ApiError, createSessionExpiredError } from '../http/ApiError';
import { hashToken } from './sessions';

export type UserRow = typeof users.$inferSelect;

declare module 'fastify' {
  interface FastifyRequest {
    /** The owner of the bearer token. */
    user: UserRow;
  }
  interface FastifyInstance {
    /** The `onRequest` hook of every route that reaches the AI provider. */
    requireProviderAccess: onRequestAsyncHookHandler;
  }
}

/** Makes every route of `scope` require a bearer token. */
export function requireSession(
  scope: FastifyInstance,
  { database }: ServerDependencies,
): void {
  const sessionQuery = database
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  scope.decorateRequest('user');
  scope.addHook('onRequest', async request => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const [row] = await sessionQuery.execute({ tokenHash: hashToken(token) });
    if (!row) {
      throw createSessionExpiredError();
    }
    request.user = row.user;
  });
  scope.decorate('requireProviderAccess', async request => {
    if (request.user.aiNoticeAckAt === null) {
      throw new ApiError('notice_required', 'Agree to the AI notice first.');
    }
  });
}
