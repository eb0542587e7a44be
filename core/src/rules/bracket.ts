import type { Fixture, FixtureResult, FixtureSide } from '../contracts/fixtures';
import {
  getLoserId,
  getWinnerId,
  hasEnteredResult,
  hasSameTeams,
  PENDING_RESULT,
  toFixtureResult,
} from './fixtureResults';

interface BracketEntrants {
  /** Team ids by seed, or null until the qualifiers are confirmed. A seed without a team is a bye. */
  seededTeamIds: (string | null)[] | null;
  withdrawnTeamIds: string[];
}

interface Slot {
  teamId: string | null;
  /** True if no team will ever fill the slot, as after a double forfeit. */
  isVacant: boolean;
}

/**
 * Derives the slots of the knockout `fixtures`, given in `sequence` order, from their seeds and feeders.
 * A result is kept only while its fixture has the same teams.
 */
export function resolveBracket(
  fixtures: Fixture[],
  { seededTeamIds, withdrawnTeamIds }: BracketEntrants,
): Fixture[] {
  const resolvedFixtures = new Map<string | null, Fixture>();

  function resolveSlot(fixture: Fixture, side: FixtureSide): Slot {
    const feeder = resolvedFixtures.get(fixture[`feeder${side}Id`]);
    if (feeder) {
      const teamId = fixture.stage === 'third_place' ? getLoserId(feeder) : getWinnerId(feeder);
      return { teamId, isVacant: teamId === null && feeder.status !== 'pending' };
    }
    const teamId = seededTeamIds?.[(fixture[`seed${side}`] ?? 0) - 1] ?? null;
    return { teamId, isVacant: teamId === null && seededTeamIds !== null };
  }

  function resolveFixture(fixture: Fixture): Fixture {
    const slots = [resolveSlot(fixture, 'A'), resolveSlot(fixture, 'B')] as const;
    const resolved = { ...fixture, teamAId: slots[0].teamId, teamBId: slots[1].teamId };
    if (slots.some((slot) => slot.teamId === null && !slot.isVacant)) {
      return applyAutomaticResult(resolved, PENDING_RESULT);
    }
    if (hasSameTeams(fixture, resolved) && isResultStillValid(fixture, withdrawnTeamIds)) {
      return fixture;
    }
    if (slots.some((slot) => slot.isVacant)) {
      const hasActiveTeam = slots.some(({ teamId }) => teamId !== null && !withdrawnTeamIds.includes(teamId));
      return applyAutomaticResult(resolved, { ...PENDING_RESULT, status: hasActiveTeam ? 'bye' : 'void' });
    }
    return applyAutomaticResult(resolved, getWithdrawalResult(resolved, withdrawnTeamIds));
  }

  for (const fixture of fixtures) {
    resolvedFixtures.set(fixture.id, resolveFixture(fixture));
  }
  return [...resolvedFixtures.values()];
}

/** A bye or an automatic forfeit stays valid if its winner withdraws later, so later rounds keep their results. */
function isResultStillValid(fixture: Fixture, withdrawnTeamIds: string[]): boolean {
  return (
    hasEnteredResult(fixture) ||
    fixture.status === 'bye' ||
    withdrawnTeamIds.some((teamId) => teamId === getLoserId(fixture))
  );
}

/** Returns the forfeit of the withdrawn teams in `fixture`, or the pending result if it has none. */
export function getWithdrawalResult(fixture: Fixture, withdrawnTeamIds: string[]): FixtureResult {
  const isTeamAWithdrawn = withdrawnTeamIds.some((teamId) => teamId === fixture.teamAId);
  const isTeamBWithdrawn = withdrawnTeamIds.some((teamId) => teamId === fixture.teamBId);
  if (isTeamAWithdrawn && isTeamBWithdrawn) {
    return toFixtureResult({ status: 'double_forfeit' });
  }
  if (isTeamAWithdrawn || isTeamBWithdrawn) {
    return toFixtureResult({ status: 'forfeit', forfeitedBy: isTeamAWithdrawn ? 'A' : 'B' });
  }
  return PENDING_RESULT;
}

export function applyAutomaticResult(fixture: Fixture, result: FixtureResult): Fixture {
  return { ...fixture, ...result, isAutomatic: result.status !== 'pending' };
}
