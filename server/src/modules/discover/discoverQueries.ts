import {
  type BoundingBox,
  computeBoundingBox,
  type DiscoverEvent,
  type DiscoverMatch,
  type DiscoverQuery,
  type DiscoverTournament,
} from '@cinque/core';
import {
  type AliasableExpression,
  type Expression,
  expressionBuilder,
  type NotNull,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import { isInBoundingBox, selectDistanceKm } from '../../database/distance';
import { type BindValue, type PrecompiledQuery, precompileQuery } from '../../database/precompileQuery';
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
const TOURNAMENT_SORT_INSTANT = sql<Date>`CASE tournaments.status WHEN 'running' THEN ${TOURNAMENT_END} ELSE ${TOURNAMENT_START} END`;

/** Returns up to `search.limit + 1` public events: matches that have not started, and unfinished tournaments. */
export function listNearbyEvents(
  database: Database,
  { after, ...search }: EventSearch,
): Promise<RankedEvent[]> {
  const [lastSortValue, lastId] = after ?? [];
  return QUERIES_BY_ORDER[search.order](database, {
    ...search,
    ...computeBoundingBox(search, search.radiusKm),
    limit: search.limit + 1,
    lastSortValue,
    lastId,
  });
}

const QUERIES_BY_ORDER = {
  soonest: precompileEventQuery('soonest'),
  nearest: precompileEventQuery('nearest'),
};

/** The query ranks the ids of the events in the radius, and reads the other columns only for those on the page. */
function precompileEventQuery(order: DiscoverQuery['order']): PrecompiledQuery<SearchValues, RankedEvent> {
  const sortValue =
    order === 'nearest' ? sql<number>`distance_km` : sql<number>`date_part('epoch', sort_instant)`;

  return precompileQuery((database, bindValue: BindValue<SearchValues>) => {
    // With the venues in the order of the page, PostgreSQL looks up their events only until the page is full.
    const venues = selectNearbyVenues(bindValue).$if(order === 'nearest', (query) =>
      query.orderBy('distanceKm'),
    );
    const lastId = sql`${bindValue('lastId')}::uuid`;
    const page = database
      .selectFrom(venues.as('nearbyVenues'))
      .crossJoinLateral(selectVenueEvents(bindValue).as('events'))
      .select(['events.id', 'distanceKm', sortValue.as('sortValue')])
      .where(
        sql<SqlBool>`(${lastId} IS NULL OR (${sortValue}, events.id) > (${bindValue('lastSortValue')}, ${lastId}))`,
      )
      .orderBy('sortValue')
      // A second sort key here would make PostgreSQL read all events before it sorts them.
      .modifyEnd(sql`FETCH FIRST ${bindValue('limit')} ROWS WITH TIES`);
    return database
      .selectFrom(page.as('page'))
      .select((builder) => [
        'sortValue',
        builder.fn.coalesce(selectPageMatch(), selectPageTournament()).as('event'),
      ])
      .orderBy('sortValue')
      .orderBy('id')
      .limit(bindValue('limit'))
      .$narrowType<{ event: NotNull }>();
  });
}

/** Returns the events of a row of `nearbyVenues` that pass the filters. */
function selectVenueEvents(
  bindValue: BindValue<SearchValues>,
): AliasableExpression<{ id: string; sortInstant: Date }> {
  const builder = expressionBuilder<DatabaseTables>();
  const matches = builder
    .selectFrom('matches')
    .select(['matches.id', 'startsAt as sortInstant'])
    .where(passesFilters(bindValue))
    .where('status', '=', sql.lit('open'))
    .where('startsAt', '>', bindValue('now'));
  const tournaments = builder
    .selectFrom('tournaments')
    .select(['tournaments.id', TOURNAMENT_SORT_INSTANT.as('sortInstant')])
    .where(passesFilters(bindValue))
    .where(sql<SqlBool>`status IN ('registration', 'running')`)
    .where(TOURNAMENT_END, '>', bindValue('now'));
  return matches.unionAll(tournaments);
}

function selectNearbyVenues(
  bindValue: BindValue<SearchValues>,
): SelectQueryBuilder<DatabaseTables, 'venues', { id: string; timeZone: string; distanceKm: number }> {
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

function passesFilters(bindValue: BindValue<SearchValues>): Expression<SqlBool> {
  const builder = expressionBuilder<DatabaseTables, 'matches' | 'tournaments'>();
  const sport = sql`${bindValue('sport')}::text`;
  return builder.and([
    builder('venueId', '=', sql.ref<string>('nearbyVenues.id')),
    // A reused plan can use a partial index only if the index's condition is a literal.
    builder('visibility', '=', sql.lit('public')),
    builder.or([
      builder('level', 'is', null),
      builder.between('level', bindValue('minLevel'), bindValue('maxLevel')),
    ]),
    sql<boolean>`(${sport} IS NULL OR sport = ${sport})`,
  ]);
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
        'isOfficial',
        selectRegistrationCount('approved').as('approvedTeamCount'),
        selectVenue(builder.ref('tournaments.venueId')).as('venue'),
        'page.distanceKm',
      ])
      .whereRef('tournaments.id', '=', 'page.id')
      .$narrowType<Pick<DiscoverTournament, 'status'>>(),
  );
}
