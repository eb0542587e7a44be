import { foldSearchText, type Venue } from '@cinque/core';
import { type Expression, expressionBuilder, type Insertable, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';
import type { VenueTables } from './venueTables';

export const VENUE_COLUMNS = [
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

export function insertVenue(
  database: Database,
  venue: Omit<Insertable<VenueTables['venues']>, 'searchWords'>,
): Promise<Venue> {
  return database
    .insertInto('venues')
    .values({ ...venue, searchWords: buildSearchWords(venue) })
    .returning(VENUE_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns a tsvector literal: folded text holds only letters, digits and spaces, so nothing needs quoting. */
export function buildSearchWords(venue: { name: string; address?: string | null; cityName: string }): string {
  return foldSearchText([venue.name, venue.address, venue.cityName].join(' '));
}
