import { randomInt } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@curbnote/common';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection';
import { signInCodes } from '../database/schema';

const MAX_ATTEMPT_COUNT = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * 60 * 1000;

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Replaces the previous code of `email`. */
export async function storeCode(
  database: Database,
  email: string,
  codeHash: string,
  now: Date,
): Promise<void> {
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MS);
  const values = { codeHash, expiresAt, attemptCount: 0 };
  await database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

/**
 * Counts an attempt and returns the hash to compare with, in one statement, so
 * that parallel guesses cannot pass the limit. Null if no code is usable.
 */
export async function claimCodeAttempt(
  database: Database,
  email: string,
  now: Date,
): Promise<string | null> {
  const [row] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning({ codeHash: signInCodes.codeHash });
  return row?.codeHash ?? null;
}

/** Deletes the code. False if another request has used or replaced it. */
export async function consumeCode(
  transaction: Transaction,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await transaction
    .delete(signInCodes)
    .where(
      and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)),
    );
  return rowCount === 1;
}

export async function deleteExpiredCodes(
  database: Database,
  now: Date,
): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}
