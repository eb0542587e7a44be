import { randomUUID } from 'node:crypto';

import type { Rating, SubmitRatingsRequest } from '@cinque/core';
import { updateUserRow } from '@cinque/server/modules/users/userQueries';
import type { AxiosResponse } from 'axios';

import type { TestServer } from '../testServer';
import { createTestMatch, finishTestMatch } from './matches';
import { createTestUser, type TestUser } from './users';

/** Creates a finished match, by default of four players. It moves the server's clock to the end of the match. */
export async function createFinishedMatch(
  server: TestServer,
  options: Parameters<typeof createTestMatch>[1] = {},
): ReturnType<typeof createTestMatch> {
  const created = await createTestMatch(server, { participantCount: 4, ...options });
  return { ...created, match: await finishTestMatch(server, created.match) };
}

/** Builds a valid body for `POST /matches/:id/ratings`, which gives each of `ratees` the same rating. */
export function buildRatingsRequest(
  ratees: { id: string }[],
  rating: Partial<Rating> = {},
): SubmitRatingsRequest {
  return {
    idempotencyKey: randomUUID(),
    ratings: ratees.map(({ id }) => ({ rateeId: id, stars: 4, comment: '', ...rating })),
  };
}

export function ratePlayers(
  rater: TestUser,
  match: { id: string },
  ratees: { id: string }[],
  rating: Partial<Rating> = {},
): Promise<AxiosResponse> {
  return rater.api.post(`/matches/${match.id}/ratings`, buildRatingsRequest(ratees, rating));
}

/** Sets the totals from which the reputation of `user` is computed, without creating ratings. */
export async function setRatingTotals(
  server: TestServer,
  user: { id: string },
  totals: { starSum: number; ratingCount: number },
): Promise<void> {
  await updateUserRow(server.database, user.id, totals);
}

/** Creates a user with rating totals, by default of ten 4-star ratings. */
export async function createRatedUser(
  server: TestServer,
  options: Parameters<typeof createTestUser>[1] & { starSum?: number; ratingCount?: number } = {},
): Promise<TestUser> {
  const { starSum = 40, ratingCount = 10, ...profile } = options;
  const user = await createTestUser(server, profile);
  await setRatingTotals(server, user, { starSum, ratingCount });
  return user;
}

/** Empties the leaderboard, which all tests of one database share. */
export async function clearLeaderboard(server: TestServer): Promise<void> {
  await server.database.updateTable('users').set({ starSum: 0, ratingCount: 0 }).execute();
}
