import { findUserParticipant, type MatchDetail } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { TransactionContext } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { notifyUsers } from '../notifications/notifyUsers';
import { getVisibleUserRow } from '../users/userQueries';
import { assertMatchNotClosed, type MatchAction } from './matchAccess';
import { publishMatchDeparture } from './matchDetail';
import { updateMatchRow } from './matchQueries';
import { writeMatchAsHost } from './matchWrite';

export function handOverMatch(
  context: ServiceContext,
  input: MatchAction & { newHostId: string },
): Promise<MatchDetail> {
  const { userId, newHostId } = input;

  return writeMatchAsHost(context, input, async (transaction, match) => {
    assertMatchNotClosed(match);
    if (findUserParticipant(match, newHostId) === undefined) {
      throw new ApiError(
        404,
        'PARTICIPANT_NOT_FOUND',
        `user ${newHostId} does not play in match ${match.id}`,
      );
    }
    // A match whose host cannot sign in could never be edited, scored or handed back.
    await getVisibleUserRow(transaction.database, newHostId);
    return newHostId === userId ? match : handOverLockedMatch(transaction, match, newHostId);
  });
}

/** Makes the participant `newHostId` the host. The caller holds the row lock of `match` and has checked access. */
export async function handOverLockedMatch(
  transaction: TransactionContext,
  match: MatchDetail,
  newHostId: string,
): Promise<MatchDetail> {
  await updateMatchRow(transaction.database, match.id, { hostId: newHostId });
  await postSystemMessage(transaction, {
    threadId: match.id,
    event: { type: 'hostChanged' },
    userId: newHostId,
  });
  await notifyUsers(transaction, {
    type: 'match_host_assigned',
    match,
    userIds: [newHostId],
    actorId: match.host.id,
  });
  return publishMatchDeparture(transaction, { matchId: match.id, userId: match.host.id });
}
