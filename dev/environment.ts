import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/curbnote_dev';

/** Adds the variables of .env that the environment does not already set. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(PROJECT_DIRECTORY, '.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
}

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL must be a URL like ${DEFAULT_DATABASE_URL}.`);
  }
  return databaseUrl;
}
