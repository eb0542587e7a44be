import type { PlayedMatch } from '@cinque/core';
import type { ShallowDehydrateObject } from 'kysely';

import type { RatingTables } from './ratingTables';

export type AppearanceRow = RatingTables['appearances'];

export function toPlayedMatch(row: AppearanceRow | ShallowDehydrateObject<AppearanceRow>): PlayedMatch {
  return {
    matchType: row.matchType,
    matchId: row.matchId,
    title: row.title,
    sport: row.sport,
    teamAName: row.teamAName,
    teamBName: row.teamBName,
    scoreA: row.scoreA,
    scoreB: row.scoreB,
    penaltiesA: row.penaltiesA,
    penaltiesB: row.penaltiesB,
    finishedAt: new Date(row.finishedAt).toISOString(),
  };
}
