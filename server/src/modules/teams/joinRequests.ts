import { type JoinRequest, MAX_ROSTER_SIZE, type MemberSettings, type TeamDetail } from '@cinque/core';
import { sql } from 'kysely';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { runInTransaction } from '../../database/transaction';
import type { RateLimit } from '../../http/rateLimiter';
import { hasBlocked, hasNotBlocked } from '../blocks/blockQueries';
import { postSystemMessage } from '../chat/postSystemMessage';
import { notifyUsers } from '../notifications/notifyUsers';
import { lockActiveUser } from '../users/userQueries';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import { assertRoleInSport, assertShirtNumberFree } from './memberChecks';
import { findMemberStatus, listTeamMembers, updateMemberRow, upsertMember } from './memberQueries';
import { getTeamRow, lockTeam, lockTeamAsCaptain, type MemberAction, type TeamAction } from './teamAccess';
import { getTeamDetail, publishTeamUpdate, syncAndPublishTeam } from './teamDetail';

const REQUESTS_PER_USER: RateLimit = { name: 'join-requests-per-user', maxCount: 20, windowSeconds: 3600 };

/** Returns every pending request to the captain, oldest first, and only their own to anyone else. */
export async function listJoinRequests(
  { database }: ServiceContext,
  { userId, teamId }: TeamAction,
): Promise<JoinRequest[]> {
  const { captainId } = await getTeamRow(database, teamId);
  const rows = await database
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select([...USER_SUMMARY_COLUMNS, 'statusChangedAt'])
    .where('teamId', '=', teamId)
    .where('teamMembers.status', '=', 'requested')
    .where(hasNotBlocked(userId, sql.ref('users.id')))
    .$if(userId !== captainId, (query) => query.where('userId', '=', userId))
    .orderBy('statusChangedAt')
    .execute();
  return rows.map((row) => ({ user: toUserSummary(row), requestedAt: row.statusChangedAt.toISOString() }));
}

export async function requestToJoin(
  context: ServiceContext,
  { userId, teamId }: TeamAction,
): Promise<TeamDetail> {
  await context.rateLimiter.countAction(REQUESTS_PER_USER, userId);

  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await lockActiveUser(database, userId);
    const team = await lockTeam(database, teamId);
    const status = await findMemberStatus(database, { teamId, userId });
    // A retried request succeeds without a write or a second notification.
    if (status === 'requested' || status === 'active') {
      return getTeamDetail(transaction, teamId);
    }

    await upsertMember(database, {
      teamId,
      userId,
      status: 'requested',
      role: null,
      shirtNumber: null,
      statusChangedAt: clock.now(),
    });
    // The captain's list hides the request of a blocked user too.
    if (!(await hasBlocked(database, team.captainId, userId))) {
      await notifyUsers(transaction, {
        type: 'team_join_requested',
        userIds: [team.captainId],
        actorId: userId,
        team,
      });
    }
    return publishTeamUpdate(transaction, teamId);
  });
}

export function withdrawJoinRequest(context: ServiceContext, action: TeamAction): Promise<TeamDetail> {
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await lockTeam(database, action.teamId);
    await assertRequestPending(database, action);
    await updateMemberRow(database, action, { status: 'removed', statusChangedAt: clock.now() });
    return publishTeamUpdate(transaction, action.teamId);
  });
}

export function acceptJoinRequest(
  context: ServiceContext,
  { userId, teamId, memberId, role, shirtNumber }: MemberAction & MemberSettings,
): Promise<TeamDetail> {
  const requester = { teamId, userId: memberId };

  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    // The row lock serializes concurrent accepts, so each sees the shirt numbers that the others assigned.
    const team = await lockTeamAsCaptain(database, { userId, teamId });
    const members = await listTeamMembers(database, teamId);
    // A retried request finds memberId already active and succeeds without a write.
    if (members.some((member) => member.userId === memberId)) {
      return getTeamDetail(transaction, teamId);
    }

    await assertRequestPending(database, requester);
    assertRoleInSport(role, team.sport);
    assertShirtNumberFree(members, memberId, shirtNumber);
    if (members.length >= MAX_ROSTER_SIZE) {
      throw new ApiError(409, 'ROSTER_FULL', `team ${teamId} has ${MAX_ROSTER_SIZE} members`, {
        maxCount: MAX_ROSTER_SIZE,
      });
    }

    await updateMemberRow(database, requester, {
      status: 'active',
      role,
      shirtNumber,
      statusChangedAt: clock.now(),
    });
    await notifyUsers(transaction, {
      type: 'team_join_accepted',
      userIds: [memberId],
      actorId: userId,
      team,
    });
    await postSystemMessage(transaction, { threadId: teamId, event: { type: 'joined' }, userId: memberId });
    return syncAndPublishTeam(transaction, teamId);
  });
}

export function refuseJoinRequest(
  context: ServiceContext,
  { userId, teamId, memberId }: MemberAction,
): Promise<TeamDetail> {
  const requester = { teamId, userId: memberId };

  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const team = await lockTeamAsCaptain(database, { userId, teamId });
    await assertRequestPending(database, requester);
    await updateMemberRow(database, requester, { status: 'refused', statusChangedAt: clock.now() });
    await notifyUsers(transaction, { type: 'team_join_refused', userIds: [memberId], actorId: userId, team });
    return publishTeamUpdate(transaction, teamId);
  });
}

async function assertRequestPending(database: Database, { userId, teamId }: TeamAction): Promise<void> {
  if ((await findMemberStatus(database, { teamId, userId })) !== 'requested') {
    throw new ApiError(
      404,
      'JOIN_REQUEST_NOT_FOUND',
      `user ${userId} has no pending request to team ${teamId}`,
    );
  }
}
