import { type GeoNamesCity, readGeoNamesCities } from '@cinque/server/modules/cities/geoNames';

import { CITY_IDS } from '../seed/demoCities';

/** Reads the few cities of a test database, which must stay small because each test file clones it. */
export async function* readTestCities(): AsyncGenerator<GeoNamesCity[]> {
  const cityIds = new Set(Object.values(CITY_IDS));
  for await (const cities of readGeoNamesCities()) {
    yield cities.filter((city) => cityIds.has(city.id));
  }
}
