import { dropDatabase } from '../../../dev/databaseAdmin';

export default async function dropTemplateDatabase() {
  await dropDatabase(process.env.TEMPLATE_DATABASE_NAME);
}
