import { ACTIVE_TOURNAMENT_STATUSES, PRE_DRAW_STATUSES } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { notifyUsers } from '../notifications/notifyUsers';
import { getRegistrationRow, type RegistrationAction } from './registrationAccess';
import { deleteRegistration, type RegistrationRow } from './registrationQueries';
import { listSquadPlayerIds } from './squadQueries';
import { assertIsOrganizer, assertTournamentStatus, lockViewableTournament } from './tournamentAccess';
import { publishTournamentUpdate } from './tournamentDetail';
import { listOrganizerIds, type TournamentRow } from './tournamentQueries';
import { resetTournamentRooms } from './tournamentRooms';

/** Deletes a registration that is in no fixture. The caller is its captain, or an organizer for a team added by name. */
export function withdrawRegistration(context: ServiceContext, action: RegistrationAction): Promise<void> {
  const { userId, tournamentId, registrationId } = action;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const tournament = await lockViewableTournament(database, action);
    const registration = await getRegistrationRow(database, action);
    if (registration.captainId === null) {
      await assertIsOrganizer(database, action);
    } else if (registration.captainId !== userId) {
      throw new ApiError(
        403,
        'NOT_TEAM_CAPTAIN',
        `user ${userId} is not the captain of registration ${registrationId}`,
      );
    }
    const isOutsideDraw = registration.status === 'pending' || registration.status === 'refused';
    assertTournamentStatus(tournament, isOutsideDraw ? ACTIVE_TOURNAMENT_STATUSES : PRE_DRAW_STATUSES);

    await removeRegistration(transaction, { tournament, registration, actorId: userId });
    resetTournamentRooms(transaction, tournamentId);
    await publishTournamentUpdate(transaction, tournamentId);
  });
}

/** Deletes the row with its squad, and tells those concerned. `tournament` must be locked. */
export async function removeRegistration(
  transaction: TransactionContext,
  {
    tournament,
    registration,
    actorId,
  }: { tournament: TournamentRow; registration: RegistrationRow; actorId: string },
): Promise<void> {
  const { database } = transaction;
  const { id, teamId, status, name: teamName } = registration;
  const organizerIds = await listOrganizerIds(database, tournament.id);
  const playerIds = await listSquadPlayerIds(database, id);
  await deleteRegistration(database, id);

  if (teamId !== null && status !== 'refused') {
    const event = { type: 'registration_withdrawn', actorId, tournament, teamName } as const;
    await notifyUsers(transaction, { ...event, userIds: organizerIds });
    await notifyUsers(transaction, {
      ...event,
      userIds: playerIds.filter((playerId) => !organizerIds.includes(playerId)),
      ownTeamId: teamId,
    });
  }
  if (teamId !== null && status === 'approved') {
    await postSystemMessage(transaction, {
      threadId: tournament.id,
      event: { type: 'teamWithdrew', teamName },
    });
  }
}
