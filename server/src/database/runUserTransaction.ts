import { eq } from 'drizzle-orm';
import { createSessionExpiredError } from '../http/ApiError';
import type { Database, Transaction } from './connection';
import { runTransaction } from './runTransaction';
import { users } from './schema';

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
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) {
      throw createSessionExpiredError();
    }
    return operation(transaction);
  });
}
