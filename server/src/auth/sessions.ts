import { randomBytes } from 'node:crypto';
import { and, eq, lte, ne, sql } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../database/connection';
import { sessions, users } from '../database/schema';
import { computeSha256 } from './hashing';

const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;
/** `lastUsedAt` is written at most this often, so most requests only read. */
const SESSION_RENEWAL_INTERVAL_MS = 60 * 60 * 1000;

export type SessionRow = typeof sessions.$inferSelect;

type SessionAuthenticator = (
  token: string,
  now: Date,
) => Promise<{ session: SessionRow; user: typeof users.$inferSelect } | null>;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  executor: QueryExecutor,
  userId: string,
  method: SessionRow['method'],
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor.insert(sessions).values({
    tokenHash: computeSha256(token),
    userId,
    method,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}

/** The result finds and renews a token's session; null if it has expired. */
export function createSessionAuthenticator(
  database: Database,
): SessionAuthenticator {
  const sessionQuery = database
    .select({ session: sessions, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (token, now) => {
    const tokenHash = computeSha256(token);
    const [row] = await sessionQuery.execute({ tokenHash });
    if (!row) {
      return null;
    }
    const idleMs = now.getTime() - row.session.lastUsedAt.getTime();
    if (idleMs >= SESSION_IDLE_TIMEOUT_MS) {
      return null;
    }
    if (idleMs >= SESSION_RENEWAL_INTERVAL_MS) {
      await database
        .update(sessions)
        .set({ lastUsedAt: now })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return row;
  };
}

export async function isSessionRevoked(
  executor: QueryExecutor,
  { tokenHash }: SessionRow,
): Promise<boolean> {
  const sessionCount = await executor.$count(
    sessions,
    eq(sessions.tokenHash, tokenHash),
  );
  return sessionCount === 0;
}

export async function revokeSession(
  executor: QueryExecutor,
  { tokenHash }: SessionRow,
): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function revokeOtherSessions(
  executor: QueryExecutor,
  { userId, tokenHash }: SessionRow,
): Promise<void> {
  await executor
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
}

export async function revokeAllSessions(
  executor: QueryExecutor,
  userId: string,
): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.userId, userId));
}

export async function deleteExpiredSessions(
  database: Database,
  now: Date,
): Promise<void> {
  const cutoff = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
  await database.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
}
