import {
  createSingleLineSchema,
  foldSearchText,
  idSchema,
  MAX_NAME_LENGTH,
  type OwnTeam,
  type Page,
  type TeamSearchQuery,
  type TeamSearchResult,
} from '@cinque/core';
import { expressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';
import { UNPREPARED } from '../../database/preparedStatements';
import { executeSubquery, type ListScope } from '../../database/subqueries';
import type { DatabaseTables } from '../../database/tables';
import { hasNotBlocked } from '../blocks/blockQueries';

const SUMMARY_SELECTIONS = [
  'teams.id',
  'teams.name',
  'teams.sport',
  'teams.primaryColor',
  'teams.secondaryColor',
  'teams.crestKey',
  'teams.captainId',
  sql<number>`(SELECT count(*) FROM team_members WHERE team_id = teams.id AND status = 'active')`.as(
    'memberCount',
  ),
] as const;

const sortKeySchema = z.tuple([createSingleLineSchema(MAX_NAME_LENGTH), idSchema]);

/** Returns the teams that `userId` plays in, and then those they asked to join. */
export function selectOwnTeams(userId: ListScope['userId']): RawBuilder<OwnTeam[]> {
  const joinRequestCount = sql<number>`(
    SELECT count(*) FROM team_members AS requests
    WHERE requests.team_id = teams.id AND requests.status = 'requested' AND teams.captain_id = ${userId}
      AND ${hasNotBlocked(userId, sql.ref('requests.userId'))}
  )`;

  return jsonArrayFrom(
    expressionBuilder<DatabaseTables>()
      .selectFrom('teamMembers')
      .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
      .select([...SUMMARY_SELECTIONS, 'teamMembers.status', joinRequestCount.as('joinRequestCount')])
      .where('teamMembers.userId', '=', userId)
      .where('teamMembers.status', 'in', ['active', 'requested'])
      .where('teams.deletedAt', 'is', null)
      .$narrowType<{ status: OwnTeam['status'] }>()
      .orderBy('teamMembers.status')
      .orderBy('teams.searchName'),
  );
}

export function listOwnTeams({ database }: ServiceContext, userId: string): Promise<OwnTeam[]> {
  return executeSubquery(database, selectOwnTeams(userId));
}

/** Finds the teams whose name contains `name`, ignoring case, accents and punctuation. The shortest, and so the closest, come first. */
export async function searchTeams(
  { database }: ServiceContext,
  { name, cursor, limit }: TeamSearchQuery,
): Promise<Page<TeamSearchResult>> {
  const pattern = `%${toSearchName(name).replace(/[\\%_]/g, '\\$&')}%`;
  const [lastName, lastId] = decodeCursor(sortKeySchema, cursor) ?? [];
  const sortColumns = sql`length(teams.name), teams.name, teams.id`;
  const captainName = sql<string>`(SELECT display_name FROM users WHERE users.id = teams.captain_id)`;

  const pageIds = database
    .selectFrom('teams')
    .select('teams.id')
    .where('teams.searchName', 'like', pattern)
    .where('teams.deletedAt', 'is', null)
    .$if(cursor !== undefined, (query) =>
      query.where(sql`(${sortColumns})`, '>', sql`(length(${lastName}::text), ${lastName}, ${lastId})`),
    )
    .orderBy(sortColumns)
    .limit(limit + 1);
  const teams = await database
    .selectFrom('teams')
    .select([...SUMMARY_SELECTIONS, captainName.as('captainName')])
    .where('teams.id', '=', sql<string>`ANY(ARRAY${pageIds})`)
    .orderBy(sortColumns)
    // A rare pattern needs the trigram index, and a common one the index in sort order.
    .modifyEnd(UNPREPARED)
    .execute();
  return buildPage(teams, limit, (team) => [team.name, team.id]);
}

/** Without spaces, "F.C." equals "FC". A name with no letter or digit is compared as it is. */
export function toSearchName(name: string): string {
  return foldSearchText(name).replaceAll(' ', '') || name;
}
