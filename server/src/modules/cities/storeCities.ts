import { foldSearchText } from '@cinque/core';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { CityTables } from './cityTables';
import type { GeoNamesCity } from './geoNames';

// An alternate name outranks the same primary name only if its city has this many times the population.
const PRIMARY_NAME_FACTOR = 20;

// Airport codes, and machine transliterations such as "parma" for Perm, which GeoNames writes in lower case.
const IGNORED_ALTERNATE_NAME = /^([A-Z]{3}$|[a-z]|$)/;

/** Inserts the cities of `batches` and their search names. */
export async function storeCities(database: Database, batches: AsyncIterable<GeoNamesCity[]>): Promise<void> {
  for await (const cities of batches) {
    await insertCities(database, cities);
  }
  await sql`ANALYZE cities (id, latitude, longitude), city_names (search_name)`.execute(database);
}

/** Sends each column as one array, because a VALUES list would exceed the parameter limit. */
async function insertCities(database: Database, cities: GeoNamesCity[]): Promise<void> {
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
    )`.execute(database);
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
