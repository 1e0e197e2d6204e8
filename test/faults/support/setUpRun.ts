import { generateDatabaseName } from '../../../dev/databaseAdmin';
import { loadEnvironmentFile } from '../../../dev/environment';
import { deleteStorage } from './storage';

/** Jest's global set-up: names the database that each scenario creates and drops. */
export default function setUpRun() {
  loadEnvironmentFile();
  process.env.FAULT_DATABASE_NAME = generateDatabaseName('faults');

  // Jest runs no teardown for an interrupted run.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => deleteStorage().finally(() => process.exit(1)));
  }
}
