import * as z from 'zod';

import type { Sport } from '../rules/sports';
import { createMultilineSchema, idempotencyShape, idSchema, rejectAbusiveText } from './common';
import type { MatchSide } from './matches';
import { MAX_ROSTER_SIZE } from './teams';
import type { UserSummary } from './users';

export const MAX_STARS = 5;
export const MAX_RATING_COMMENT_LENGTH = 280;

export const ratingSchema = z.object({
  stars: z.int().min(1).max(MAX_STARS),
  comment: createMultilineSchema(MAX_RATING_COMMENT_LENGTH).check(rejectAbusiveText).default(''),
});
export type Rating = z.infer<typeof ratingSchema>;

export const submitRatingsSchema = z.object({
  ...idempotencyShape,
  ratings: z
    .array(ratingSchema.extend({ rateeId: idSchema }))
    .min(1)
    .max(2 * MAX_ROSTER_SIZE)
    .refine((ratings) => new Set(ratings.map(({ rateeId }) => rateeId)).size === ratings.length, {
      message: 'ratings holds a rateeId twice',
    }),
});
export type SubmitRatingsRequest = z.infer<typeof submitRatingsSchema>;

export interface PlayedMatchReference {
  matchType: 'match' | 'fixture';
  matchId: string;
}

/** A finished casual match or a played fixture. */
export interface PlayedMatch extends PlayedMatchReference {
  /** The tournament's name for a fixture. Empty for a match without a title. */
  title: string;
  sport: Sport;
  /** The team names are null for a casual match. */
  teamAName: string | null;
  teamBName: string | null;
  scoreA: number;
  scoreB: number;
  penaltiesA: number | null;
  penaltiesB: number | null;
  finishedAt: string;
}

export interface Ratee {
  user: UserSummary;
  side: MatchSide;
  /** The rating that the caller gave. */
  ownRating: Rating | null;
}

/** What a player needs to rate the others in a match. */
export interface MatchRatings {
  match: PlayedMatch;
  /** The caller's side first, then by name. */
  ratees: Ratee[];
}

/** A rating with a comment, as its ratee reads it. No field identifies the rater. */
export interface ReceivedComment extends Rating {
  id: string;
  matchFinishedAt: string;
}

export type RatingErrorCode =
  'RATING_NOT_OPEN' | 'RATING_CLOSED' | 'NOT_RATER' | 'NOT_RATEE' | 'SELF_RATING' | 'ALREADY_RATED';
