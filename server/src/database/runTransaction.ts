import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import { COLUMN_CASING, type Database, type Transaction } from './connection';
import { isConnectionError } from './isConnectionError';
import { memoizeByObject } from './memoizeByObject';

/** A Drizzle instance caches column names, so each client keeps its own. */
const getConnection = memoizeByObject((client: PoolClient) =>
  drizzle({ client, casing: COLUMN_CASING }),
);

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
    const result = await getConnection(client).transaction(operation);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction may still be open on the connection.
    const shouldDestroy = isConnectionError(error);
    client.release(shouldDestroy);
    throw error;
  }
}
