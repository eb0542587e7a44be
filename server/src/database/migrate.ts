import { Migrator } from 'kysely';

import type { Database } from './database';
import { migrations } from './migrations';

/** Applies pending migrations. Kysely holds an advisory lock, so concurrent processes migrate once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) {
    throw error instanceof Error ? error : new Error('migration failed', { cause: error });
  }
}
