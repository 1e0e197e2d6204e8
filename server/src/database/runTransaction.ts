import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import { COLUMN_CASING, type Database, type Transaction } from './connection';
import { isConnectionError } from './isConnectionError';
import { memoizeByObject } from './memoizeByObject';

/** One instance for each client, so that its prepared queries outlive a transaction. */
const getConnection = memoizeByObject((client: PoolClient) =>
  drizzle({ client, casing: COLUMN_CASING }),
);

/** Returns false when the connection failed, so the transaction may be open. */
async function rollBackTransaction(client: PoolClient): Promise<boolean> {
  try {
    await client.query('ROLLBACK');
    return true;
  } catch {
    return false;
  }
}

/**
 * Use this, not `database.transaction`: Drizzle never releases a connection on
 * which BEGIN fails, so dropped connections would exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(getConnection(client));
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction may still be open on the connection.
    const shouldDestroy =
      isConnectionError(error) || !(await rollBackTransaction(client));
    client.release(shouldDestroy);
    throw error;
  }
}
