import {
  type BoundingBox,
  computeBoundingBox,
  type DiscoverEvent,
  type DiscoverQuery,
  type DiscoverTournament,
} from '@cinque/core';
import { type Expression, expressionBuilder, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import { isInBoundingBox, selectDistanceKm } from '../../database/distance';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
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

const TOURNAMENT_START = sql`tournaments.start_date::timestamp AT TIME ZONE venues.time_zone`;
const TOURNAMENT_END = sql`(tournaments.end_date + 1)::timestamp AT TIME ZONE venues.time_zone`;
// Sorted by its start, a running tournament would stand above every match that a player can still join.
const TOURNAMENT_SORT_INSTANT = sql`CASE tournaments.status WHEN 'running' THEN ${TOURNAMENT_END} ELSE ${TOURNAMENT_START} END`;

const fetchNearbyMatchRows = precompileQuery((database, bindValue: BindValue<SearchValues>) => {
  const sortValue = selectSortValue(bindValue, sql.ref('matches.startsAt'));
  return database
    .selectFrom('matches')
    .innerJoin('venues', 'venues.id', 'matches.venueId')
    .select((builder) => [
      'matches.id',
      'title',
      'sport',
      'level',
      'startsAt',
      sql<number>`capacity - (SELECT count(*) FROM match_participants WHERE match_id = matches.id)`.as(
        'openSpotCount',
      ),
      selectVenue(builder.ref('matches.venueId')).as('venue'),
      selectVenueDistanceKm(bindValue).as('distanceKm'),
      sortValue.as('sortValue'),
    ])
    .where(passesFilters('matches', bindValue, sortValue))
    .where('status', '=', sql.lit('open'))
    .where('startsAt', '>', bindValue('now'))
    .orderBy('sortValue')
    .orderBy('matches.id')
    .limit(bindValue('limit'));
});

/** Returns up to `search.limit + 1` public matches that have not started. */
export async function listNearbyMatches(database: Database, search: EventSearch): Promise<RankedEvent[]> {
  const rows = await fetchNearbyMatchRows(database, toSearchValues(search));

  return rows.map(({ sortValue, startsAt, ...facts }) => ({
    sortValue,
    event: { ...facts, type: 'match', startsAt: startsAt.toISOString() },
  }));
}

const fetchNearbyTournamentRows = precompileQuery((database, bindValue: BindValue<SearchValues>) => {
  const sortValue = selectSortValue(bindValue, TOURNAMENT_SORT_INSTANT);
  return database
    .selectFrom('tournaments')
    .innerJoin('venues', 'venues.id', 'tournaments.venueId')
    .select((builder) => [
      'tournaments.id',
      'tournaments.name as title',
      'sport',
      'level',
      'startDate',
      'endDate',
      'registrationDeadline',
      'status',
      'maxTeams',
      selectRegistrationCount('approved').as('approvedTeamCount'),
      selectVenue(builder.ref('tournaments.venueId')).as('venue'),
      selectVenueDistanceKm(bindValue).as('distanceKm'),
      sortValue.as('sortValue'),
    ])
    .where(passesFilters('tournaments', bindValue, sortValue))
    .where('status', 'in', ['registration', 'running'])
    .where(TOURNAMENT_END, '>', bindValue('now'))
    .orderBy('sortValue')
    .orderBy('tournaments.id')
    .limit(bindValue('limit'))
    .$narrowType<Pick<DiscoverTournament, 'status'>>();
});

/** Returns up to `search.limit + 1` public tournaments that are upcoming or running. */
export async function listNearbyTournaments(database: Database, search: EventSearch): Promise<RankedEvent[]> {
  const rows = await fetchNearbyTournamentRows(database, toSearchValues(search));

  return rows.map(({ sortValue, registrationDeadline, ...facts }) => ({
    sortValue,
    event: {
      ...facts,
      type: 'tournament',
      registrationDeadline: registrationDeadline.toISOString(),
    },
  }));
}

function toSearchValues({ after, ...search }: EventSearch): SearchValues {
  const [lastSortValue, lastId] = after ?? [];
  return {
    ...search,
    ...computeBoundingBox(search, search.radiusKm),
    limit: search.limit + 1,
    lastSortValue,
    lastId,
  };
}

function selectVenueDistanceKm(bindValue: BindValue<SearchValues>): RawBuilder<number> {
  return selectDistanceKm('venues', { latitude: bindValue('latitude'), longitude: bindValue('longitude') });
}

function selectSortValue(
  bindValue: BindValue<SearchValues>,
  instant: Expression<unknown>,
): RawBuilder<number> {
  return sql`CASE ${bindValue('order')}::text
    WHEN 'nearest' THEN ${selectVenueDistanceKm(bindValue)} ELSE date_part('epoch', ${instant})
  END`;
}

function passesFilters(
  table: 'matches' | 'tournaments',
  bindValue: BindValue<SearchValues>,
  sortValue: Expression<number>,
): Expression<SqlBool> {
  const builder = expressionBuilder<DatabaseTables, typeof table>();
  const box = {
    south: bindValue('south'),
    north: bindValue('north'),
    west: bindValue('west'),
    east: bindValue('east'),
  };
  const sport = sql`${bindValue('sport')}::text`;
  const lastId = sql`${bindValue('lastId')}::uuid`;
  return builder.and([
    // A reused plan can use a partial index only if the index's condition is a literal.
    builder('visibility', '=', sql.lit('public')),
    builder.or([
      builder('level', 'is', null),
      builder.between('level', bindValue('minLevel'), bindValue('maxLevel')),
    ]),
    isInBoundingBox('venues', box),
    builder(selectVenueDistanceKm(bindValue), '<=', bindValue('radiusKm')),
    sql<boolean>`(${sport} IS NULL OR sport = ${sport})`,
    sql<boolean>`(${lastId} IS NULL
      OR (${sortValue}, ${builder.ref(`${table}.id`)}) > (${bindValue('lastSortValue')}, ${lastId}))`,
  ]);
}
