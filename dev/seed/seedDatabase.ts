import type { ServiceContext } from '@cinque/server/context';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseName,
  hasDatabaseComment,
  setDatabaseComment,
} from '../databaseAdministration';

const SEED_IN_PROGRESS_COMMENT = 'Cinque demo data is incomplete';

/** Runs `insertRecords` unless the database has users. It spans many transactions, so a comment marks it as in progress. */
export async function seedEmptyDatabase(
  context: ServiceContext,
  insertRecords: (context: ServiceContext) => Promise<unknown>,
): Promise<void> {
  if (await context.database.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    return;
  }

  const databaseName = getDatabaseName(context.config.DATABASE_URL);
  await setDatabaseComment(databaseName, SEED_IN_PROGRESS_COMMENT);
  await insertRecords(context);
  await setDatabaseComment(databaseName, '');
}

/** Recreates a database whose seed did not finish. Call it before opening any connection to that database. */
export async function discardInterruptedSeed(databaseName: string): Promise<void> {
  if (await hasDatabaseComment(databaseName, SEED_IN_PROGRESS_COMMENT)) {
    await dropDatabase(databaseName);
    await createDatabaseIfAbsent(databaseName);
  }
}
