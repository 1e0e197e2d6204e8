import type { AuthResult, VerifyCodeBody } from '@curbnote/common';
import { eq } from 'drizzle-orm';
import { serializeUser } from '../account/serializeUser';
import type { Transaction } from '../database/connection';
import { runTransaction } from '../database/runTransaction';
import { users } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { hashSecret, verifySecret } from './hashing';
import type { UserRow } from './requireSession';
import { createSession, revokeAllSessions } from './sessions';
import {
  claimCodeAttempt,
  consumeCode,
  generateCode,
  storeCode,
} from './signInCodes';
import type { AuthDependencies } from './types';

/** Never reads `users`, so it cannot reveal whether the account exists. */
export async function requestSignInCode(
  { database, clock, mailer, rateLimiters }: AuthDependencies,
  email: string,
): Promise<void> {
  await rateLimiters.codeBurstByEmail.consumePoint(email);
  await rateLimiters.codeDailyByEmail.consumePoint(email);
  const code = generateCode();
  const codeHash = await hashSecret(code);
  try {
    await mailer.sendSignInCode(email, code);
  } catch (cause) {
    // Retries during an SMTP outage must not block the email for a day.
    await rateLimiters.codeDailyByEmail.refundPoint(email);
    throw new ApiError(
      'mail_error',
      'We could not send the email. Check the address and try again.',
      { cause },
    );
  }
  // Stored last, so that a failed resend leaves the previous code valid.
  await storeCode(database, email, codeHash, clock.getNow());
}

function createWrongCodeError(): ApiError {
  return new ApiError(
    'wrong_credentials',
    'That code is wrong or has expired. Check the latest email, or get a new code.',
  );
}

/**
 * Anyone can sign up with an address that is not theirs, so the first proof of
 * ownership removes the password and the sessions that came before it.
 */
async function markEmailVerified(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<UserRow> {
  await revokeAllSessions(transaction, userId);
  const [user] = await transaction
    .update(users)
    .set({ emailVerifiedAt: now, passwordHash: null })
    .where(eq(users.id, userId))
    .returning();
  return user;
}

/** Creates the account if `email` has none. */
export async function signInWithCode(
  { database, clock }: AuthDependencies,
  { email, code, timezone }: VerifyCodeBody,
): Promise<AuthResult> {
  const now = clock.getNow();
  const codeHash = await claimCodeAttempt(database, email, now);
  const isMatch = await verifySecret(code, codeHash);
  if (codeHash === null || !isMatch) {
    throw createWrongCodeError();
  }
  return runTransaction(database, async transaction => {
    // Locks the user before the code, in the same order as account deletion.
    const [storedUser] = await transaction
      .insert(users)
      .values({ email, timezone, emailVerifiedAt: now, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { timezone } })
      .returning();
    if (!(await consumeCode(transaction, email, codeHash))) {
      throw createWrongCodeError();
    }
    const user = storedUser.emailVerifiedAt
      ? storedUser
      : await markEmailVerified(transaction, storedUser.id, now);
    return {
      token: await createSession(transaction, user.id, 'code', now),
      user: serializeUser(user),
      passwordRemoved: user.passwordHash !== storedUser.passwordHash,
    };
  });
}
