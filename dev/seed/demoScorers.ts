import { type Fixture, type ScorerEntry, SIDES, type TournamentTeam } from '@cinque/core';

/** The squad index of the scorer of each successive goal. One player scores most, as a forward would. */
const SCORER_INDEXES = [0, 1, 0, 2, 0, 3, 1];

/** Gives each goal of `fixture` to a member of the squad. A team added by name has no scorers. */
export function buildDemoScorers(fixture: Fixture, teams: TournamentTeam[]): ScorerEntry[] {
  return SIDES.flatMap((side) => {
    const playerIds = teams.find(({ id }) => id === fixture[`team${side}Id`])?.playerIds ?? [];
    const scorerIndexes = Array.from(
      { length: fixture[`score${side}`] ?? 0 },
      (_, goalIndex) => SCORER_INDEXES[(fixture.sequence + goalIndex) % SCORER_INDEXES.length],
    );
    return playerIds
      .map((userId, playerIndex) => ({
        userId,
        side,
        goalCount: scorerIndexes.filter((index) => index === playerIndex).length,
      }))
      .filter(({ goalCount }) => goalCount > 0);
  });
}
