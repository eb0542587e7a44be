import { expect, it, onTestFinished, vi } from 'vitest';

import { dropDatabase } from '../databaseAdministration';
import { createTestUser } from '../testing/factories/users';
import { createTestDatabase, startServerOnDatabase } from '../testing/testServer';
import { discardInterruptedSeed, seedEmptyDatabase } from './seedDatabase';

/** Runs the database steps of the dev server's startup with a seed that creates a user, then calls `finishSeed`. */
async function runStartup(databaseName: string, finishSeed: () => Promise<void>) {
  await discardInterruptedSeed(databaseName);
  const server = await startServerOnDatabase(databaseName);
  try {
    await seedEmptyDatabase(server.context, () => createTestUser(server).then(finishSeed));
  } finally {
    await server.close();
  }
}

async function createTemporaryDatabase() {
  const databaseName = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseName));
  return databaseName;
}

it('seeds again after an interrupted seed', async () => {
  const databaseName = await createTemporaryDatabase();
  const finishSeed = vi.fn().mockRejectedValueOnce(new Error('interrupted'));
  await expect(runStartup(databaseName, finishSeed)).rejects.toThrow('interrupted');

  await runStartup(databaseName, finishSeed);

  expect(finishSeed).toHaveBeenCalledTimes(2);
});

it('keeps a database whose seed finished', async () => {
  const databaseName = await createTemporaryDatabase();
  const finishSeed = vi.fn();
  await runStartup(databaseName, finishSeed);

  await runStartup(databaseName, finishSeed);

  expect(finishSeed).toHaveBeenCalledOnce();
});
