import * as z from 'zod';

import { cityIdSchema } from './cities';
import { pageQuerySchema, sportSchema } from './common';
import type { UserSummary } from './users';

export const MIN_RANKED_RATING_COUNT = 5;
export const DEFAULT_LEADERBOARD_RADIUS_KM = 25;
export const MAX_LEADERBOARD_RADIUS_KM = 50;

export const leaderboardFilterSchema = z.object({
  sport: sportSchema.optional(),
  /** Selects the players whose home city is within `radiusKm` of this one. */
  cityId: z.coerce.number().pipe(cityIdSchema).optional(),
  radiusKm: z.coerce.number().min(1).max(MAX_LEADERBOARD_RADIUS_KM).default(DEFAULT_LEADERBOARD_RADIUS_KM),
});
export type LeaderboardFilter = z.infer<typeof leaderboardFilterSchema>;

export const leaderboardQuerySchema = leaderboardFilterSchema.extend(pageQuerySchema.shape);
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;

export interface LeaderboardEntry {
  rank: number;
  user: UserSummary;
}

export interface OwnRank {
  /** Null if the caller has too few ratings, or the filter excludes them. */
  rank: number | null;
  user: UserSummary;
}
