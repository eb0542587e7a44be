import type { Fixture } from '../contracts/fixtures';
import type { GroupStanding, GroupStandingRow } from '../contracts/standings';
import { applyAutomaticResult, getWithdrawalResult, resolveBracket } from './bracket';
import { drawGroups } from './fixtureGeneration';
import { hasEnteredResult, isTeamFixture, toFixtureResult } from './fixtureResults';
import type { FormatPlan } from './formatPlan';
import { type Qualifier, type QualifierSeeds, reassignSeeds, seedQualifiers } from './qualifiers';
import { computeStandings, listTies, type MatchResult, type Tie } from './standings';

export interface Withdrawal {
  teamId: string;
  /**
   * `void` voids all group fixtures of the team and `forfeit` forfeits its unplayed ones. `knockout` is a
   * withdrawal after the group stage, which leaves the tables as they are.
   */
  mode: 'void' | 'forfeit' | 'knockout';
}

/** The fields of a group fixture that its table reads. */
export type TableFixture = Pick<
  Fixture,
  'sequence' | 'groupLabel' | 'teamAId' | 'teamBId' | 'status' | 'scoreA' | 'scoreB'
>;

/** Everything that decides the fixtures and tables of a drawn tournament. */
export interface Competition {
  plan: FormatPlan;
  /** In seed order. */
  teamIds: string[];
  /** In `sequence` order. */
  fixtures: Fixture[];
  /** Group fixtures that count in the tables, and that `fixtures` omits because the write cannot change them. */
  unaffectedFixtures?: TableFixture[];
  withdrawals: Withdrawal[];
  /** Latest first. */
  tieDecisions: string[][];
  /** Null until the organizer confirms the qualifiers. */
  qualifierSeeds: QualifierSeeds | null;
}

export interface ResolvedCompetition extends Competition {
  groups: GroupStanding[];
  unconfirmedQualifiers: Qualifier[];
}

/** Recomputes what follows from the entered results: automatic results, tables, qualifiers and bracket slots. */
export function resolveCompetition(competition: Competition): ResolvedCompetition {
  const { plan, teamIds, fixtures, unaffectedFixtures = [], withdrawals, tieDecisions } = competition;
  const groupWithdrawals = withdrawals.filter(({ mode }) => mode !== 'knockout');
  const withdrawnTeamIds = groupWithdrawals.map(({ teamId }) => teamId);
  const groupFixtures = fixtures
    .filter((fixture) => fixture.stage === 'group')
    .map((fixture) => resolveGroupFixture(fixture, groupWithdrawals));
  const tableFixtures = [...unaffectedFixtures, ...groupFixtures].sort(
    (first, second) => first.sequence - second.sequence,
  );

  const rankedGroups = drawGroups(plan, teamIds).map((group) => {
    const ownFixtures = tableFixtures.filter((fixture) => fixture.groupLabel === group.label);
    return {
      label: group.label,
      rows: computeStandings(group.teamIds, ownFixtures.flatMap(toMatchResults), {
        tieDecisions,
        withdrawnTeamIds,
      }),
      fixtureCount: ownFixtures.length,
      settledCount: ownFixtures.filter((fixture) => fixture.status !== 'pending').length,
    };
  });
  const qualifiers = seedQualifiers(plan, rankedGroups, { tieDecisions, withdrawnTeamIds });
  const groups = rankedGroups.map((group) => ({
    ...group,
    rows: group.rows.map((row) => ({
      ...row,
      qualification: getQualification(plan, qualifiers, row.teamId),
    })),
  }));

  const areGroupsFinished = groups.every(isGroupFinished);
  const qualifierSeeds = areGroupsFinished ? updateQualifierSeeds(competition, qualifiers) : null;
  const qualifierIds = qualifierSeeds?.map((qualifier) => qualifier?.teamId ?? null) ?? null;
  const knockoutFixtures = resolveBracket(
    fixtures.filter((fixture) => fixture.stage !== 'group'),
    {
      seededTeamIds: groups.length === 0 ? teamIds : qualifierIds,
      withdrawnTeamIds: withdrawals.map(({ teamId }) => teamId),
    },
  );
  return {
    ...competition,
    fixtures: [...groupFixtures, ...knockoutFixtures],
    qualifierSeeds,
    groups,
    unconfirmedQualifiers: areGroupsFinished && qualifierSeeds === null ? qualifiers : [],
  };
}

export function isGroupFinished(group: Pick<GroupStanding, 'fixtureCount' | 'settledCount'>): boolean {
  return group.settledCount === group.fixtureCount;
}

/** Returns the ties of `group` that the organizer can decide, or has decided. Only a finished group has any. */
export function listDecidableTies(group: GroupStanding): Tie[] {
  return isGroupFinished(group) ? listTies(group.rows).filter((tie) => tie.rule !== 'head_to_head') : [];
}

