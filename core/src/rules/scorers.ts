import type { FixtureResult, FixtureSide } from '../contracts/fixtures';
import type { ScorerEntry } from '../contracts/scorers';
import { type Sport, SPORT_DEFINITIONS } from './sports';

export function supportsScorers(sport: Sport): boolean {
  return SPORT_DEFINITIONS[sport].scoreUnit === 'goals';
}

/** Returns the goals of `side` that have no scorer. It is negative if `scorers` exceed the score. */
export function countUnassignedGoals(
  result: FixtureResult,
  scorers: ScorerEntry[],
  side: FixtureSide,
): number {
  // Nobody scored the goals of a forfeit.
  const score = result.status === 'played' ? (result[`score${side}`] ?? 0) : 0;
  return scorers
    .filter((scorer) => scorer.side === side)
    .reduce((count, { goalCount }) => count - goalCount, score);
}

export function doScorersExceedScore(result: FixtureResult, scorers: ScorerEntry[]): boolean {
  return countUnassignedGoals(result, scorers, 'A') < 0 || countUnassignedGoals(result, scorers, 'B') < 0;
}
