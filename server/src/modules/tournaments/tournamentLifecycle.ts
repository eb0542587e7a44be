import { ACTIVE_TOURNAMENT_STATUSES, PRE_DRAW_STATUSES, type TournamentDetail } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { closeInviteCode, replaceInviteCode } from '../invites/inviteService';
import { notifyUsers } from '../notifications/notifyUsers';
import { assertDeadlineInFuture } from './settingsChecks';
import { assertTournamentStatus, lockTournamentAsOrganizer, type TournamentAction } from './tournamentAccess';
import { getTournamentDetail, publishTournamentUpdate } from './tournamentDetail';
import { listTournamentFollowerIds, updateTournamentRow } from './tournamentQueries';
import { resetTournamentRooms } from './tournamentRooms';

export function openRegistration(
  context: ServiceContext,
  action: TournamentAction,
): Promise<TournamentDetail> {
  return runInTransaction(context, async (transaction) => {
    const tournament = await lockTournamentAsOrganizer(transaction.database, action);
    assertTournamentStatus(tournament, PRE_DRAW_STATUSES);
    assertDeadlineInFuture(tournament.registrationDeadline, transaction.clock.now());
    await updateTournamentRow(transaction.database, tournament.id, { status: 'registration' });
    return publishTournamentUpdate(transaction, tournament.id);
  });
}

/** Reopens registration after the draw, for teams that take over another's seed, or closes it again. */
export function setReplacementRegistration(
  context: ServiceContext,
  input: TournamentAction & { isOpen: boolean },
): Promise<TournamentDetail> {
  return runInTransaction(context, async (transaction) => {
    const tournament = await lockTournamentAsOrganizer(transaction.database, input);
    assertTournamentStatus(tournament, ['running']);
    await updateTournamentRow(transaction.database, tournament.id, { acceptsReplacements: input.isOpen });
    return publishTournamentUpdate(transaction, tournament.id);
  });
}

/** Runs in the caller's transaction, because account deletion calls it too. */
export async function cancelTournament(
  transaction: TransactionContext,
  action: TournamentAction,
): Promise<TournamentDetail> {
  const { database } = transaction;
  const { userId, tournamentId } = action;
  const tournament = await lockTournamentAsOrganizer(database, action);
  if (tournament.status === 'cancelled') {
    return getTournamentDetail(transaction, tournamentId);
  }
  assertTournamentStatus(tournament, ACTIVE_TOURNAMENT_STATUSES);

  // A draft was never public, and leaving that status must not make it so.
  const visibility = tournament.status === 'draft' ? 'private' : tournament.visibility;
  await updateTournamentRow(database, tournamentId, { status: 'cancelled', visibility });
  await closeInviteCode(transaction, tournamentId);
  const userIds = await listTournamentFollowerIds(database, tournamentId);
  await notifyUsers(transaction, { type: 'tournament_cancelled', userIds, actorId: userId, tournament });
  await postSystemMessage(transaction, { threadId: tournamentId, event: { type: 'cancelled' }, userId });
  return publishTournamentUpdate(transaction, tournamentId);
}

/** Ends the access of those who only held the old code. Organizers and entered teams keep theirs. */
export function replaceTournamentInviteCode(
  context: ServiceContext,
  action: TournamentAction,
): Promise<TournamentDetail> {
  const { tournamentId } = action;

  return runInTransaction(context, async (transaction) => {
    assertTournamentStatus(
      await lockTournamentAsOrganizer(transaction.database, action),
      ACTIVE_TOURNAMENT_STATUSES,
    );
    const inviteCode = await replaceInviteCode(transaction, {
      targetType: 'tournament',
      targetId: tournamentId,
    });
    await updateTournamentRow(transaction.database, tournamentId, { inviteCode });
    resetTournamentRooms(transaction, tournamentId);
    return publishTournamentUpdate(transaction, tournamentId);
  });
}
