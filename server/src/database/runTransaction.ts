import { drizzle } from 'drizzle-orm/node-postgres';
import { COLUMN_CASING, type Database, type Transaction } from './connection';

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
    return await connection.transaction(operation);
  } finally {
    client.release();
  }
}