/** The draw can be reordered or undone until the first result or withdrawal. */
export function isDrawLocked(fixtures: Fixture[], withdrawalCount: number): boolean {
  return withdrawalCount > 0 || fixtures.some((fixture) => fixture.status !== 'pending');
}

/** True once the bracket has teams: from the draw of a cup, or from the confirmation of the qualifiers. */
export function hasKnockoutStarted(fixtures: Fixture[]): boolean {
  return fixtures.some(({ stage, teamAId, teamBId }) => stage !== 'group' && (teamAId ?? teamBId) !== null);
}

/** True if `teamId` has no fixture left in a knockout stage that has started. */
export function isEliminated(fixtures: Fixture[], teamId: string): boolean {
  return (
    hasKnockoutStarted(fixtures) &&
    !fixtures.some((fixture) => fixture.status === 'pending' && isTeamFixture(fixture, teamId))
  );
}

/** True if `candidateIds` is a permutation of `teamIds`, which has no duplicates. */
export function isSameTeamSet(teamIds: string[], candidateIds: string[]): boolean {
  return teamIds.length === candidateIds.length && teamIds.every((teamId) => candidateIds.includes(teamId));
}

/** Gives each seed of `competition`, with its fixtures and results, to the team at that index of `teamIds`. */
export function assignTeamsToSeeds(competition: Competition, teamIds: string[]): Competition {
  const newTeamIds = new Map(competition.teamIds.map((teamId, seedIndex) => [teamId, teamIds[seedIndex]]));
  function getNewTeamId(teamId: string): string {
    return newTeamIds.get(teamId) ?? teamId;
  }

  return {
    plan: competition.plan,
    teamIds,
    fixtures: competition.fixtures.map((fixture) => ({
      ...fixture,
      teamAId: fixture.teamAId && getNewTeamId(fixture.teamAId),
      teamBId: fixture.teamBId && getNewTeamId(fixture.teamBId),
    })),
    withdrawals: competition.withdrawals.filter(({ teamId }) => teamIds.includes(teamId)),
    tieDecisions: competition.tieDecisions.map((decision) => decision.map(getNewTeamId)),
    qualifierSeeds:
      competition.qualifierSeeds?.map((seed) => seed && { ...seed, teamId: getNewTeamId(seed.teamId) }) ??
      null,
  };
}

function resolveGroupFixture(fixture: Fixture, withdrawals: Withdrawal[]): Fixture {
  const ownWithdrawals = withdrawals.filter(({ teamId }) => isTeamFixture(fixture, teamId));
  if (ownWithdrawals.length === 0 && !fixture.isAutomatic) {
    return fixture;
  }
  if (ownWithdrawals.some(({ mode }) => mode === 'void')) {
    return applyAutomaticResult(fixture, toFixtureResult({ status: 'void' }));
  }
  if (hasEnteredResult(fixture)) {
    return fixture;
  }
  const withdrawnTeamIds = ownWithdrawals.map(({ teamId }) => teamId);
  return applyAutomaticResult(fixture, getWithdrawalResult(fixture, withdrawnTeamIds));
}

/** Returns the result that `fixture` adds to its table: none if it is unplayed or void. */
function toMatchResults({ teamAId, teamBId, status, scoreA, scoreB }: TableFixture): MatchResult[] {
  if (teamAId === null || teamBId === null) {
    return [];
  }
  if (status === 'double_forfeit') {
    return [{ teamAId, teamBId, scoreA: 0, scoreB: 0, isDoubleForfeit: true }];
  }
  return scoreA === null || scoreB === null ? [] : [{ teamAId, teamBId, scoreA, scoreB }];
}

function getQualification(
  plan: FormatPlan,
  qualifiers: Qualifier[],
  teamId: string,
): GroupStandingRow['qualification'] {
  const qualifier = qualifiers.find((candidate) => candidate.teamId === teamId);
  if (!qualifier) {
    return null;
  }
  return qualifier.position <= plan.advancePerGroup ? 'direct' : 'next_placed';
}

/** Confirmed qualifiers follow the tables. From the first knockout result, only changed positions move. */
function updateQualifierSeeds(
  { qualifierSeeds, fixtures }: Competition,
  qualifiers: Qualifier[],
): QualifierSeeds | null {
  if (qualifierSeeds === null) {
    return null;
  }
  const hasKnockoutResult = fixtures.some(
    (fixture) => fixture.stage !== 'group' && hasEnteredResult(fixture),
  );
  return hasKnockoutResult ? reassignSeeds(qualifierSeeds, qualifiers) : qualifiers;
}
