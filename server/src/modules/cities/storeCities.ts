import { foldSearchText } from '@cinque/core';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { CityTables } from './cityTables';
import type { GeoNamesCity } from './geoNames';

// With this factor "Roma", an alternate name of Rome, still outranks the small towns named Roma.
const PRIMARY_NAME_FACTOR = 20;

// Airport codes, and machine transliterations such as "parma" for Perm, which GeoNames writes in lower case.
const IGNORED_ALTERNATE_NAME = /^([A-Z]{3}$|[a-z]|$)/;

/** Inserts `cities` and their search names. Each column travels as one array, so the row count is not limited. */
export async function storeCities(database: Database, cities: GeoNamesCity[]): Promise<void> {
  await sql`
    INSERT INTO cities (id, name, region_name, country_code, latitude, longitude, population, time_zone)
    SELECT * FROM unnest(
      ${cities.map((city) => city.id)}::integer[],
      ${cities.map((city) => city.name)}::text[],
      ${cities.map((city) => city.regionName)}::text[],
      ${cities.map((city) => city.countryCode)}::text[],
      ${cities.map((city) => city.latitude)}::double precision[],
      ${cities.map((city) => city.longitude)}::double precision[],
      ${cities.map((city) => city.population)}::integer[],
      ${cities.map((city) => city.timeZone)}::text[]
    )`.execute(database);

  const names = cities.flatMap(buildSearchNames);
  await sql`
    INSERT INTO city_names (search_name, city_id, country_code, weight)
    SELECT * FROM unnest(
      ${names.map((name) => name.searchName)}::text[],
      ${names.map((name) => name.cityId)}::integer[],
      ${names.map((name) => name.countryCode)}::text[],
      ${names.map((name) => name.weight)}::real[]
    ) AS names (search_name)
    -- Index order makes the insert an append, and keeps the rows of a prefix on few pages.
    ORDER BY search_name COLLATE "C"`.execute(database);
  await sql`ANALYZE cities (id, latitude, longitude), city_names (search_name)`.execute(database);
}

function buildSearchNames(city: GeoNamesCity): CityTables['cityNames'][] {
  const primaryNames = [city.name, city.asciiName].map(foldSearchText);
  const alternateNames = city.alternateNames
    .split(',')
    .filter((name) => !IGNORED_ALTERNATE_NAME.test(name))
    .map(foldSearchText);

  return [...new Set([...primaryNames, ...alternateNames])].map((searchName) => ({
    searchName,
    cityId: city.id,
    countryCode: city.countryCode,
    weight: (city.population + 1) * (primaryNames.includes(searchName) ? PRIMARY_NAME_FACTOR : 1),
  }));
}
