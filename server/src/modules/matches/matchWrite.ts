import type { MatchDetail, MatchParticipant } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { lockActiveUser } from '../users/userQueries';
import { assertCanViewMatch, assertIsHost, type MatchAction } from './matchAccess';
import { getMatchDetail } from './matchDetail';
import { lockMatch } from './matchQueries';

type MatchWrite<Result> = (transaction: TransactionContext, match: MatchDetail) => Promise<Result>;

/** Runs `write` under the row lock of a match that the caller can view, so `match` stays current until the commit. */
export function writeMatch<Result>(
  context: ServiceContext,
  action: MatchAction,
  write: MatchWrite<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transaction) => {
    await lockActiveUser(transaction.database, action.userId);
    return write(transaction, await lockViewableMatch(transaction, action));
  });
}

export async function lockViewableMatch(
  transaction: TransactionContext,
  action: MatchAction,
): Promise<MatchDetail> {
  await lockMatch(transaction.database, action.matchId);
  await assertCanViewMatch(transaction.database, action);
  return getMatchDetail(transaction, action.matchId);
}

export function writeMatchAsHost<Result>(
  context: ServiceContext,
  action: MatchAction,
  write: MatchWrite<Result>,
): Promise<Result> {
  return writeMatch(context, action, (transaction, match) => {
    assertIsHost(match, action.userId);
    return write(transaction, match);
  });
}

export function getParticipant(match: MatchDetail, participantId: string): MatchParticipant {
  const participant = match.participants.find(({ id }) => id === participantId);
  if (participant === undefined) {
    throw new ApiError(404, 'PARTICIPANT_NOT_FOUND', `match ${match.id} has no participant ${participantId}`);
  }
  return participant;
}
