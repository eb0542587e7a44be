import { type GeoNamesCity, readGeoNamesCities } from '@cinque/server/modules/cities/geoNames';

import { CITY_IDS } from '../seed/demoCities';

/** Returns the few cities of a test database, which must stay small because each test file clones it. */
export async function readTestCities(): Promise<GeoNamesCity[]> {
  const cityIds = new Set(Object.values(CITY_IDS));
  return (await readGeoNamesCities()).filter((city) => cityIds.has(city.id));
}
