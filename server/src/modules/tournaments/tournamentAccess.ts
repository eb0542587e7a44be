import type { ErrorCode, TournamentStatus } from '@cinque/core';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import type { DatabaseTables } from '../../database/tables';
import { hasRedeemedInvite } from '../invites/inviteQueries';
import { IS_EXISTING_TEAM } from './registrationQueries';
import { listOrganizerIds, lockTournament, type TournamentRow } from './tournamentQueries';

/** The caller and the tournament that a service acts on. */
export interface TournamentAction {
  userId: string;
  tournamentId: string;
}

/** The refusal of an action that is not allowed in each status. */
const STATUS_ERROR_CODES: Record<TournamentStatus, ErrorCode> = {
  draft: 'TOURNAMENT_NOT_OPEN',
  registration: 'TOURNAMENT_NOT_STARTED',
  running: 'TOURNAMENT_STARTED',
  finished: 'EVENT_CLOSED',
  cancelled: 'EVENT_CLOSED',
};

/** Returns the condition that `userId` organizes `tournamentId`. */
export function isTournamentOrganizer(
  tournamentId: Expression<string> | string,
  userId: Expression<string> | string,
): Expression<SqlBool> {
  const builder = expressionBuilder<DatabaseTables>();
  return builder.exists(
    builder
      .selectFrom('tournamentOrganizers as ownOrganizerRows')
      .select('ownOrganizerRows.userId')
      .where('ownOrganizerRows.tournamentId', '=', tournamentId)
      .where('ownOrganizerRows.userId', '=', userId),
  );
}

/** Returns the condition that `userId` may view the row of `tournaments` in the enclosing query. */
export function canViewTournament(userId: Expression<string> | string): Expression<SqlBool> {
  const builder = expressionBuilder<DatabaseTables, 'tournaments'>();
  const tournamentId = builder.ref('tournaments.id');
  return builder.or([
    builder('tournaments.visibility', '=', 'public').and('tournaments.status', '!=', 'draft'),
    isTournamentOrganizer(tournamentId, userId),
    hasRedeemedInvite(tournamentId, userId),
    builder.exists(
      builder
        .selectFrom('squadMembers')
        .select('squadMembers.userId')
        .where('squadMembers.tournamentId', '=', tournamentId)
        .where('squadMembers.userId', '=', userId),
    ),
    builder.exists(
      builder
        .selectFrom('registrations')
        .innerJoin('teams', (join) => join.on(IS_EXISTING_TEAM))
        .select('teams.id')
        .where('registrations.tournamentId', '=', tournamentId)
        .where('registrations.status', '!=', 'refused')
        .where('teams.captainId', '=', userId),
    ),
  ]);
}

const fetchViewableTournament = precompileQuery((database, bindValue: BindValue<TournamentAction>) =>
  database
    .selectFrom('tournaments')
    .select('id')
    .where('id', '=', bindValue('tournamentId'))
    .where(canViewTournament(bindValue('userId'))),
);

/** A private or draft tournament is reported as missing, so its id reveals nothing. */
export async function assertCanViewTournament(
  database: Database,
  { userId, tournamentId }: TournamentAction,
): Promise<void> {
  const [row] = await fetchViewableTournament(database, { userId, tournamentId });
  if (row === undefined) {
    throw new ApiError(
      404,
      'TOURNAMENT_NOT_FOUND',
      `tournament ${tournamentId} does not exist or is not visible to user ${userId}`,
    );
  }
}

export async function assertIsOrganizer(database: Database, action: TournamentAction): Promise<void> {
  const { userId, tournamentId } = action;
  if (!(await listOrganizerIds(database, tournamentId)).includes(userId)) {
    await assertCanViewTournament(database, action);
    throw new ApiError(
      403,
      'NOT_ORGANIZER',
      `user ${userId} is not an organizer of tournament ${tournamentId}`,
    );
  }
}

export async function lockViewableTournament(
  database: Database,
  action: TournamentAction,
): Promise<TournamentRow> {
  await assertCanViewTournament(database, action);
  return lockTournament(database, action.tournamentId);
}

/** Starts every write by an organizer. The role is read under the lock, so a concurrent removal takes effect. */
export async function lockTournamentAsOrganizer(
  database: Database,
  action: TournamentAction,
): Promise<TournamentRow> {
  const tournament = await lockViewableTournament(database, action);
  await assertIsOrganizer(database, action);
  return tournament;
}

export function assertTournamentStatus(
  { id, status }: Pick<TournamentRow, 'id' | 'status'>,
  allowedStatuses: readonly TournamentStatus[],
): void {
  if (!allowedStatuses.includes(status)) {
    throw new ApiError(
      409,
      STATUS_ERROR_CODES[status],
      `tournament ${id} has status ${status}; expected ${allowedStatuses.join(' or ')}`,
    );
  }
}

export function acceptsReplacements(tournament: TournamentRow): boolean {
  return tournament.status === 'running' && tournament.acceptsReplacements;
}
