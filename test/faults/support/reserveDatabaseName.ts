import { dropDatabase, generateDatabaseName } from '../../../dev/databaseAdmin';
import { loadEnvironmentFile } from '../../../dev/environment';

/** Jest's global set-up: names the database that each scenario creates and drops. */
export default function reserveDatabaseName() {
  loadEnvironmentFile();
  const databaseName = generateDatabaseName('faults');
  process.env.FAULT_DATABASE_NAME = databaseName;

  // Jest runs no teardown for an interrupted run.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () =>
      dropDatabase(databaseName).finally(() => process.exit(1)),
    );
  }
}
