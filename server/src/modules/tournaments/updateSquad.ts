import { ACTIVE_TOURNAMENT_STATUSES, type TournamentDetail } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { notifyUsers } from '../notifications/notifyUsers';
import { assertRegistrationActive, getRegistrationRow, type RegistrationAction } from './registrationAccess';
import { assertDocumentsOnFile, assertSquadAllowed, lockRosterAsCaptain } from './squadChecks';
import { listSquadPlayerIds, replaceSquad } from './squadQueries';
import { assertCanViewTournament, assertTournamentStatus } from './tournamentAccess';
import { publishTournamentUpdate } from './tournamentDetail';
import { lockTournament } from './tournamentQueries';
import { resetTournamentRooms } from './tournamentRooms';

/** Lets the captain change the squad until the tournament closes. An added player passes the checks of a registration. */
export function updateSquad(
  context: ServiceContext,
  input: RegistrationAction & { playerIds: string[] },
): Promise<TournamentDetail> {
  const { userId, tournamentId, registrationId, playerIds } = input;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await assertCanViewTournament(database, input);
    const { teamId } = await getRegistrationRow(database, input);
    if (teamId === null) {
      throw new ApiError(403, 'NOT_TEAM_CAPTAIN', `registration ${registrationId} has no team`);
    }
    const { rosterIds } = await lockRosterAsCaptain(database, { userId, teamId });
    const tournament = await lockTournament(database, tournamentId);
    assertTournamentStatus(tournament, ACTIVE_TOURNAMENT_STATUSES);
    // The status is read again, because it may have changed before the lock was granted.
    const registration = await getRegistrationRow(database, input);
    assertRegistrationActive(registration);

    const previousIds = await listSquadPlayerIds(database, registrationId);
    const addedIds = playerIds.filter((playerId) => !previousIds.includes(playerId));
    await assertSquadAllowed(database, {
      tournament,
      registrationId,
      playerIds,
      rosterIds,
      requiredPlayerIds: previousIds,
    });
    if (tournament.isOfficial && registration.status === 'approved') {
      await assertDocumentsOnFile(database, addedIds, 'ADDED_PLAYER_DOCUMENTS_MISSING');
    }

    await replaceSquad(database, input, playerIds);
    if (tournament.isOfficial) {
      await notifyUsers(transaction, {
        type: 'documents_requested',
        userIds: addedIds,
        actorId: userId,
        tournament,
      });
    }
    resetTournamentRooms(transaction, tournamentId);
    return publishTournamentUpdate(transaction, tournamentId);
  });
}
