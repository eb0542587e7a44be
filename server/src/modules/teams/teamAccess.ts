import type { Selectable, SelectQueryBuilder } from 'kysely';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';
import type { TeamTables } from './teamTables';

export type TeamRow = Selectable<TeamTables['teams']>;

/** The caller and the team that a service acts on. */
export interface TeamAction {
  userId: string;
  teamId: string;
}

/** `memberId` is the user id of a member, or of someone who asks to join. */
export interface MemberAction extends TeamAction {
  memberId: string;
}

/** Any user with a profile may view a team, so this is the whole view check. */
export function getTeamRow(database: Database, teamId: string): Promise<TeamRow> {
  return selectTeam(database, teamId).executeTakeFirstOrThrow(() => createTeamNotFoundError(teamId));
}

/** Serializes the writes to a team and its roster. A transaction locks a team before any tournament. */
export function lockTeam(database: Database, teamId: string): Promise<TeamRow> {
  return selectTeam(database, teamId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createTeamNotFoundError(teamId));
}

export async function lockTeamAsCaptain(
  database: Database,
  { userId, teamId }: TeamAction,
): Promise<TeamRow> {
  const team = await lockTeam(database, teamId);
  if (team.captainId !== userId) {
    throw new ApiError(403, 'NOT_TEAM_CAPTAIN', `user ${userId} is not the captain of team ${teamId}`);
  }
  return team;
}

function selectTeam(
  database: Database,
  teamId: string,
): SelectQueryBuilder<DatabaseTables, 'teams', TeamRow> {
  return database.selectFrom('teams').selectAll().where('id', '=', teamId).where('deletedAt', 'is', null);
}

function createTeamNotFoundError(teamId: string): ApiError {
  return new ApiError(404, 'TEAM_NOT_FOUND', `team ${teamId} does not exist or is deleted`);
}
