import { STARTER_PITCHES } from '../../../data/starterPitches';
import type { Database } from '../../database/database';
import { hasCities } from '../cities/cityQueries';
import { readGeoNamesCities } from '../cities/geoNames';
import { storeCities } from '../cities/storeCities';
import { importPitches } from './importPitches';
import { lockPlaceData } from './pitchQueries';

/** Loads the cities and the starter pitches into a database that has none. Concurrent processes load them once. */
export async function loadBundledPlaces(database: Database, readCities = readGeoNamesCities): Promise<void> {
  // The check before the lock keeps a restart from waiting for a pitch import.
  if (await hasCities(database)) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    await lockPlaceData(transaction);
    if (!(await hasCities(transaction))) {
      await storeCities(transaction, readCities());
      await importPitches(transaction, STARTER_PITCHES);
    }
  });
}
