import type {
  Fixture,
  FixtureErrorCode,
  FixtureResult,
  FixtureSide,
  ResultEntry,
} from '../contracts/fixtures';
import type { MatchOutcome } from './standings';

const FORFEIT_SCORE = 3;

export const PENDING_RESULT: FixtureResult = {
  status: 'pending',
  scoreA: null,
  scoreB: null,
  penaltiesA: null,
  penaltiesB: null,
};

/** Returns the stored form of `entry`. A forfeit is a 3-0. */
export function toFixtureResult(entry: ResultEntry): FixtureResult {
  if (entry.status === 'forfeit') {
    const [scoreA, scoreB] = entry.forfeitedBy === 'A' ? [0, FORFEIT_SCORE] : [FORFEIT_SCORE, 0];
    return { ...PENDING_RESULT, status: 'forfeit', scoreA, scoreB };
  }
  return { ...PENDING_RESULT, ...entry };
}

export function isSameResult(first: FixtureResult, second: FixtureResult): boolean {
  return (
    first.status === second.status &&
    first.scoreA === second.scoreA &&
    first.scoreB === second.scoreB &&
    first.penaltiesA === second.penaltiesA &&
    first.penaltiesB === second.penaltiesB
  );
}

export function hasSameTeams(
  first: Pick<Fixture, 'teamAId' | 'teamBId'>,
  second: Pick<Fixture, 'teamAId' | 'teamBId'>,
): boolean {
  return first.teamAId === second.teamAId && first.teamBId === second.teamBId;
}

export function isTeamFixture(fixture: Fixture, teamId: string): boolean {
  return fixture.teamAId === teamId || fixture.teamBId === teamId;
}

/** True if an organizer settled `fixture`, with a score or otherwise. */
export function hasEnteredResult(fixture: Fixture): boolean {
  return fixture.status !== 'pending' && !fixture.isAutomatic;
}

/** Returns the reason why `fixture` takes no result, or null if an organizer can enter or correct one. */
export function findResultBlocker(fixture: Fixture): FixtureErrorCode | null {
  if (fixture.isAutomatic) {
    return 'FIXTURE_SETTLED_AUTOMATICALLY';
  }
  return fixture.teamAId === null || fixture.teamBId === null ? 'FIXTURE_TEAMS_UNKNOWN' : null;
}

export function isReadyToPlay(fixture: Fixture): boolean {
  return fixture.status === 'pending' && findResultBlocker(fixture) === null;
}

/** A drawn knockout fixture needs a penalty winner, and no other fixture takes penalties. */
export function needsPenalties(fixture: Pick<Fixture, 'stage' | 'status' | 'scoreA' | 'scoreB'>): boolean {
  return fixture.stage !== 'group' && fixture.status === 'played' && fixture.scoreA === fixture.scoreB;
}

export function lacksPenaltyWinner(fixture: Fixture): boolean {
  return needsPenalties(fixture) && getWinningSide(fixture) === null;
}

/** Returns the side that won on goals or on penalties, or null if neither did. */
export function getWinningSide({
  scoreA,
  scoreB,
  penaltiesA,
  penaltiesB,
}: FixtureResult): FixtureSide | null {
  return getLeadingSide(scoreA, scoreB) ?? getLeadingSide(penaltiesA, penaltiesB);
}

/** Returns the outcome of a played or forfeited fixture for `side`. A double forfeit is a loss for both. */
export function getSideOutcome(result: FixtureResult, side: FixtureSide): MatchOutcome {
  const winningSide = getWinningSide(result);
  if (winningSide === null && result.status === 'played') {
    return 'drawn';
  }
  return winningSide === side ? 'won' : 'lost';
}

function getLeadingSide(scoreA: number | null, scoreB: number | null): FixtureSide | null {
  if (scoreA === null || scoreB === null || scoreA === scoreB) {
    return null;
  }
  return scoreA > scoreB ? 'A' : 'B';
}

/** Returns the team that won `fixture` or has its bye, or null if there is none. */
export function getWinnerId(fixture: Fixture): string | null {
  if (fixture.status === 'bye') {
    return fixture.teamAId ?? fixture.teamBId;
  }
  const winningSide = getWinningSide(fixture);
  return winningSide && fixture[`team${winningSide}Id`];
}

export function getLoserId(fixture: Fixture): string | null {
  const winningSide = getWinningSide(fixture);
  return winningSide && (winningSide === 'A' ? fixture.teamBId : fixture.teamAId);
}

export function isFinal(fixture: Pick<Fixture, 'stage' | 'roundTeamCount'>): boolean {
  return fixture.stage === 'knockout' && fixture.roundTeamCount === 2;
}
