import type { MatchSide, PlayedMatch, Rating, Visibility } from '@cinque/core';
import type { Generated } from 'kysely';

export interface RatingTables {
  /** `users.starSum` and `users.ratingCount` hold the totals of a ratee's rows. */
  ratings: Rating & {
    /** Random, so the order of comments reveals neither who rated nor when. */
    id: Generated<string>;
    /** A match or a fixture. */
    matchId: string;
    raterId: string;
    rateeId: string;
    matchFinishedAt: Date;
    createdAt: Date;
  };
  /** The two squads of a fixture at its `firstResultAt`. Later squad changes leave them. */
  fixturePlayers: { fixtureId: string; userId: string; registrationId: string };
  /** A view with one row per user who played in a finished match or a played fixture. */
  appearances: Omit<PlayedMatch, 'finishedAt'> & {
    userId: string;
    side: MatchSide;
    visibility: Visibility;
    finishedAt: Date;
  };
}
