import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { dropDatabase } from '../databaseAdministration';
import { ROOT_DIRECTORY } from '../environment';
import { createTestDatabase, startServerOnDatabase } from './testServer';

/** Compiles the server and migrates one template database, which each test server clones. Returns the teardown. */
export default async function prepareServerTests(): Promise<() => Promise<void>> {
  execFileSync(process.execPath, ['build.mjs'], { cwd: join(ROOT_DIRECTORY, 'server') });

  const templateName = await createTestDatabase();
  const server = await startServerOnDatabase(templateName);
  await server.close();

  process.env.TEST_TEMPLATE_DATABASE = templateName;
  return () => dropDatabase(templateName);
}
