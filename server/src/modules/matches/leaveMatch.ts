import { findUserParticipant, getMatchPhase, getWaitlistPosition, type MatchDetail } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { TransactionContext } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { insertInvitations } from '../invitations/invitationQueries';
import { declineInvitation, deleteInvitation } from '../invitations/matchInvitations';
import { deleteRedemption } from '../invites/inviteQueries';
import { notifyUsers } from '../notifications/notifyUsers';
import { promoteFromWaitlist } from './joinMatch';
import { assertMatchNotClosed, assertMatchNotEnded, type MatchAction } from './matchAccess';
import { publishMatchDeparture, publishMatchUpdate } from './matchDetail';
import { getParticipant, writeMatch, writeMatchAsHost } from './matchWrite';
import { deleteParticipant, deleteWaitlistEntry } from './participantQueries';

/**
 * Gives up the caller's spot or their entry in the waiting list, and answers Out to their invitation.
 * A host who steps out remains the host.
 */
export function leaveMatch(context: ServiceContext, action: MatchAction): Promise<MatchDetail> {
  return writeMatch(context, action, async (transaction, match) => {
    // A user who came by code has no invitation. Without one, missing a week would drop them from the series.
    if (match.repeatsWeekly && match.visibility === 'private' && isPlayingOrWaiting(match, action.userId)) {
      await insertInvitations(
        transaction,
        { targetType: 'match', targetId: match.id, inviterId: match.host.id },
        [action.userId],
      );
    }
    return leaveLockedMatch(transaction, match, action.userId);
  });
}

/** The caller holds the row lock of `match` and has checked access. */
export async function leaveLockedMatch(
  transaction: TransactionContext,
  match: MatchDetail,
  userId: string,
): Promise<MatchDetail> {
  const matchId = match.id;
  const action = { userId, matchId };
  if (!isPlayingOrWaiting(match, userId)) {
    const wasUnanswered = await declineInvitation(transaction.database, action);
    return wasUnanswered ? publishMatchUpdate(transaction, matchId) : match;
  }

  const participant = findUserParticipant(match, userId);
  if (participant === undefined) {
    await deleteWaitlistEntry(transaction.database, action);
  } else {
    assertMatchNotStarted(match, transaction.clock.now());
    await deleteParticipant(transaction.database, participant.id);
    await postSystemMessage(transaction, { threadId: matchId, event: { type: 'left' }, userId });
    await notifyUsers(transaction, {
      type: 'match_player_left',
      match,
      userIds: [match.host.id],
      actorId: userId,
    });
    await promoteFromWaitlist(transaction, matchId);
  }
  await declineInvitation(transaction.database, action);
  return publishMatchDeparture(transaction, action);
}

export function removeParticipant(
  context: ServiceContext,
  input: MatchAction & { participantId: string },
): Promise<MatchDetail> {
  return writeMatchAsHost(context, input, async (transaction, match) => {
    assertMatchNotEnded(match, context.clock.now());
    const { user } = getParticipant(match, input.participantId);

    await deleteParticipant(transaction.database, input.participantId);
    if (user !== null) {
      await postSystemMessage(transaction, {
        threadId: match.id,
        event: { type: 'removed' },
        userId: user.id,
      });
    }
    await promoteFromWaitlist(transaction, match.id);
    return user === null
      ? publishMatchUpdate(transaction, match.id)
      : completeRemoval(transaction, match, user.id);
  });
}

export function removeFromWaitlist(
  context: ServiceContext,
  input: MatchAction & { waitingUserId: string },
): Promise<MatchDetail> {
  const { matchId, waitingUserId } = input;

  return writeMatchAsHost(context, input, async (transaction, match) => {
    assertMatchNotEnded(match, context.clock.now());
    if (getWaitlistPosition(match, waitingUserId) === null) {
      throw new ApiError(
        404,
        'PARTICIPANT_NOT_FOUND',
        `user ${waitingUserId} is not in the waitlist of match ${matchId}`,
      );
    }
    await deleteWaitlistEntry(transaction.database, { matchId, userId: waitingUserId });
    return completeRemoval(transaction, match, waitingUserId);
  });
}

/** Notifies a removed user and revokes their view access to a private match. */
async function completeRemoval(
  transaction: TransactionContext,
  match: MatchDetail,
  userId: string,
): Promise<MatchDetail> {
  await deleteRedemption(transaction.database, { targetId: match.id, userId });
  await deleteInvitation(transaction.database, { targetId: match.id, userId });
  await notifyUsers(transaction, { type: 'match_removed', match, userIds: [userId], actorId: match.host.id });
  return publishMatchDeparture(transaction, { matchId: match.id, userId });
}

function isPlayingOrWaiting(match: MatchDetail, userId: string): boolean {
  return findUserParticipant(match, userId) !== undefined || getWaitlistPosition(match, userId) !== null;
}

function assertMatchNotStarted(match: MatchDetail, now: Date): void {
  assertMatchNotClosed(match);
  if (getMatchPhase(match, now) !== 'upcoming') {
    throw new ApiError(409, 'MATCH_STARTED', `match ${match.id} started at ${match.startsAt}`);
  }
}
