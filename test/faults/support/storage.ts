import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildDatabaseUrl,
  createDatabase,
  dropDatabase,
} from '../../../dev/databaseAdmin';

function getRecordingsDirectory() {
  return path.join(tmpdir(), process.env.FAULT_DATABASE_NAME);
}

/** Creates the run's database. The server creates the recordings directory. */
export async function createStorage() {
  await createDatabase(process.env.FAULT_DATABASE_NAME);
  return {
    databaseUrl: buildDatabaseUrl(process.env.FAULT_DATABASE_NAME),
    recordingsDirectory: getRecordingsDirectory(),
  };
}

export async function deleteStorage() {
  await dropDatabase(process.env.FAULT_DATABASE_NAME);
  await rm(getRecordingsDirectory(), { recursive: true, force: true });
}
