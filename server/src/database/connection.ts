import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
/** A new connection costs a handshake and has no prepared statements. */
const IDLE_CONNECTION_TIMEOUT_MS = 2 * 60 * 1000;
/** Releases the row locks of an instance that vanished mid-transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
/** Frees a connection whose peer vanished without closing it, as in a failover. */
const QUERY_TIMEOUT_MS = 60_000;

export const COLUMN_CASING = 'snake_case';

export type Database = NodePgDatabase & { $client: Pool };
/** A connection on which `runTransaction` has begun a transaction. */
export type Transaction = NodePgDatabase & { $client: PoolClient };
/** The database or a transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

/**
 * An unhandled `error` event would end the process. The pool discards a broken
 * connection by itself, and a query that was using it rejects with the cause.
 */
export function ignoreConnectionError(): void {}

export function openDatabase(
  databaseUrl: string,
  queryTimeoutMs: number = QUERY_TIMEOUT_MS,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return drizzle({ client: pool, casing: COLUMN_CASING });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}
