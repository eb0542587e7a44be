import type { Fixture } from '../contracts/fixtures';
import type { GroupStanding } from '../contracts/standings';
import { getWinnerId, isFinal } from './fixtureResults';

/**
 * Returns the winner of the final or, without a knockout stage, the leader of the only table.
 * Returns null for an undecided final, for several parallel groups, and for a table without a result.
 */
export function findChampionId(fixtures: Fixture[], groups: GroupStanding[]): string | null {
  const final = fixtures.find(isFinal);
  if (final) {
    return getWinnerId(final);
  }
  const leader = groups.length === 1 ? groups[0]?.rows[0] : undefined;
  return leader && leader.played > 0 ? leader.teamId : null;
}
