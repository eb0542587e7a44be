import {
  type GroupStanding,
  idSchema,
  type Page,
  type PageQuery,
  type TournamentSummary,
} from '@cinque/core';
import { expressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';
import { executeSubquery, type ListScope, selectIsoInstant } from '../../database/subqueries';
import type { DatabaseTables } from '../../database/tables';
import { IS_EXISTING_TEAM, selectRegistrationCount } from './registrationQueries';
import { isTournamentOrganizer } from './tournamentAccess';

const sortKeySchema = z.tuple([z.boolean(), z.int32(), idSchema]);

const IS_CLOSED = sql<boolean>`(tournaments.status IN ('finished', 'cancelled'))`;
const DAY_ORDER = sql<number>`(start_date - DATE 'epoch') * CASE WHEN ${IS_CLOSED} THEN -1 ELSE 1 END`;

interface OwnTournamentQuery extends Pick<ListScope, 'userId'> {
  limit: number;
  /** That of the last tournament of the previous page. */
  sortKey?: z.infer<typeof sortKeySchema>;
}

interface OwnTournamentRow extends Omit<TournamentSummary, 'ownStanding'> {
  registrationId: string | null;
  groupStandings: GroupStanding[] | null;
  sortKey: unknown;
}

/** Lists the tournaments that `userId` follows: active ones soonest first, then closed ones latest first. */
export async function listOwnTournaments(
  { database }: ServiceContext,
  { userId, cursor, limit }: PageQuery & { userId: string },
): Promise<Page<TournamentSummary>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const rows = await executeSubquery(database, selectOwnTournaments({ userId, sortKey, limit: limit + 1 }));
  const page = buildPage(rows, limit, (row) => row.sortKey);
  return { ...page, items: page.items.map(toTournamentSummary) };
}

export function selectOwnTournaments({
  userId,
  sortKey,
  limit,
}: OwnTournamentQuery): RawBuilder<OwnTournamentRow[]> {
  return jsonArrayFrom(
    expressionBuilder<DatabaseTables>()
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
        selectIsoInstant('registrationDeadline').as('registrationDeadline'),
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
      .where(
        sortKey
          ? sql<boolean>`(${IS_CLOSED}, ${DAY_ORDER}, tournaments.id) > (${sql.join(sortKey)})`
          : sql.lit(true),
      )
      .orderBy(IS_CLOSED)
      .orderBy(DAY_ORDER)
      .orderBy('tournaments.id')
      .limit(limit),
  );
}

export function toTournamentSummary({
  sortKey,
  registrationId,
  groupStandings,
  ...summary
}: OwnTournamentRow): TournamentSummary {
  return { ...summary, ownStanding: findOwnStanding(groupStandings ?? [], registrationId) };
}

function selectFollowedIds(userId: ListScope['userId']): RawBuilder<string> {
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
