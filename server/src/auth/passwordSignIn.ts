import type { AuthResult, LoginBody, SignUpBody } from '@curbnote/common';
import { eq } from 'drizzle-orm';
import { serializeUser } from '../account/serializeUser';
import { runTransaction } from '../database/runTransaction';
import { users } from '../database/schema';
import { ApiError } from '../http/ApiError';
import { hashSecret, verifySecret } from './hashing';
import { createSession } from './sessions';
import type { AuthDependencies } from './types';

function createWrongPasswordError(): ApiError {
  return new ApiError('wrong_credentials', 'Wrong email or password.');
}

export async function signUpWithPassword(
  { database, clock }: AuthDependencies,
  { email, password, timezone }: SignUpBody,
): Promise<AuthResult> {
  const passwordHash = await hashSecret(password);
  const now = clock.getNow();
  return runTransaction(database, async transaction => {
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash, timezone, createdAt: now })
      .onConflictDoNothing({ target: users.email })
      .returning();
    if (!user) {
      throw new ApiError(
        'email_taken',
        'That email already has an account. Sign in instead.',
      );
    }
    const token = await createSession(transaction, user.id, 'password', now);
    return { token, user: serializeUser(user), passwordRemoved: false };
  });
}

export async function signInWithPassword(
  { database, clock, rateLimiters }: AuthDependencies,
  { email, password }: LoginBody,
): Promise<AuthResult> {
  // Counted first and refunded on success, so parallel guesses count too.
  await rateLimiters.passwordFailures.consumePoint(email);
  const [credentials] = await database
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  if (!(await verifySecret(password, credentials?.passwordHash))) {
    throw createWrongPasswordError();
  }
  await rateLimiters.passwordFailures.refundPoint(email);

  const now = clock.getNow();
  return runTransaction(database, async transaction => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.email, email))
      .for('no key update');
    // The password may have been changed or removed during verification.
    if (user?.passwordHash !== credentials.passwordHash) {
      throw createWrongPasswordError();
    }
    const token = await createSession(transaction, user.id, 'password', now);
    return { token, user: serializeUser(user), passwordRemoved: false };
  });
}
