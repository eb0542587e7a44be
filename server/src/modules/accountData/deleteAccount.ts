import { getMatchPhase } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { deleteUserSessions } from '../auth/sessionQueries';
import { deleteSocialIdentities } from '../auth/socialIdentities';
import { cancelLockedMatch } from '../matches/cancelMatch';
import { handOverLockedMatch } from '../matches/handOverMatch';
import { leaveLockedMatch } from '../matches/leaveMatch';
import { publishMatchUpdate } from '../matches/matchDetail';
import { findMemberStatus } from '../teams/memberQueries';
import { leaveTeam, transferCaptaincy } from '../teams/rosterService';
import { publishTeamUpdate } from '../teams/teamDetail';
import { publishTournamentUpdate } from '../tournaments/tournamentDetail';
import { cancelTournament } from '../tournaments/tournamentLifecycle';
import { lockUser } from '../users/userQueries';
import { lockAffectedRecords } from './deletionLocks';
import { listBlockingTournaments, listMatchSuccessions, listTeamSuccessions } from './deletionPreview';
import { deleteMemberships, deleteQueuedCopies, erasePersonalData } from './erasePersonalData';

interface AccountDeletion {
  userId: string;
  /** Cancels the tournaments that would otherwise block the deletion. */
  shouldCancelTournaments: boolean;
}

/** Deletes an account in one transaction. Its `users` row stays as an anonymous tombstone for past records. */
export function deleteAccount(context: ServiceContext, deletion: AccountDeletion): Promise<void> {
  const { userId } = deletion;

  return runInTransaction(context, async (transaction) => {
    const { database, realtime } = transaction;
    const { email } = await lockUser(database, userId);
    // A concurrent request has deleted the account while this one waited for the lock.
    if (email === null) {
      return;
    }
    // This scans the job tables, so it precedes the locks that other users wait for.
    await deleteQueuedCopies(database, userId);
    const { matchIds, teamIds, tournamentIds } = await lockAffectedRecords(transaction, userId);

    // Erasure comes first, so that the events and pushes of the later steps carry no name.
    await erasePersonalData(transaction, { userId, email });
    await resolveBlockingTournaments(transaction, deletion);
    await leaveMatches(transaction, userId, matchIds);
    await leaveTeams(transaction, userId, teamIds);
    await deleteMemberships(database, userId);
    for (const tournamentId of tournamentIds) {
      await publishTournamentUpdate(transaction, tournamentId);
    }

    await deleteSocialIdentities(transaction, userId);
    for (const session of await deleteUserSessions(database, userId)) {
      transaction.runAfterCommit(() => realtime.disconnectSession(session.id));
    }
  });
}

async function resolveBlockingTournaments(
  transaction: TransactionContext,
  { userId, shouldCancelTournaments }: AccountDeletion,
): Promise<void> {
  const tournaments = await listBlockingTournaments(transaction.database, userId);
  if (tournaments.length > 0 && !shouldCancelTournaments) {
    throw new ApiError(
      409,
      'SOLE_ORGANIZER',
      `user ${userId} is the only organizer of tournament ${tournaments.map(({ id }) => id).join(', ')}`,
      { tournamentNames: tournaments.map(({ name }) => name).join(', ') },
    );
  }
  for (const { id: tournamentId } of tournaments) {
    await cancelTournament(transaction, { userId, tournamentId });
  }
}

/** A match that has kicked off keeps the tombstone in its line-up. */
async function leaveMatches(
  transaction: TransactionContext,
  userId: string,
  matchIds: string[],
): Promise<void> {
  const successions = await listMatchSuccessions(transaction, userId);

  for (const matchId of matchIds) {
    let match = await publishMatchUpdate(transaction, matchId);
    const succession = successions.find(({ id }) => id === matchId);
    if (succession !== undefined) {
      match = await (succession.successor === null
        ? cancelLockedMatch(transaction, match)
        : handOverLockedMatch(transaction, match, succession.successor.id));
    }
    if (getMatchPhase(match, transaction.clock.now()) === 'upcoming') {
      await leaveLockedMatch(transaction, match, userId);
    }
  }
}

async function leaveTeams(transaction: TransactionContext, userId: string, teamIds: string[]): Promise<void> {
  const { database } = transaction;
  for (const { id: teamId, successor } of await listTeamSuccessions(database, userId)) {
    if (successor !== null) {
      await transferCaptaincy(transaction, { userId, teamId, memberId: successor.id });
    }
  }

  for (const teamId of teamIds) {
    const isMember = (await findMemberStatus(database, { teamId, userId })) === 'active';
    await (isMember ? leaveTeam(transaction, { userId, teamId }) : publishTeamUpdate(transaction, teamId));
  }
}
