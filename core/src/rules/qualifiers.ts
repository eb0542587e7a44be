import type { GroupStanding } from '../contracts/standings';
import type { FormatPlan } from './formatPlan';
import { pairKnockoutSeeds } from './knockoutSeeds';
import { getGoalDifference, type StandingOptions, type StandingRow } from './standings';
import { swapItems } from './swapItems';

export interface Qualifier {
  teamId: string;
  groupLabel: string;
  /** The rank in the group, from 1. */
  position: number;
}

/** The qualifiers by seed. Null, like a missing last seed, is a slot that withdrawals left without a team. */
export type QualifierSeeds = (Qualifier | null)[];

interface RankedGroup {
  label: string;
  rows: StandingRow[];
}

/**
 * Returns the qualifiers in seed order: by group position, then points, goal difference and goals per
 * match, then the organizer's decision, then group order. Two teams of one position are swapped where
 * that avoids a first-round rematch.
 */
export function seedQualifiers(
  plan: FormatPlan,
  groups: RankedGroup[],
  options: Required<StandingOptions>,
): Qualifier[] {
  const qualifiers: Qualifier[] = [];
  for (let position = 1; position <= plan.advancePerGroup; position += 1) {
    qualifiers.push(...rankPosition(groups, position, options));
  }
  const nextPlaced = rankPosition(groups, plan.advancePerGroup + 1, options);
  qualifiers.push(...nextPlaced.slice(0, plan.bestNextPlacedCount));
  return avoidRematches(qualifiers, plan.knockoutTeamCount);
}

/**
 * Gives each slot of `seeds` to the team that now holds its group position, so that a correction moves no
 * other team. A slot whose position no longer qualifies goes to a team whose position now does.
 */
export function reassignSeeds(seeds: QualifierSeeds, qualifiers: Qualifier[]): QualifierSeeds {
  const holders = seeds.map((seed) =>
    qualifiers.find(
      ({ groupLabel, position }) => groupLabel === seed?.groupLabel && position === seed.position,
    ),
  );
  const unassigned = qualifiers.filter((qualifier) => !holders.includes(qualifier));
  const reassigned = holders.map((holder) => holder ?? unassigned.shift() ?? null);
  return [...reassigned, ...unassigned];
}

/**
 * Returns the next-placed teams with equal records of which only some qualify, those first.
 * Returns an empty list if the records decide every qualifier.
 */
export function listTiedNextPlacedIds(
  plan: FormatPlan,
  groups: GroupStanding[],
  withdrawnTeamIds: string[],
): string[] {
  const rows = groups
    .flatMap((group) => group.rows[plan.advancePerGroup] ?? [])
    .filter(({ teamId }) => !withdrawnTeamIds.includes(teamId));
  const qualifiedRows = rows.filter(({ qualification }) => qualification !== null);
  const eliminatedRows = rows.filter(({ qualification }) => qualification === null);
  return [
    ...qualifiedRows.filter((row) => eliminatedRows.some((other) => hasEqualRecord(row, other))),
    ...eliminatedRows.filter((row) => qualifiedRows.some((other) => hasEqualRecord(row, other))),
  ].map(({ teamId }) => teamId);
}

function rankPosition(
  groups: RankedGroup[],
  position: number,
  { withdrawnTeamIds, tieDecisions }: Required<StandingOptions>,
): Qualifier[] {
  function compareByDecision(first: StandingRow, second: StandingRow): number {
    const decision = tieDecisions.find(
      (teamIds) => teamIds.includes(first.teamId) && teamIds.includes(second.teamId),
    );
    return decision ? decision.indexOf(first.teamId) - decision.indexOf(second.teamId) : 0;
  }

  return groups
    .flatMap(({ label, rows }) => {
      const row = rows[position - 1];
      return row && !withdrawnTeamIds.includes(row.teamId) ? [{ label, row }] : [];
    })
    .sort(
      (first, second) =>
        compareRecordsPerMatch(first.row, second.row) || compareByDecision(first.row, second.row),
    )
    .map(({ label, row }) => ({ teamId: row.teamId, groupLabel: label, position }));
}

function hasEqualRecord(first: StandingRow, second: StandingRow): boolean {
  return compareRecordsPerMatch(first, second) === 0;
}

/** Groups can differ in size, so totals are divided by the matches played. */
function compareRecordsPerMatch(first: StandingRow, second: StandingRow): number {
  function compareTotals(getTotal: (row: StandingRow) => number): number {
    return getTotal(second) / Math.max(second.played, 1) - getTotal(first) / Math.max(first.played, 1);
  }
  return (
    compareTotals((row) => row.points) ||
    compareTotals(getGoalDifference) ||
    compareTotals((row) => row.goalsFor)
  );
}

function avoidRematches(qualifiers: Qualifier[], knockoutTeamCount: number): Qualifier[] {
  const rematches = listRematches(qualifiers, knockoutTeamCount);
  // The lower seed moves before the higher one, and to the nearest seed, so byes change hands last.
  const improvedOrder = rematches
    .flatMap(([higher, lower]) => [...listSwaps(qualifiers, lower), ...listSwaps(qualifiers, higher)])
    .find((order) => listRematches(order, knockoutTeamCount).length < rematches.length);
  return improvedOrder ? avoidRematches(improvedOrder, knockoutTeamCount) : qualifiers;
}

function listRematches(qualifiers: Qualifier[], knockoutTeamCount: number): [Qualifier, Qualifier][] {
  return pairKnockoutSeeds(knockoutTeamCount).flatMap(([higherSeed, lowerSeed]): [Qualifier, Qualifier][] => {
    const higher = qualifiers[higherSeed - 1];
    const lower = lowerSeed === null ? undefined : qualifiers[lowerSeed - 1];
    return higher && lower?.groupLabel === higher.groupLabel ? [[higher, lower]] : [];
  });
}

/** Returns each order that swaps `moved` with another team of its position, nearest seed first. */
function listSwaps(qualifiers: Qualifier[], moved: Qualifier): Qualifier[][] {
  const movedIndex = qualifiers.indexOf(moved);
  return [...qualifiers.entries()]
    .filter(([index, other]) => index !== movedIndex && other.position === moved.position)
    .sort(
      ([first], [second]) => Math.abs(first - movedIndex) - Math.abs(second - movedIndex) || second - first,
    )
    .map(([, other]) => swapItems(qualifiers, moved, other));
}
