import { isMatchMember } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { TransactionContext } from '../../database/transaction';
import { grantViewAccess } from '../invites/inviteService';
import { assertMatchNotEnded } from '../matches/matchAccess';
import { listUserIds } from '../matches/matchAudience';
import { publishMatchUpdate } from '../matches/matchDetail';
import { lockViewableMatch } from '../matches/matchWrite';
import { notifyUsers } from '../notifications/notifyUsers';
import { listTeamMembers } from '../teams/memberQueries';
import { lockTeam } from '../teams/teamAccess';
import { assertTournamentStatus, lockViewableTournament } from '../tournaments/tournamentAccess';
import { listTournamentMemberIds } from '../tournaments/tournamentQueries';
import { insertInvitations, type InviterAction } from './invitationQueries';
import { inviteToMatch } from './matchInvitations';

interface InvitationTarget {
  /** The users who need no invitation. */
  memberIds: string[];
  inviteUsers(userIds: string[]): Promise<void>;
}

/** Locks the target, and checks that it is still open and that `inviterId` takes part in it. */
export function lockInvitationTarget(
  transaction: TransactionContext,
  action: InviterAction,
): Promise<InvitationTarget> {
  switch (action.targetType) {
    case 'match':
      return lockMatchTarget(transaction, action);
    case 'team':
      return lockTeamTarget(transaction, action);
    case 'tournament':
      return lockTournamentTarget(transaction, action);
  }
}

async function lockMatchTarget(
  transaction: TransactionContext,
  action: InviterAction,
): Promise<InvitationTarget> {
  const { targetId: matchId, inviterId } = action;
  const match = await lockViewableMatch(transaction, { userId: inviterId, matchId });
  assertIsMember(action, isMatchMember(match, inviterId));
  assertMatchNotEnded(match, transaction.clock.now());

  return {
    memberIds: [match.host.id, ...listUserIds(match.participants), ...match.waitlist.map((user) => user.id)],
    async inviteUsers(userIds) {
      await inviteToMatch(transaction, { match, inviterId, userIds });
      await publishMatchUpdate(transaction, matchId);
    },
  };
}

async function lockTeamTarget(
  transaction: TransactionContext,
  action: InviterAction,
): Promise<InvitationTarget> {
  const { database } = transaction;
  const team = await lockTeam(database, action.targetId);
  const memberIds = (await listTeamMembers(database, team.id)).map((member) => member.userId);
  assertIsMember(action, memberIds.includes(action.inviterId));

  return {
    memberIds,
    async inviteUsers(requestedIds) {
      const userIds = await insertInvitations(transaction, action, requestedIds);
      await notifyUsers(transaction, { type: 'team_invited', team, userIds, actorId: action.inviterId });
    },
  };
}

async function lockTournamentTarget(
  transaction: TransactionContext,
  action: InviterAction,
): Promise<InvitationTarget> {
  const { database } = transaction;
  const { targetId, inviterId } = action;
  const tournament = await lockViewableTournament(database, { userId: inviterId, tournamentId: targetId });
  const memberIds = await listTournamentMemberIds(database, targetId);
  assertIsMember(action, memberIds.includes(inviterId));
  assertTournamentStatus(tournament, ['registration', 'running']);

  return {
    memberIds,
    async inviteUsers(requestedIds) {
      const userIds = await insertInvitations(transaction, action, requestedIds);
      await grantViewAccess(transaction, { targetId, userIds });
      await notifyUsers(transaction, { type: 'tournament_invited', tournament, userIds, actorId: inviterId });
    },
  };
}

function assertIsMember({ targetType, targetId, inviterId }: InviterAction, isMember: boolean): void {
  if (!isMember) {
    throw new ApiError(
      403,
      'INVITER_NOT_MEMBER',
      `user ${inviterId} is not a member of ${targetType} ${targetId}`,
    );
  }
}
