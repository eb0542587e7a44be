import * as z from 'zod';

import { idSchema } from './common';
import { MAX_ROSTER_SIZE } from './teams';
import type { UserSummary } from './users';

const scorerEntrySchema = z.object({
  userId: idSchema,
  side: z.enum(['A', 'B']),
  goalCount: z.int32().min(1),
});
export type ScorerEntry = z.infer<typeof scorerEntrySchema>;

/** Part of a result. Goals that it omits, such as own goals, have no scorer. */
export const scorersSchema = z
  .array(scorerEntrySchema)
  .max(2 * MAX_ROSTER_SIZE)
  .refine(
    (entries) => new Set(entries.map(({ userId }) => userId)).size === entries.length,
    'userId values must be distinct',
  );

export interface FixtureScorer extends Omit<ScorerEntry, 'userId'> {
  user: UserSummary;
}

export interface TopScorer {
  user: UserSummary;
  /** The `id` of one of the tournament's `teams`. */
  teamId: string;
  goalCount: number;
}

export type ScorerErrorCode = 'SCORERS_EXCEED_SCORE' | 'SCORER_NOT_IN_SQUAD' | 'SCORERS_NOT_SUPPORTED';
