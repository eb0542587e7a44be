import type { Fixture } from '../contracts/fixtures';
import type { GroupStanding } from '../contracts/standings';
import { getWinnerId, isFinal } from './fixtureResults';
import type { FormatSettings } from './formatPlan';
import { listTies, type Tie } from './standings';

/**
 * Returns the winner of the final or, without a knockout stage, the leader of the only table.
 * Returns null for an undecided final, for several parallel groups, and for a table without a result.
 */
export function findChampionId(fixtures: Fixture[], groups: GroupStanding[]): string | null {
  const final = fixtures.find(isFinal);
  if (final) {
    return getWinnerId(final);
  }
  const [group] = groups;
  return group && groups.length === 1 ? findLeaderId(group) : null;
}

/** Returns the winner of each group with a result, if the groups are parallel and lead to no knockout stage. */
export function listGroupWinners(
  format: FormatSettings['format'],
  groups: GroupStanding[],
): { groupLabel: string; teamId: string }[] {
  if (format !== 'groups' || groups.length === 1) {
    return [];
  }
  return groups.flatMap((group) => {
    const teamId = findLeaderId(group);
    return teamId === null ? [] : [{ groupLabel: group.label, teamId }];
  });
}

/** Returns the ties for first position that only the seed order breaks. */
export function listUndecidedLeadTies(groups: GroupStanding[]): Tie[] {
  return groups.flatMap((group) =>
    listTies(group.rows).filter(({ rule, teamIds }) => rule === 'seed' && teamIds[0] === findLeaderId(group)),
  );
}

function findLeaderId({ rows: [leader] }: GroupStanding): string | null {
  return leader && leader.played > 0 ? leader.teamId : null;
}
