import type { GroupStanding, Page, PageQuery, TournamentSummary } from '@cinque/core';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import { IS_EXISTING_TEAM, selectRegistrationCount } from './registrationQueries';
import { isTournamentOrganizer } from './tournamentAccess';

const sortKeySchema = z.tuple([z.boolean(), z.int32(), z.uuid()]);

const IS_CLOSED = sql<boolean>`(tournaments.status IN ('finished', 'cancelled'))`;
const DAY_ORDER = sql<number>`(start_date - DATE 'epoch') * CASE WHEN ${IS_CLOSED} THEN -1 ELSE 1 END`;

/** Precedes the sort key of every tournament. */
const INITIAL_SORT_KEY = [false, -(2 ** 31), null] as const;

interface OwnTournamentValues {
  userId: string;
  limit: number;
  isLastClosed: boolean;
  lastDayOrder: number;
  lastId: string | null;
}

const fetchOwnTournamentRows = precompileQuery((database, bindValue: BindValue<OwnTournamentValues>) => {
  const userId = bindValue('userId');
  const lastSortKey = [bindValue('isLastClosed'), bindValue('lastDayOrder'), bindValue('lastId')];
  return database
    .selectFrom('tournaments')
    .innerJoin('venues', 'venues.id', 'tournaments.venueId')
    .leftJoin('squadMembers', (join) =>
      join.onRef('squadMembers.tournamentId', '=', 'tournaments.id').on('squadMembers.userId', '=', userId),
    )
    .leftJoin('competitions', (join) =>
      join
        .onRef('competitions.tournamentId', '=', 'squadMembers.tournamentId')
        .on('areStandingsPublished', '=', true)
        .on('tournaments.status', '=', 'running'),
    )
    .select([
      'tournaments.id',
      'tournaments.name',
      'tournaments.status',
      'startDate',
      'endDate',
      'registrationDeadline',
      'cityName',
      'maxTeams',
    ])
    .select((builder) => [
      'squadMembers.registrationId',
      'competitions.groupStandings',
      selectRegistrationCount('approved').as('approvedTeamCount'),
      builder
        .case()
        .when(isTournamentOrganizer(builder.ref('tournaments.id'), userId))
        .then(selectRegistrationCount('pending'))
        .else(0)
        .end()
        .as('pendingRegistrationCount'),
      sql`json_build_array(${IS_CLOSED}, ${DAY_ORDER}, tournaments.id)`.as('sortKey'),
    ])
    .where('tournaments.id', 'in', selectFollowedIds(userId))
    .where(sql<boolean>`(${IS_CLOSED}, ${DAY_ORDER}, tournaments.id) > (${sql.join(lastSortKey)})`)
    .orderBy(IS_CLOSED)
    .orderBy(DAY_ORDER)
    .orderBy('tournaments.id')
    .limit(bindValue('limit'));
});

/** Lists the tournaments that `userId` follows: active ones soonest first, then closed ones latest first. */
export async function listOwnTournaments(
  { database }: ServiceContext,
  { userId, cursor, limit }: PageQuery & { userId: string },
): Promise<Page<TournamentSummary>> {
  const [isLastClosed, lastDayOrder, lastId] = decodeCursor(sortKeySchema, cursor) ?? INITIAL_SORT_KEY;
  const rows = await fetchOwnTournamentRows(database, {
    userId,
    limit: limit + 1,
    isLastClosed,
    lastDayOrder,
    lastId,
  });

  const page = buildPage(rows, limit, (row) => row.sortKey);
  return {
    ...page,
    items: page.items.map(({ sortKey, registrationId, groupStandings, ...summary }) => ({
      ...summary,
      registrationDeadline: summary.registrationDeadline.toISOString(),
      ownStanding: findOwnStanding(groupStandings ?? [], registrationId),
    })),
  };
}

function selectFollowedIds(userId: RawBuilder<string>): RawBuilder<string> {
  return sql`(
    SELECT tournament_id FROM tournament_organizers WHERE user_id = ${userId}
    UNION SELECT tournament_id FROM squad_members WHERE user_id = ${userId}
    UNION SELECT target_id FROM invite_redemptions WHERE user_id = ${userId}
    UNION SELECT tournament_id FROM registrations JOIN teams ON ${IS_EXISTING_TEAM}
      WHERE captain_id = ${userId} AND status <> 'refused'
  )`;
}

function findOwnStanding(
  groups: GroupStanding[],
  registrationId: string | null,
): TournamentSummary['ownStanding'] {
  for (const { label, rows } of groups) {
    const row = rows.find(({ teamId, played }) => teamId === registrationId && played > 0);
    if (row !== undefined) {
      return {
        rank: rows.indexOf(row) + 1,
        points: row.points,
        groupLabel: groups.length > 1 ? label : null,
      };
    }
  }
  return null;
}
