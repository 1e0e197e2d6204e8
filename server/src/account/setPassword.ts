import type { SetPasswordBody } from '@curbnote/common';
import { eq } from 'drizzle-orm';
import { hashSecret, verifySecret } from '../auth/hashing';
import type { RateLimiter } from '../auth/rateLimiters';
import type { UserRow } from '../auth/requireSession';
import {
  isSessionRevoked,
  revokeOtherSessions,
  type SessionRow,
} from '../auth/sessions';
import type { AuthDependencies } from '../auth/types';
import { runUserTransaction } from '../database/runUserTransaction';
import { users } from '../database/schema';
import { ApiError, createSessionExpiredError } from '../http/ApiError';

const PASSWORD_RESET_WINDOW_MS = 10 * 60 * 1000;

function isRecentCodeSignIn(session: SessionRow, now: Date): boolean {
  const ageMs = now.getTime() - session.createdAt.getTime();
  return session.method === 'code' && ageMs <= PASSWORD_RESET_WINDOW_MS;
}

async function assertCurrentPassword(
  failureLimiter: RateLimiter,
  user: UserRow,
  currentPassword: string,
): Promise<void> {
  await failureLimiter.consumePoint(user.id);
  if (!(await verifySecret(currentPassword, user.passwordHash))) {
    throw new ApiError(
      'wrong_credentials',
      'That is not your current password.',
    );
  }
  await failureLimiter.refundPoint(user.id);
}

/**
 * Stores `newPassword` and revokes every session but `session`. A recent code
 * sign-in may omit `currentPassword`, but a wrong one is always rejected.
 */
export async function setPassword(
  { database, clock, rateLimiters }: AuthDependencies,
  user: UserRow,
  session: SessionRow,
  { newPassword, currentPassword }: SetPasswordBody,
): Promise<void> {
  const { passwordFailures } = rateLimiters;
  const hasPassword = user.passwordHash !== null;
  if (hasPassword && currentPassword) {
    await assertCurrentPassword(passwordFailures, user, currentPassword);
  } else if (!isRecentCodeSignIn(session, clock.getNow())) {
    throw new ApiError(
      'wrong_credentials',
      hasPassword
        ? 'Enter your current password.'
        : 'To set a password, first confirm your email with a new code.',
    );
  }
  // Failed guesses of a forgotten password must not block the new one.
  await passwordFailures.resetPoints(user.email);
  const passwordHash = await hashSecret(newPassword);
  await runUserTransaction(database, user.id, async transaction => {
    // A code sign-in or another password change may have committed meanwhile.
    if (await isSessionRevoked(transaction, session)) {
      throw createSessionExpiredError();
    }
    await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, user.id));
    await revokeOtherSessions(transaction, session);
  });
}
