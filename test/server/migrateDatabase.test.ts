import {
  buildDatabaseUrl,
  createDatabase,
  dropDatabase,
  generateDatabaseName,
} from '../../dev/databaseAdmin';
import {
  closeDatabase,
  openDatabase,
} from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrateDatabase';
import { users } from '../../server/src/database/schema';

const databaseName = generateDatabaseName('test');
let database;

beforeAll(async () => {
  await createDatabase(databaseName);
  database = openDatabase(buildDatabaseUrl(databaseName));
});

afterAll(async () => {
  await closeDatabase(database);
  await dropDatabase(databaseName);
});

test('several instances can migrate an empty database at once', async () => {
  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);

  expect(await database.$count(users)).toBe(0);
});
