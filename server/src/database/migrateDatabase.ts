import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { type Database, ignoreConnectionError } from './connection';

const MIGRATION_LOCK_ID = 1;

/** Applies pending migrations. An advisory lock serializes concurrent instances. */
export async function migrateDatabase(database: Database): Promise<void> {
  // Not a pooled connection: a migration can outlast the pool's query timeout.
  const { connectionString, connectionTimeoutMillis } =
    database.$client.options;
  const client = new Client({ connectionString, connectionTimeoutMillis });
  client.on('error', ignoreConnectionError);
  await client.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle({ client }), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
  } finally {
    // Closing the connection releases its advisory lock.
    await client.end();
  }
}
