import type { TestServer } from '@cinque/dev/testing/testServer';

/** Makes the events of earlier tests private, because the tests of a worker share one database. */
export async function hideExistingEvents({ database }: TestServer) {
  await database.updateTable('matches').set({ visibility: 'private' }).execute();
  await database.updateTable('tournaments').set({ visibility: 'private' }).execute();
}
