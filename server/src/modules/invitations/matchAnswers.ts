import { isMatchMember, type MatchInvitation } from '@cinque/core';

import type { ServiceContext } from '../../context';
import {
  assertCanViewMatch,
  assertIsHost,
  assertMatchNotEnded,
  type MatchAction,
} from '../matches/matchAccess';
import { getMatchDetail, publishMatchDeparture, publishMatchUpdate } from '../matches/matchDetail';
import { writeMatch, writeMatchAsHost } from '../matches/matchWrite';
import { notifyUsers } from '../notifications/notifyUsers';
import { listUnacceptedInvitations, markUnansweredAsReminded } from './answerQueries';
import { deleteInvitation } from './matchInvitations';

/** The host and the players see every invitation; anyone else sees only their own. */
export async function listMatchInvitations(
  context: ServiceContext,
  action: MatchAction,
): Promise<MatchInvitation[]> {
  const { userId, matchId } = action;
  await assertCanViewMatch(context.database, action);
  const isMember = isMatchMember(await getMatchDetail(context, matchId), userId);
  const invitations = await listUnacceptedInvitations(context.database, matchId);
  return invitations.filter((invitation) => isMember || invitation.user.id === userId);
}

/** Reminds those who have not answered. Each invitee is reminded at most once. */
export function remindInvitees(context: ServiceContext, action: MatchAction): Promise<void> {
  return writeMatchAsHost(context, action, async (transaction, match) => {
    assertMatchNotEnded(match, context.clock.now());
    const userIds = await markUnansweredAsReminded(transaction.database, match.id, action.userId);
    await notifyUsers(transaction, { type: 'match_answer_reminder', match, userIds, actorId: action.userId });
    await publishMatchUpdate(transaction, match.id);
  });
}

/** The host or the invitee ends an invitation, so a weekly series stops repeating it. */
export function withdrawInvitation(
  context: ServiceContext,
  input: MatchAction & { inviteeId: string },
): Promise<void> {
  const { userId, matchId, inviteeId } = input;
  return writeMatch(context, input, async (transaction, match) => {
    if (inviteeId !== userId) {
      assertIsHost(match, userId);
    }
    await deleteInvitation(transaction.database, { targetId: matchId, userId: inviteeId });
    await publishMatchDeparture(transaction, { matchId, userId: inviteeId });
  });
}
