import { dropDatabase } from '@cinque/dev/databaseAdministration';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { createTestDatabase, startServerOnDatabase, type TestServer } from '@cinque/dev/testing/testServer';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

const singleServer = await setUpTestServer();

async function countInitialRows({ database }: TestServer) {
  const { rows } = await sql`SELECT
    (SELECT count(*) FROM kysely_migration) AS migration_count,
    (SELECT count(*) FROM pgboss.queue) AS queue_count,
    (SELECT count(*) FROM cities) AS city_count,
    (SELECT count(*) FROM venues) AS venue_count
  `.execute(database);
  return rows;
}

it('initializes an empty database once when four servers start together', async () => {
  const databaseName = await createTestDatabase('template0');

  const starts = await Promise.allSettled(
    Array.from({ length: 4 }, () => startServerOnDatabase(databaseName)),
  );
  const servers = starts.flatMap((start) => (start.status === 'fulfilled' ? [start.value] : []));
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await dropDatabase(databaseName);
  });

  expect(starts.filter((start) => start.status === 'rejected')).toEqual([]);
  expect(await countInitialRows(servers[0])).toEqual(await countInitialRows(singleServer));
});
