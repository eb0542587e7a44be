import type { BoundingBox, City } from '@cinque/core';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import { isInBoundingBox } from '../../database/distance';
import type { CityTables } from './cityTables';

export type CityRow = CityTables['cities'];

const EXACT_MATCH_FACTOR = 20;
const OWN_COUNTRY_FACTOR = 30;

export function toCity({ id, name, regionName, countryCode, latitude, longitude }: CityRow): City {
  return { id, name, regionName, countryCode, latitude, longitude };
}

export function findCityRow(database: Database, cityId: number): Promise<CityRow | undefined> {
  return database.selectFrom('cities').selectAll().where('id', '=', cityId).executeTakeFirst();
}

export async function hasCities(database: Database): Promise<boolean> {
  return (await database.selectFrom('cities').select('id').limit(1).executeTakeFirst()) !== undefined;
}

export function listCitiesInBox(database: Database, box: BoundingBox): Promise<CityRow[]> {
  return database.selectFrom('cities').selectAll().where(isInBoundingBox('cities', box)).execute();
}

/** Returns the cities with a name that starts with `prefix`, best first. `prefix` is folded, so it holds no wildcard. */
export function listCitiesByPrefix(
  database: Database,
  { prefix, countryCode, limit }: { prefix: string; countryCode: string; limit: number },
): Promise<CityRow[]> {
  const score = sql<number>`max(weight
    * CASE WHEN search_name = ${prefix} THEN ${sql.lit(EXACT_MATCH_FACTOR)} ELSE 1 END
    * CASE WHEN country_code = ${countryCode} THEN ${sql.lit(OWN_COUNTRY_FACTOR)} ELSE 1 END)`;
  const rankedIds = database
    .selectFrom('cityNames')
    .select(['cityId', score.as('score')])
    .where('searchName', 'like', `${prefix}%`)
    .groupBy('cityId')
    .orderBy('score', 'desc')
    .limit(limit);

  return database
    .selectFrom(rankedIds.as('rankedIds'))
    .innerJoin('cities', 'cities.id', 'rankedIds.cityId')
    .selectAll('cities')
    .orderBy('score', 'desc')
    .execute();
}
