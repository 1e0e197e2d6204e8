import { eq } from 'drizzle-orm';
import { createSessionExpiredError } from '../http/ApiError';
import type { Database, Transaction } from './connection';
import { memoizeByObject } from './memoizeByObject';
import { USER_ID } from './placeholders';
import { runTransaction } from './runTransaction';
import { users } from './schema';

const getLockQuery = memoizeByObject((transaction: Transaction) =>
  transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, USER_ID))
    .for('no key update')
    .prepare('lock_user'),
);

/**
 * Runs `operation` in a transaction that holds a lock on the user's row. One
 * user's writes therefore run in sequence, on any instance, and none can
 * follow the deletion of the account.
 */
export function runUserTransaction<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction => {
    const [user] = await getLockQuery(transaction).execute({ userId });
    if (!user) {
      throw createSessionExpiredError();
    }
    return operation(transaction);
  });
}
