import type { Sport } from '@cinque/core';

export interface LeaderboardTables {
  /** Written by a trigger on `users`. The sum of `playerCount` over equal keys is a number of ranked players. */
  reputationCounts: {
    /** Null for the rows that count the players of all cities, and those without one. */
    cityId: number | null;
    roundedReputation: number;
    sports: Sport[];
    playerCount: number;
  };
}
