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
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { isWithinRadius, selectDistanceKm } from '../../database/distance';
import { VENUE_COLUMNS } from './venueQueries';

const MAX_RECENT_VENUES = 5;
const MAX_NEARBY_VENUES = 30;
const CANDIDATE_LIMITS = [MAX_NEARBY_VENUES, 60, 300];
const DUPLICATE_RADIUS_KM = 0.15;
const TEXT_SEARCH_RADII_KM = [NEARBY_VENUE_RADIUS_KM, 150];

// With literals and a UNION, PostgreSQL looks each venue up in an index. Otherwise it may read every match.
const HAS_PUBLIC_EVENT = sql<SqlBool>`EXISTS (
  SELECT FROM matches WHERE venue_id = venues.id AND visibility = 'public' AND status <> 'cancelled'
  UNION ALL
  SELECT FROM tournaments
  WHERE venue_id = venues.id AND visibility = 'public' AND status NOT IN ('draft', 'cancelled')
)`;

interface VenueSearch {
  userId: string;
  conditions: Expression<SqlBool>[];
  sortValue: RawBuilder<unknown>;
}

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
  const nearby = candidates.filter((venue) => !recent.some((listed) => isSameVenue(listed, venue)));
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

  // With the words in WHERE, PostgreSQL would start from every venue that has them instead of the user's few.
  return database
    .selectFrom(venueUses.as('venueUses'))
    .innerJoin('venues', 'venues.id', 'venueUses.venueId')
    .select(VENUE_COLUMNS)
    .groupBy('venues.id')
    .$if(words.length > 0, (query) => query.having(sql<SqlBool>`bool_or(${hasWordPrefixes(words)})`))
    .orderBy((builder) => builder.fn.max('usedAt'), 'desc')
    .limit(MAX_RECENT_VENUES)
    .execute();
}

/** Widens the radius until the list is full, so that a common word does not sort every venue that has it. */
async function listVenuesByWords(
  database: Database,
  { userId, words, center }: { userId: string; words: string[]; center: Coordinates | null },
): Promise<Venue[]> {
  const hasWords = hasWordPrefixes(words);
  if (center === null) {
    return listDistinctVenues(database, {
      userId,
      conditions: [hasWords],
      sortValue: sql.ref('venues.name'),
    });
  }

  const sortValue = selectDistanceKm('venues', center);
  for (const radiusKm of TEXT_SEARCH_RADII_KM) {
    const conditions = [hasWords, isWithinRadius('venues', center, radiusKm)];
    const venues = await listDistinctVenues(database, { userId, conditions, sortValue });
    if (venues.length === MAX_NEARBY_VENUES) {
      return venues;
    }
  }
  return listDistinctVenues(database, { userId, conditions: [hasWords], sortValue });
}

function listNearbyVenues(
  database: Database,
  { userId, center, sport }: { userId: string; center: Coordinates; sport?: Sport },
): Promise<Venue[]> {
  const conditions = [isWithinRadius('venues', center, NEARBY_VENUE_RADIUS_KM)];
  if (sport !== undefined) {
    conditions.push(sql`(sports = '{}' OR ${sport} = ANY (sports))`);
  }
  return listDistinctVenues(database, { userId, conditions, sortValue: selectDistanceKm('venues', center) });
}

/** Reads more candidates only while duplicates keep the list from being full. */
async function listDistinctVenues(database: Database, search: VenueSearch): Promise<Venue[]> {
  let venues: Venue[] = [];
  for (const limit of CANDIDATE_LIMITS) {
    const candidates = await listVisibleVenues(database, search, limit);
    venues = removeDuplicates(candidates);
    if (venues.length === MAX_NEARBY_VENUES || candidates.length < limit) {
      break;
    }
  }
  return venues;
}

/** Returns at most `MAX_NEARBY_VENUES` venues. */
function removeDuplicates(candidates: Venue[]): Venue[] {
  const venues: Venue[] = [];
  for (const candidate of candidates) {
    if (venues.length < MAX_NEARBY_VENUES && !venues.some((venue) => isSameVenue(venue, candidate))) {
      venues.push(candidate);
    }
  }
  return venues;
}

/** A typed venue can be someone's home, so it is listed only for its creator until it hosts a public event. */
function listVisibleVenues(
  database: Database,
  { userId, conditions, sortValue }: VenueSearch,
  limit: number,
): Promise<Venue[]> {
  // OFFSET 0 keeps the visibility check out of this subquery, so it runs only until the list is full.
  const sortedVenues = database
    .selectFrom('venues')
    .select([...VENUE_COLUMNS, 'source', 'creatorId', sortValue.as('sortValue')])
    .where((builder) => builder.and(conditions))
    .orderBy('sortValue')
    .offset(sql.lit(0));
  return database
    .selectFrom(sortedVenues.as('venues'))
    .select(VENUE_COLUMNS)
    .where((builder) =>
      builder.or([builder('source', '!=', 'manual'), builder('creatorId', '=', userId), HAS_PUBLIC_EVENT]),
    )
    .orderBy('sortValue')
    .limit(limit)
    .execute();
}

function hasWordPrefixes(words: string[]): Expression<SqlBool> {
  return sql`search_words @@ ${words.map((word) => `${word}:*`).join(' & ')}::tsquery`;
}
