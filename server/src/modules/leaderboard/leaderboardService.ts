import {
  idSchema,
  type LeaderboardEntry,
  type LeaderboardFilter,
  type LeaderboardQuery,
  MAX_STARS,
  MIN_RANKED_RATING_COUNT,
  type OwnRank,
  type Page,
  roundReputation,
  type UserSummary,
} from '@cinque/core';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { isWithinRadius } from '../../database/distance';
import { buildPage, decodeCursor } from '../../database/pagination';
import { getCityRow } from '../cities/cityService';
import { IS_VISIBLE_USER } from '../users/userQueries';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import { type PlayerFilter, selectHigherReputationCount } from './reputationCounts';

/** The key of the leaderboard indexes. The highest key has rank 1. */
const SORT_KEY = sql`(users.rounded_reputation, users.rating_count, users.id)`;

/** The cursor holds the last rank, so that a page needs no count of the players above it. */
const sortKeySchema = z.object({
  rank: z.int32().positive(),
  reputation: z.number().min(1).max(MAX_STARS),
  ratingCount: z.int32(),
  id: idSchema,
});

export async function listLeaderboard(
  context: ServiceContext,
  { cursor, limit, ...filter }: LeaderboardQuery,
): Promise<Page<LeaderboardEntry>> {
  const lastEntry = decodeCursor(sortKeySchema, cursor);
  let query = context.database
    .selectFrom('users')
    .select(USER_SUMMARY_COLUMNS)
    .where(buildRankedCondition(await resolveFilter(context, filter)))
    .orderBy('roundedReputation', 'desc')
    .orderBy('ratingCount', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (lastEntry !== undefined) {
    query = query.where(SORT_KEY, '<', toSortKey(lastEntry));
  }

  const rows = await query.execute();
  const firstRank = (lastEntry?.rank ?? 0) + 1;
  const entries = rows.map((row, index) => ({ rank: firstRank + index, user: toUserSummary(row) }));
  return buildPage(entries, limit, ({ rank, user: { reputation, ratingCount, id } }) => ({
    rank,
    reputation,
    ratingCount,
    id,
  }));
}

export async function getOwnRank(
  context: ServiceContext,
  { userId, ...filter }: LeaderboardFilter & { userId: string },
): Promise<OwnRank> {
  const playerFilter = await resolveFilter(context, filter);
  const isRanked = buildRankedCondition(playerFilter);
  const row = await context.database
    .selectFrom('users')
    .select([...USER_SUMMARY_COLUMNS, isRanked.as('isRanked')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const user = toUserSummary(row);
  if (!row.isRanked) {
    return { rank: null, user };
  }

  const roundedReputation = roundReputation(user.reputation);
  const { higherCount, tiedAheadCount } = await context.database
    .selectFrom('users')
    .select((builder) => [
      selectHigherReputationCount(playerFilter, roundedReputation).as('higherCount'),
      builder.fn.countAll<number>().as('tiedAheadCount'),
    ])
    .where(isRanked)
    .where('roundedReputation', '=', roundedReputation)
    .where(SORT_KEY, '>', toSortKey(user))
    .executeTakeFirstOrThrow();
  return { rank: higherCount + tiedAheadCount + 1, user };
}

function toSortKey(user: Pick<UserSummary, 'reputation' | 'ratingCount' | 'id'>): RawBuilder<unknown> {
  return sql`(${roundReputation(user.reputation)}, ${user.ratingCount}, ${user.id})`;
}

/** Returns the condition that a row of `users` is on the leaderboard under the given filter. */
function buildRankedCondition({ sport, cityIds }: PlayerFilter): RawBuilder<boolean> {
  // The literals repeat the predicates of the partial indexes and of the function `list_reputation_counts`.
  const conditions = [IS_VISIBLE_USER, sql`users.rating_count >= ${sql.lit(MIN_RANKED_RATING_COUNT)}`];
  if (sport !== undefined) {
    conditions.push(sql`${sql.lit(sport)} = ANY(users.sports)`);
  }
  if (cityIds !== undefined) {
    // With the ids as a value instead of a subquery, the planner knows how many players the area holds.
    conditions.push(sql`users.home_city_id = ANY(${cityIds})`);
  }
  return sql`(${sql.join(conditions, sql` AND `)})`;
}

async function resolveFilter(
  context: ServiceContext,
  { sport, cityId, radiusKm }: LeaderboardFilter,
): Promise<PlayerFilter> {
  const cityIds = cityId === undefined ? undefined : await listNearbyCityIds(context, cityId, radiusKm);
  return { sport, cityIds };
}

async function listNearbyCityIds(
  context: ServiceContext,
  cityId: number,
  radiusKm: number,
): Promise<number[]> {
  const center = await getCityRow(context, cityId);
  const cities = await context.database
    .selectFrom('cities')
    .select('id')
    .where(isWithinRadius('cities', center, radiusKm))
    .execute();
  return cities.map(({ id }) => id);
}
