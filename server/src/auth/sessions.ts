import { createHash, randomBytes } from 'node:crypto';
import type { QueryExecutor } from '../database/connection';
import { sessions } from '../database/schema';

export type SessionRow = typeof sessions.$inferSelect;

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  executor: QueryExecutor,
  userId: string,
  method: SessionRow['method'],
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor.insert(sessions).values({
    tokenHash: hashToken(token),
    userId,
    method,
    createdAt: now,
    lastUsedAt: now,
  });
  return token;
}
