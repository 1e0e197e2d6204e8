import { randomBytes } from 'node:crypto';
import {
  Client,
  type DatabaseError,
  escapeIdentifier,
  type QueryResult,
} from 'pg';
import { getDatabaseUrl } from './environment';

const CONNECTION_TIMEOUT_MS = 10_000;
const MISSING_DATABASE_CODE = '3D000';

/** Returns `serverUrl` with its database replaced by `databaseName`. */
export function buildDatabaseUrl(
  databaseName: string,
  serverUrl: string = getDatabaseUrl(),
): string {
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

export function generateDatabaseName(purpose: string): string {
  return `curbnote_${purpose}_${randomBytes(6).toString('hex')}`;
}

async function connectToDatabase(databaseUrl: string): Promise<Client> {
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}): start it, or set DATABASE_URL to a running server.`,
      { cause },
    );
  }
}

export async function runAdminQuery(
  statement: string,
  parameters: string[] = [],
  serverUrl?: string,
): Promise<QueryResult> {
  const client = await connectToDatabase(
    buildDatabaseUrl('postgres', serverUrl),
  );
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
  serverUrl?: string,
): Promise<void> {
  await runAdminQuery(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE ${escapeIdentifier(templateName)}`,
    [],
    serverUrl,
  );
}

/** An existing database needs no right beyond connecting to it. */
export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    const client = await connectToDatabase(databaseUrl);
    await client.end();
  } catch (error) {
    const { code } = (error as Error).cause as DatabaseError;
    if (code !== MISSING_DATABASE_CODE) {
      throw error;
    }
    const databaseName = decodeURI(new URL(databaseUrl).pathname.slice(1));
    await createDatabase(databaseName, 'template0', databaseUrl).catch(
      (cause: Error) => {
        throw new Error(
          `Cannot create the database that DATABASE_URL names (${cause.message}).`,
          { cause },
        );
      },
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
