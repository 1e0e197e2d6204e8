import { drizzle } from 'drizzle-orm/node-postgres';
import { COLUMN_CASING, type Database, type Transaction } from './connection';
import { isConnectionError } from './isConnectionError';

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
    const connection = drizzle({ client, casing: COLUMN_CASING });
    const result = await connection.transaction(operation);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction may still be open on the connection.
    const shouldDestroy = isConnectionError(error);
    client.release(shouldDestroy);
    throw error;
  }
}
