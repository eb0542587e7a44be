import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { readTestCities } from '@cinque/dev/testing/testCities';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { loadBundledPlaces } from './loadBundledPlaces';

const { database } = await setUpTestServer();

it('loads once when several connections start together', async () => {
  await sql`TRUNCATE cities, city_names CASCADE`.execute(database);
  const readCities = vi.fn(readTestCities);

  await Promise.all(Array.from({ length: 3 }, () => loadBundledPlaces(database, readCities)));

  expect(readCities).toHaveBeenCalledOnce();
});
