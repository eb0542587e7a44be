import type { Venue } from '@cinque/core';
import { type Expression, expressionBuilder, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';

const VENUE_COLUMNS = [
  'venues.id',
  'venues.name',
  'venues.address',
  'venues.cityName',
  'venues.latitude',
  'venues.longitude',
  'venues.timeZone',
  'venues.isApproximate',
] as const;

export function findVenue(database: Database, venueId: string): Promise<Venue | undefined> {
  return database.selectFrom('venues').select(VENUE_COLUMNS).where('id', '=', venueId).executeTakeFirst();
}

/** Returns a subquery that embeds the venue of `venueId`, a foreign key, in the row of an event. */
export function selectVenue(venueId: Expression<string>): RawBuilder<Venue> {
  const builder = expressionBuilder<DatabaseTables>();
  return jsonObjectFrom(
    builder.selectFrom('venues').select(VENUE_COLUMNS).where('venues.id', '=', venueId),
  ).$notNull();
}
