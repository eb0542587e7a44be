import { idSchema, type Page, type PageQuery, type TournamentSummary } from '@cinque/core';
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

interface OwnTournamentRow extends TournamentSummary {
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
        selectOwnStanding(userId).as('ownStanding'),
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

export function toTournamentSummary({ sortKey, ...summary }: OwnTournamentRow): TournamentSummary {
  return summary;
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

/** Returns the published position of the team of `userId` in a running tournament, once it has played. */
function selectOwnStanding(userId: ListScope['userId']): RawBuilder<TournamentSummary['ownStanding']> {
  return sql`(
    SELECT json_build_object(
      'rank', rank,
      'points', standing -> 'points',
      'groupLabel', CASE WHEN jsonb_array_length(group_standings) > 1 THEN group_standing -> 'label' END
    )
    FROM squad_members JOIN competitions USING (tournament_id),
      jsonb_array_elements(group_standings) AS group_standing,
      jsonb_array_elements(group_standing -> 'rows') WITH ORDINALITY AS standings (standing, rank)
    WHERE tournaments.status = 'running' AND tournaments.are_standings_published
      AND tournament_id = tournaments.id AND user_id = ${userId}
      AND standing ->> 'teamId' = registration_id::text AND (standing -> 'played')::integer > 0
  )`;
}
