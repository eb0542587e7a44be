import type { DiscoverEvent, DiscoverQuery, DiscoverTournament } from '@cinque/core';
import { type Expression, expressionBuilder, type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import { isWithinRadius, selectDistanceKm } from '../../database/distance';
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

const TOURNAMENT_START = sql`tournaments.start_date::timestamp AT TIME ZONE venues.time_zone`;
const TOURNAMENT_END = sql`(tournaments.end_date + 1)::timestamp AT TIME ZONE venues.time_zone`;
// Sorted by its start, a running tournament would stand above every match that a player can still join.
const TOURNAMENT_SORT_INSTANT = sql`CASE tournaments.status WHEN 'running' THEN ${TOURNAMENT_END} ELSE ${TOURNAMENT_START} END`;

/** Returns up to `search.limit + 1` public matches that have not started. */
export async function listNearbyMatches(database: Database, search: EventSearch): Promise<RankedEvent[]> {
  const sortValue = selectSortValue(search, sql.ref('matches.startsAt'));
  const rows = await database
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
      selectDistanceKm('venues', search).as('distanceKm'),
      sortValue.as('sortValue'),
    ])
    .where(passesFilters('matches', search, sortValue))
    .where('status', '=', 'open')
    .where('startsAt', '>', search.now)
    .orderBy('sortValue')
    .orderBy('matches.id')
    .limit(search.limit + 1)
    .execute();

  return rows.map(({ sortValue, startsAt, ...facts }) => ({
    sortValue,
    event: { ...facts, type: 'match', startsAt: startsAt.toISOString() },
  }));
}

/** Returns up to `search.limit + 1` public tournaments that are upcoming or running. */
export async function listNearbyTournaments(database: Database, search: EventSearch): Promise<RankedEvent[]> {
  const sortValue = selectSortValue(search, TOURNAMENT_SORT_INSTANT);
  const rows = await database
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
      selectDistanceKm('venues', search).as('distanceKm'),
      sortValue.as('sortValue'),
    ])
    .where(passesFilters('tournaments', search, sortValue))
    .where('status', 'in', ['registration', 'running'])
    .where(TOURNAMENT_END, '>', search.now)
    .orderBy('sortValue')
    .orderBy('tournaments.id')
    .limit(search.limit + 1)
    .$narrowType<Pick<DiscoverTournament, 'status'>>()
    .execute();

  return rows.map(({ sortValue, registrationDeadline, ...facts }) => ({
    sortValue,
    event: {
      ...facts,
      type: 'tournament',
      registrationDeadline: registrationDeadline.toISOString(),
    },
  }));
}

function selectSortValue(search: EventSearch, instant: Expression<unknown>): RawBuilder<number> {
  return search.order === 'nearest'
    ? selectDistanceKm('venues', search)
    : sql`date_part('epoch', ${instant})`;
}

function passesFilters(
  table: 'matches' | 'tournaments',
  search: EventSearch,
  sortValue: Expression<number>,
): Expression<SqlBool> {
  const { sport, minLevel, maxLevel, radiusKm, after } = search;
  const builder = expressionBuilder<DatabaseTables, typeof table>();
  const conditions = [
    builder('visibility', '=', 'public'),
    builder.or([builder('level', 'is', null), builder.between('level', minLevel, maxLevel)]),
    isWithinRadius('venues', search, radiusKm),
  ];
  if (sport !== undefined) {
    conditions.push(builder('sport', '=', sport));
  }
  if (after !== undefined) {
    conditions.push(sql`(${sortValue}, ${builder.ref(`${table}.id`)}) > (${sql.join(after)})`);
  }
  return builder.and(conditions);
}
