import {
  type BoundingBox,
  computeBoundingBox,
  type DiscoverEvent,
  type DiscoverMatch,
  type DiscoverQuery,
  type DiscoverTournament,
} from '@cinque/core';
import { type Expression, expressionBuilder, type NotNull, type RawBuilder, sql, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import { isInBoundingBox, selectDistanceKm } from '../../database/distance';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import { selectIsoInstant } from '../../database/subqueries';
import type { DatabaseTables } from '../../database/tables';
import { selectRegistrationCount } from '../tournaments/registrationQueries';
import { selectVenue } from '../venues/venueQueries';

export interface EventSearch extends DiscoverQuery {
  now: Date;
  /** The sort value and id of the last event of the previous page. */
  after: [number, string] | undefined;
}

export interface RankedEvent {
  /** Kilometres or Unix seconds, depending on the order. */
  sortValue: number;
  event: DiscoverEvent;
}

interface SearchValues extends Omit<EventSearch, 'after'>, BoundingBox {
  lastSortValue: number | undefined;
  lastId: string | undefined;
}

interface PageTables extends DatabaseTables {
  page: { id: string; distanceKm: number };
}

const TOURNAMENT_START = sql`tournaments.start_date::timestamp AT TIME ZONE nearby_venues.time_zone`;
const TOURNAMENT_END = sql`(tournaments.end_date + 1)::timestamp AT TIME ZONE nearby_venues.time_zone`;
// Sorted by its start, a running tournament would stand above every match that a player can still join.
const TOURNAMENT_SORT_INSTANT = sql`CASE tournaments.status WHEN 'running' THEN ${TOURNAMENT_END} ELSE ${TOURNAMENT_START} END`;

/** Returns up to `search.limit + 1` public events: matches that have not started, and unfinished tournaments. */
export function listNearbyEvents(
  database: Database,
  { after, ...search }: EventSearch,
): Promise<RankedEvent[]> {
  const [lastSortValue, lastId] = after ?? [];
  return fetchRankedEvents(database, {
    ...search,
    ...computeBoundingBox(search, search.radiusKm),
    limit: search.limit + 1,
    lastSortValue,
    lastId,
  });
}

/** Ranks the ids of all events in the radius, and reads the other columns only for those on the page. */
const fetchRankedEvents = precompileQuery((database, bindValue: BindValue<SearchValues>) =>
  database
    .with('nearbyVenues', () => selectNearbyVenues(bindValue))
    .with('page', (query) => {
      const matches = query
        .selectFrom('matches')
        .innerJoin('nearbyVenues', 'nearbyVenues.id', 'matches.venueId')
        .select(['matches.id', 'distanceKm', selectSortValue(bindValue, sql.ref('startsAt')).as('sortValue')])
        .where(passesFilters(bindValue))
        .where('status', '=', sql.lit('open'))
        .where('startsAt', '>', bindValue('now'));
      const tournaments = query
        .selectFrom('tournaments')
        .innerJoin('nearbyVenues', 'nearbyVenues.id', 'tournaments.venueId')
        .select([
          'tournaments.id',
          'distanceKm',
          selectSortValue(bindValue, TOURNAMENT_SORT_INSTANT).as('sortValue'),
        ])
        .where(passesFilters(bindValue))
        .where(sql<SqlBool>`status IN ('registration', 'running')`)
        .where(TOURNAMENT_END, '>', bindValue('now'));
      return query
        .selectFrom(matches.unionAll(tournaments).as('events'))
        .selectAll()
        .where(followsCursor(bindValue))
        .orderBy('sortValue')
        .orderBy('id')
        .limit(bindValue('limit'));
    })
    .selectFrom('page')
    .select((builder) => [
      'sortValue',
      builder.fn.coalesce(selectPageMatch(), selectPageTournament()).as('event'),
    ])
    .orderBy('sortValue')
    .orderBy('id')
    .$narrowType<{ event: NotNull }>(),
);

function selectNearbyVenues(
  bindValue: BindValue<SearchValues>,
): Expression<{ id: string; timeZone: string; distanceKm: number }> {
  const distanceKm = selectDistanceKm('venues', {
    latitude: bindValue('latitude'),
    longitude: bindValue('longitude'),
  });
  const box = {
    south: bindValue('south'),
    north: bindValue('north'),
    west: bindValue('west'),
    east: bindValue('east'),
  };
  return expressionBuilder<DatabaseTables>()
    .selectFrom('venues')
    .select(['id', 'timeZone', distanceKm.as('distanceKm')])
    .where(isInBoundingBox('venues', box))
    .where(distanceKm, '<=', bindValue('radiusKm'));
}

function selectSortValue(
  bindValue: BindValue<SearchValues>,
  instant: Expression<unknown>,
): RawBuilder<number> {
  return sql`CASE ${bindValue('order')}::text WHEN 'nearest' THEN distance_km ELSE date_part('epoch', ${instant}) END`;
}

function passesFilters(bindValue: BindValue<SearchValues>): Expression<SqlBool> {
  const builder = expressionBuilder<DatabaseTables, 'matches' | 'tournaments'>();
  const sport = sql`${bindValue('sport')}::text`;
  return builder.and([
    // A reused plan can use a partial index only if the index's condition is a literal.
    builder('visibility', '=', sql.lit('public')),
    builder.or([
      builder('level', 'is', null),
      builder.between('level', bindValue('minLevel'), bindValue('maxLevel')),
    ]),
    sql<boolean>`(${sport} IS NULL OR sport = ${sport})`,
  ]);
}

function followsCursor(bindValue: BindValue<SearchValues>): Expression<SqlBool> {
  const lastId = sql`${bindValue('lastId')}::uuid`;
  return sql`(${lastId} IS NULL OR (sort_value, id) > (${bindValue('lastSortValue')}, ${lastId}))`;
}

/** Returns the match of a row of `page`, or null if the row is a tournament. */
function selectPageMatch(): RawBuilder<DiscoverMatch | null> {
  return jsonObjectFrom(
    expressionBuilder<PageTables, 'page'>()
      .selectFrom('matches')
      .select((builder) => [
        sql.lit('match' as const).as('type'),
        'matches.id',
        'title',
        'sport',
        'level',
        selectIsoInstant('startsAt').as('startsAt'),
        sql<number>`capacity - (SELECT count(*) FROM match_participants WHERE match_id = matches.id)`.as(
          'openSpotCount',
        ),
        selectVenue(builder.ref('matches.venueId')).as('venue'),
        'page.distanceKm',
      ])
      .whereRef('matches.id', '=', 'page.id'),
  );
}

/** Returns the tournament of a row of `page`, or null if the row is a match. */
function selectPageTournament(): RawBuilder<DiscoverTournament | null> {
  return jsonObjectFrom(
    expressionBuilder<PageTables, 'page'>()
      .selectFrom('tournaments')
      .select((builder) => [
        sql.lit('tournament' as const).as('type'),
        'tournaments.id',
        'name as title',
        'sport',
        'level',
        'startDate',
        'endDate',
        selectIsoInstant('registrationDeadline').as('registrationDeadline'),
        'status',
        'maxTeams',
        selectRegistrationCount('approved').as('approvedTeamCount'),
        selectVenue(builder.ref('tournaments.venueId')).as('venue'),
        'page.distanceKm',
      ])
      .whereRef('tournaments.id', '=', 'page.id')
      .$narrowType<Pick<DiscoverTournament, 'status'>>(),
  );
}
