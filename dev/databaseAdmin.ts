import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier, type QueryResult } from 'pg';
import { getDatabaseUrl } from './environment';

/** Returns DATABASE_URL with its database replaced by `databaseName`. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export function generateDatabaseName(purpose: string): string {
  return `curbnote_${purpose}_${randomBytes(6).toString('hex')}`;
}

async function connectToServer(): Promise<Client> {
  try {
    const client = new Client({
      connectionString: buildDatabaseUrl('postgres'),
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}): start it, or set DATABASE_URL to a running server.`,
    );
  }
}

export async function runAdminQuery(
  statement: string,
  parameters: string[] = [],
): Promise<QueryResult> {
  const client = await connectToServer();
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  await runAdminQuery(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE ${escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
