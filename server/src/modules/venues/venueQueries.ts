import { foldSearchText, type Venue } from '@cinque/core';
import { type Expression, expressionBuilder, type Insertable, type RawBuilder } from 'kysely';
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
