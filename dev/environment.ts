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
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}
