import {
  getRatingDeadline,
  isRatingOpen,
  type MatchRatings,
  type Ratee,
  type SubmitRatingsRequest,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { claimIdempotencyKey } from '../idempotency/idempotencyService';
import { assertUserNotDeleted, getUserRow } from '../users/userQueries';
import { type AppearanceRow, toPlayedMatch } from './playedMatch';
import { getRaterAppearance, type RatingAction } from './ratingAccess';
import { insertRatings, listRatees, lockPlayers } from './ratingQueries';

export async function getMatchRatings(
  { database }: ServiceContext,
  action: RatingAction,
): Promise<MatchRatings> {
  return loadMatchRatings(database, await getRaterAppearance(database, action));
}

/** Saves all of `ratings` or none. The players left out can be rated by a later request. */
export function submitRatings(
  context: ServiceContext,
  input: RatingAction & SubmitRatingsRequest,
): Promise<MatchRatings> {
  return runInTransaction(context, async (transaction) => {
    const raterAppearance = await getRaterAppearance(transaction.database, input);
    const { isRetry } = await claimIdempotencyKey(transaction, input);
    if (!isRetry) {
      await saveRatings(transaction, raterAppearance, input.ratings);
    }
    return loadMatchRatings(transaction.database, raterAppearance);
  });
}

async function loadMatchRatings(database: Database, raterAppearance: AppearanceRow): Promise<MatchRatings> {
  return { match: toPlayedMatch(raterAppearance), ratees: await listRatees(database, raterAppearance) };
}

async function saveRatings(
  { database, clock }: TransactionContext,
  raterAppearance: AppearanceRow,
  ratings: SubmitRatingsRequest['ratings'],
): Promise<void> {
  const { userId: raterId, matchType, matchId, finishedAt } = raterAppearance;
  const now = clock.now();
  if (!isRatingOpen(finishedAt, now)) {
    const deadline = getRatingDeadline(finishedAt).toISOString();
    throw new ApiError(409, 'RATING_CLOSED', `rating of ${matchType} ${matchId} closed at ${deadline}`);
  }

  const rateeIds = ratings.map(({ rateeId }) => rateeId);
  // The earlier ratings are read under the locks, so a concurrent duplicate is refused as ALREADY_RATED.
  await lockPlayers(database, [raterId, ...rateeIds]);
  assertUserNotDeleted(await getUserRow(database, raterId));
  const ratees = await listRatees(database, raterAppearance);
  for (const rateeId of rateeIds) {
    assertCanRate(raterAppearance, ratees, rateeId);
  }
  await insertRatings(
    database,
    ratings.map((rating) => ({ ...rating, matchId, raterId, matchFinishedAt: finishedAt, createdAt: now })),
  );
}

function assertCanRate(
  { userId, matchType, matchId }: AppearanceRow,
  ratees: Ratee[],
  rateeId: string,
): void {
  if (rateeId === userId) {
    throw new ApiError(409, 'SELF_RATING', `rateeId ${rateeId} is the rater`);
  }
  const ratee = ratees.find(({ user }) => user.id === rateeId);
  if (ratee === undefined) {
    throw new ApiError(409, 'NOT_RATEE', `rateeId ${rateeId} is not a player of ${matchType} ${matchId}`);
  }
  if (ratee.ownRating !== null) {
    throw new ApiError(
      409,
      'ALREADY_RATED',
      `user ${userId} has already rated ${rateeId} in ${matchType} ${matchId}`,
      { name: ratee.user.displayName },
    );
  }
}
