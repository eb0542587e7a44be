import { dropDatabase } from '../databaseAdministration';
import { createTestDatabase, startServerOnDatabase } from './testServer';

/** Migrates one template database, which each test server clones. Returns the teardown. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const templateName = await createTestDatabase();
  const server = await startServerOnDatabase(templateName);
  await server.close();

  process.env.TEST_TEMPLATE_DATABASE = templateName;
  return () => dropDatabase(templateName);
}
