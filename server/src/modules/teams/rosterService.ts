import type { MemberSettings, TeamDetail } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { closeInviteCode } from '../invites/inviteService';
import { deleteMediaOfOwner } from '../media/mediaAttachment';
import { notifyUsers } from '../notifications/notifyUsers';
import { getVisibleUserRow } from '../users/userQueries';
import { assertRoleInSport, assertShirtNumberFree, getMember } from './memberChecks';
import { listTeamMembers, updateMemberRow } from './memberQueries';
import { lockTeam, lockTeamAsCaptain, type MemberAction, type TeamAction, type TeamRow } from './teamAccess';
import { publishTeamUpdate, syncAndPublishTeam } from './teamDetail';
import { updateTeamRow } from './teamQueries';

export function editMember(
  context: ServiceContext,
  { userId, teamId, memberId, role, shirtNumber }: MemberAction & MemberSettings,
): Promise<TeamDetail> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const team = await lockTeamAsCaptain(database, { userId, teamId });
    const members = await listTeamMembers(database, teamId);
    const member = getMember(members, memberId);
    assertRoleInSport(role, team.sport);
    assertShirtNumberFree(members, memberId, shirtNumber);

    await updateMemberRow(database, member, { role, shirtNumber });
    return publishTeamUpdate(transaction, teamId);
  });
}

/** Refuses a suspended member, who could never manage the team or pass the captaincy on. */
export function appointCaptain(context: ServiceContext, action: MemberAction): Promise<TeamDetail> {
  return runInTransaction(context, async (transaction) => {
    await getVisibleUserRow(transaction.database, action.memberId);
    return transferCaptaincy(transaction, action);
  });
}

/** Runs in the caller's transaction, because account deletion calls it too. */
export async function transferCaptaincy(
  transaction: TransactionContext,
  { userId, teamId, memberId }: MemberAction,
): Promise<TeamDetail> {
  const { database } = transaction;
  const team = await lockTeamAsCaptain(database, { userId, teamId });
  const { userId: captainId } = getMember(await listTeamMembers(database, teamId), memberId);

  await updateTeamRow(database, teamId, { captainId });
  await notifyUsers(transaction, {
    type: 'team_captain_assigned',
    userIds: [captainId],
    actorId: userId,
    team,
  });
  await postSystemMessage(transaction, {
    threadId: teamId,
    event: { type: 'captainChanged' },
    userId: captainId,
  });
  return syncAndPublishTeam(transaction, teamId);
}

export function removeMember(
  context: ServiceContext,
  { userId, teamId, memberId }: MemberAction,
): Promise<TeamDetail> {
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const team = await lockTeamAsCaptain(database, { userId, teamId });
    const member = getMember(await listTeamMembers(database, teamId), memberId);
    assertNotCaptain(team, memberId);

    await updateMemberRow(database, member, { status: 'removed', statusChangedAt: clock.now() });
    await notifyUsers(transaction, { type: 'team_removed', userIds: [memberId], actorId: userId, team });
    await postSystemMessage(transaction, { threadId: teamId, event: { type: 'removed' }, userId: memberId });
    return syncAndPublishTeam(transaction, teamId);
  });
}

/** The captain can leave only as the last member, which deletes the team. Runs in the caller's transaction. */
export async function leaveTeam(
  transaction: TransactionContext,
  { userId, teamId }: TeamAction,
): Promise<TeamDetail> {
  const { database, clock } = transaction;
  const team = await lockTeam(database, teamId);
  const members = await listTeamMembers(database, teamId);
  const member = getMember(members, userId);
  const isLastMember = members.length === 1;
  if (!isLastMember) {
    assertNotCaptain(team, userId);
  }

  await updateMemberRow(database, member, { status: 'removed', statusChangedAt: clock.now() });
  if (isLastMember) {
    await deleteTeam(transaction, team);
  } else {
    await postSystemMessage(transaction, { threadId: teamId, event: { type: 'left' }, userId });
  }
  return syncAndPublishTeam(transaction, teamId);
}

async function deleteTeam(transaction: TransactionContext, team: TeamRow): Promise<void> {
  await updateTeamRow(transaction.database, team.id, { deletedAt: transaction.clock.now() });
  await closeInviteCode(transaction, team.id);
  await deleteMediaOfOwner(transaction, team.id);
  transaction.runAfterCommit(() => transaction.realtime.resetRoom({ topic: 'team', id: team.id }));
}

function assertNotCaptain(team: TeamRow, userId: string): void {
  if (team.captainId === userId) {
    throw new ApiError(409, 'CAPTAIN_MUST_TRANSFER', `user ${userId} is the captain of team ${team.id}`);
  }
}
