import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../dev/databases.js';
import { migrateDatabase } from '../src/db/client.js';

export const TEMPLATE_DATABASE_URL = getSiblingDatabaseUrl('test_template');

/** Migrates the template that every test file clones. */
export default async function createTemplateDatabase() {
  await dropDatabase(TEMPLATE_DATABASE_URL);
  await createDatabaseIfMissing(TEMPLATE_DATABASE_URL);
  await migrateDatabase(TEMPLATE_DATABASE_URL);
  return () => dropDatabase(TEMPLATE_DATABASE_URL);
}
