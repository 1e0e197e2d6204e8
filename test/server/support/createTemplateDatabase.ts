import {
  buildDatabaseUrl,
  createDatabase,
  generateDatabaseName,
} from '../../../dev/databaseAdmin';
import { loadEnvironmentFile } from '../../../dev/environment';
import {
  closeDatabase,
  openDatabase,
} from '../../../server/src/database/connection';
import { migrateDatabase } from '../../../server/src/database/migrateDatabase';

/** Jest's global set-up: migrates the database that each test file clones. */
export default async function createTemplateDatabase() {
  loadEnvironmentFile();
  const templateName = generateDatabaseName('template');
  await createDatabase(templateName);
  const database = openDatabase(buildDatabaseUrl(templateName));
  await migrateDatabase(database);
  await closeDatabase(database);
  process.env.TEMPLATE_DATABASE_NAME = templateName;
}
