import type { RegistrationStatus } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import { IS_EXISTING_TEAM, listRegistrationRows, type RegistrationRow } from './registrationQueries';
import type { TournamentAction } from './tournamentAccess';
import type { TournamentRow } from './tournamentQueries';

export const ACTIVE_REGISTRATION_STATUSES: readonly RegistrationStatus[] = ['pending', 'approved'];
/** The teams of the tournament. One that withdrew after the draw stays among them. */
export const ENTERED_REGISTRATION_STATUSES: readonly RegistrationStatus[] = ['approved', 'withdrawn'];

export interface RegistrationAction extends TournamentAction {
  registrationId: string;
}

/** `captainId` is null for a team added by name and for a deleted one. */
export async function getRegistrationRow(
  database: Database,
  action: RegistrationAction,
): Promise<RegistrationRow & { captainId: string | null }> {
  const row = await database
    .selectFrom('registrations')
    .leftJoin('teams', (join) => join.on(IS_EXISTING_TEAM))
    .selectAll('registrations')
    .select('teams.captainId')
    .where('registrations.id', '=', action.registrationId)
    .where('registrations.tournamentId', '=', action.tournamentId)
    .executeTakeFirst();
  if (row === undefined) {
    throw new ApiError(
      404,
      'REGISTRATION_NOT_FOUND',
      `registration ${action.registrationId} is not in tournament ${action.tournamentId}`,
    );
  }
  return row;
}

export function assertRegistrationActive({ id, status }: RegistrationRow): void {
  if (!ACTIVE_REGISTRATION_STATUSES.includes(status)) {
    throw new ApiError(409, 'REGISTRATION_NOT_ACTIVE', `registration ${id} is ${status}`);
  }
}

/** `tournament` must be locked. Only approved teams count towards `maxTeams`. */
export async function assertBelowMaxTeams(
  database: Database,
  { id, maxTeams }: TournamentRow,
): Promise<void> {
  if ((await listRegistrationRows(database, id, ['approved'])).length >= maxTeams) {
    throw new ApiError(409, 'TOURNAMENT_FULL', `tournament ${id} is at maxTeams ${maxTeams}`, { maxTeams });
  }
}
