import type { Insertable } from 'kysely';

import { acquireAdvisoryLock } from '../../database/advisoryLock';
import type { Database } from '../../database/database';
import type { VenueTables } from '../venues/venueTables';
import type { Site } from './mergePitches';

export type ListedVenue = Insertable<VenueTables['venues']> & { id: string };

// A statement takes at most 65,535 parameters.
const UPSERT_BATCH_SIZE = 2000;

/** Makes other processes wait with their load or import until `transaction` ends. */
export async function lockPlaceData(transaction: Database): Promise<void> {
  await acquireAdvisoryLock(transaction, 'place_data');
}

export async function listStoredSites(database: Database): Promise<Site[]> {
  const rows = await database
    .selectFrom('venues')
    .select(['id', 'osmId', 'name', 'isNameGenerated', 'address', 'latitude', 'longitude', 'sports'])
    .where('source', '!=', 'manual')
    .execute();
  return rows.map(({ isNameGenerated, ...row }) => ({ ...row, name: isNameGenerated ? null : row.name }));
}

export async function upsertListedVenues(database: Database, venues: ListedVenue[]): Promise<void> {
  for (let startIndex = 0; startIndex < venues.length; startIndex += UPSERT_BATCH_SIZE) {
    await database
      .insertInto('venues')
      .values(venues.slice(startIndex, startIndex + UPSERT_BATCH_SIZE))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((builder) => ({
          name: builder.ref('excluded.name'),
          isNameGenerated: builder.ref('excluded.isNameGenerated'),
          address: builder.ref('excluded.address'),
          cityName: builder.ref('excluded.cityName'),
          searchWords: builder.ref('excluded.searchWords'),
          latitude: builder.ref('excluded.latitude'),
          longitude: builder.ref('excluded.longitude'),
          timeZone: builder.ref('excluded.timeZone'),
          sports: builder.ref('excluded.sports'),
        })),
      )
      .execute();
  }
}
