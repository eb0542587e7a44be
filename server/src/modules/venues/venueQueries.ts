import { foldSearchText, type Venue } from '@cinque/core';
import { type Expression, expressionBuilder, type Insertable, type RawBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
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

/** A query condition on `venues`: no match, weekly series or tournament refers to the row. */
export const IS_UNUSED_VENUE = sql<boolean>`(
  NOT EXISTS (SELECT FROM matches WHERE venue_id = venues.id)
  AND NOT EXISTS (SELECT FROM matches WHERE repeats_weekly AND usual_settings ->> 'venueId' = venues.id::text)
  AND NOT EXISTS (SELECT FROM tournaments WHERE venue_id = venues.id)
)`;

type VenueValues = Omit<Insertable<VenueTables['venues']>, 'searchWords'>;

export function getVenue({ database }: ServiceContext, venueId: string): Promise<Venue> {
  return database
    .selectFrom('venues')
    .select(VENUE_COLUMNS)
    .where('id', '=', venueId)
    .executeTakeFirstOrThrow(
      () => new ApiError(404, 'VENUE_NOT_FOUND', `venue ${venueId} does not exist`, { field: 'venueId' }),
    );
}

/** Returns a subquery that embeds the venue of `venueId`, a foreign key, in the row of an event. */
export function selectVenue(venueId: Expression<string>): RawBuilder<Venue> {
  const builder = expressionBuilder<DatabaseTables>();
  return jsonObjectFrom(
    builder.selectFrom('venues').select(VENUE_COLUMNS).where('venues.id', '=', venueId),
  ).$notNull();
}

export function insertVenue(database: Database, venue: VenueValues): Promise<Venue> {
  return database
    .insertInto('venues')
    .values({ ...venue, searchWords: buildSearchWords(venue) })
    .returning(VENUE_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** A venue that an event uses never changes, because its players would not be told. */
export async function updateUnusedVenue(
  database: Database,
  venueId: string,
  venue: VenueValues,
): Promise<void> {
  await database
    .updateTable('venues')
    .set({ ...venue, searchWords: buildSearchWords(venue) })
    .where('id', '=', venueId)
    .where(IS_UNUSED_VENUE)
    .execute();
}

/** Returns a tsvector literal: folded text holds only letters, digits and spaces, so nothing needs quoting. */
export function buildSearchWords(venue: { name: string; address?: string | null; cityName: string }): string {
  return foldSearchText([venue.name, venue.address, venue.cityName].join(' '));
}
