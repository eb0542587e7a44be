import {
  computeDistanceKm,
  type Coordinates,
  foldSearchText,
  NEARBY_VENUE_RADIUS_KM,
  type Sport,
  type Venue,
  type VenueSearchQuery,
  type VenueSuggestions,
} from '@cinque/core';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { isWithinRadius, selectDistanceKm } from '../../database/distance';
import type { DatabaseTables } from '../../database/tables';
import { VENUE_COLUMNS } from './venueQueries';

const MAX_RECENT_VENUES = 5;
const MAX_NEARBY_VENUES = 30;
const DUPLICATE_RADIUS_KM = 0.15;

export async function suggestVenues(
  { database }: ServiceContext,
  { userId, text, sport, latitude, longitude }: VenueSearchQuery & { userId: string },
): Promise<VenueSuggestions> {
  const center = latitude === undefined || longitude === undefined ? null : { latitude, longitude };
  const words = foldSearchText(text).split(' ').filter(Boolean);

  const recent = await listRecentVenues(database, userId, words);
  let candidates: Venue[] = [];
  if (words.length > 0) {
    candidates = await listVenuesByWords(database, { userId, words, center });
  } else if (center) {
    candidates = await listNearbyVenues(database, { userId, center, sport });
  }
  const nearby = candidates.filter(
    (venue, index) =>
      ![...recent, ...candidates.slice(0, index)].some((listed) => isSameVenue(listed, venue)),
  );
  return { recent, nearby };
}

/** Several hosts may each have typed in one venue. */
function isSameVenue(first: Venue, second: Venue): boolean {
  return (
    computeDistanceKm(first, second) <= DUPLICATE_RADIUS_KM &&
    foldSearchText(first.name) === foldSearchText(second.name) &&
    foldSearchText(first.address ?? '') === foldSearchText(second.address ?? '')
  );
}

function listRecentVenues(database: Database, userId: string, words: string[]): Promise<Venue[]> {
  const venueUses = database
    .selectFrom('matches')
    .select(['venueId', 'createdAt as usedAt'])
    .where('hostId', '=', userId)
    .unionAll(
      database
        .selectFrom('matchParticipants')
        .innerJoin('matches', 'matches.id', 'matchParticipants.matchId')
        .select(['venueId', 'joinedAt as usedAt'])
        .where('userId', '=', userId),
    )
    .unionAll(
      database
        .selectFrom('tournamentOrganizers')
        .innerJoin('tournaments', 'tournaments.id', 'tournamentOrganizers.tournamentId')
        .select(['venueId', 'tournaments.createdAt as usedAt'])
        .where('userId', '=', userId),
    )
    .unionAll(
      database
        .selectFrom('venues')
        .select((builder) => ['id as venueId', builder.ref('createdAt').$notNull().as('usedAt')])
        .where('creatorId', '=', userId),
    );

  return database
    .selectFrom(venueUses.as('venueUses'))
    .innerJoin('venues', 'venues.id', 'venueUses.venueId')
    .select(VENUE_COLUMNS)
    .$if(words.length > 0, (query) => query.where(hasWordPrefixes(words)))
    .groupBy('venues.id')
    .orderBy((builder) => builder.fn.max('usedAt'), 'desc')
    .limit(MAX_RECENT_VENUES)
    .execute();
}

function listVenuesByWords(
  database: Database,
  { userId, words, center }: { userId: string; words: string[]; center: Coordinates | null },
): Promise<Venue[]> {
  return selectVisibleVenues(database, userId)
    .where(hasWordPrefixes(words))
    .orderBy(center ? selectDistanceKm('venues', center) : 'venues.name')
    .execute();
}

function listNearbyVenues(
  database: Database,
  { userId, center, sport }: { userId: string; center: Coordinates; sport?: Sport },
): Promise<Venue[]> {
  return selectVisibleVenues(database, userId)
    .where(isWithinRadius('venues', center, NEARBY_VENUE_RADIUS_KM))
    .$if(sport !== undefined, (query) =>
      query.where(sql<SqlBool>`(sports = '{}' OR ${sport} = ANY (sports))`),
    )
    .orderBy(selectDistanceKm('venues', center))
    .execute();
}

/** A typed venue can be someone's home, so it is listed only for its creator until it hosts a public event. */
function selectVisibleVenues(
  database: Database,
  userId: string,
): SelectQueryBuilder<DatabaseTables, 'venues', Venue> {
  return database
    .selectFrom('venues')
    .select(VENUE_COLUMNS)
    .where((builder) =>
      builder.or([
        builder('source', '!=', 'manual'),
        builder('creatorId', '=', userId),
        builder.exists(
          builder
            .selectFrom('matches')
            .select('matches.id')
            .whereRef('venueId', '=', 'venues.id')
            .where('visibility', '=', 'public')
            .where('status', '!=', 'cancelled'),
        ),
        builder.exists(
          builder
            .selectFrom('tournaments')
            .select('tournaments.id')
            .whereRef('venueId', '=', 'venues.id')
            .where('visibility', '=', 'public')
            .where('status', 'not in', ['draft', 'cancelled']),
        ),
      ]),
    )
    .limit(MAX_NEARBY_VENUES);
}

function hasWordPrefixes(words: string[]): Expression<SqlBool> {
  return sql`search_words @@ ${words.map((word) => `${word}:*`).join(' & ')}::tsquery`;
}
