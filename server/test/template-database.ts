import { dropDatabase, migrateDatabase, siblingUrl } from '../../dev/database';
import { connectionConfig } from '../adapters/postgres/connection';
import { createTestDatabase } from './stores';

/** Migrates one database for `openTestStore` to clone, and passes its name to the workers in the environment. */
export async function createTemplateDatabase() {
  const { url } = await createTestDatabase();
  await migrateDatabase(url);
  process.env.TEST_TEMPLATE_DATABASE = connectionConfig(url).database;
}

export const dropTemplateDatabase = () => dropDatabase(siblingUrl(process.env.TEST_TEMPLATE_DATABASE));
