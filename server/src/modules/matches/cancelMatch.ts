import type { MatchDetail } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { TransactionContext } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { closeInviteCode } from '../invites/inviteService';
import { notifyUsers } from '../notifications/notifyUsers';
import { assertMatchNotClosed, type MatchAction } from './matchAccess';
import { listAudienceIds } from './matchAudience';
import { publishMatchUpdate } from './matchDetail';
import { updateMatchRow } from './matchQueries';
import { writeMatchAsHost } from './matchWrite';
import { createNextWeeklyMatch } from './weeklySeries';

/** Cancels the match. A weekly series ends with it. */
export function cancelMatch(context: ServiceContext, action: MatchAction): Promise<MatchDetail> {
  return writeMatchAsHost(context, action, async (transaction, match) =>
    match.status === 'cancelled' ? match : cancelLockedMatch(transaction, match),
  );
}

/** Cancels this week's match and continues its series with the next. Returns the cancelled match. */
export function skipWeek(context: ServiceContext, action: MatchAction): Promise<MatchDetail> {
  return writeMatchAsHost(context, action, async (transaction, match) => {
    const isRetry = match.status === 'cancelled' && match.nextMatchId !== null;
    if (isRetry) {
      return match;
    }
    if (!match.repeatsWeekly) {
      throw new ApiError(409, 'MATCH_NOT_WEEKLY', `match ${match.id} is not the latest of a weekly series`);
    }
    await recordCancellation(transaction, match);
    await createNextWeeklyMatch(transaction, match);
    return publishMatchUpdate(transaction, match.id);
  });
}

/** The caller holds the row lock of `match` and has checked access. */
export async function cancelLockedMatch(
  transaction: TransactionContext,
  match: MatchDetail,
): Promise<MatchDetail> {
  await recordCancellation(transaction, match);
  await closeInviteCode(transaction, match.id);
  return publishMatchUpdate(transaction, match.id);
}

async function recordCancellation(transaction: TransactionContext, match: MatchDetail): Promise<void> {
  assertMatchNotClosed(match);
  await updateMatchRow(transaction.database, match.id, { status: 'cancelled', repeatsWeekly: false });

  await postSystemMessage(transaction, { threadId: match.id, event: { type: 'cancelled' } });
  const userIds = await listAudienceIds(transaction.database, match);
  await notifyUsers(transaction, { type: 'match_cancelled', match, userIds, actorId: match.host.id });
}
