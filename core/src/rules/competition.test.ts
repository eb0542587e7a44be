import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Fixture, ResultEntry } from '../contracts/fixtures';
import { listGroupWinners, listUndecidedLeadTies } from './champion';
import {
  isDrawLocked,
  isEliminated,
  resolveCompetition,
  type ResolvedCompetition,
  type Withdrawal,
} from './competition';
import { generateFixtures } from './fixtureGeneration';
import {
  getLoserId,
  getWinnerId,
  isFinal,
  isReadyToPlay,
  isTeamFixture,
  toFixtureResult,
} from './fixtureResults';
import { buildFormatPlan, type FormatSettings, planFormat } from './formatPlan';
import { pairKnockoutSeeds } from './knockoutSeeds';
import type { Qualifier } from './qualifiers';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 150 };
const DEFAULT_SETTINGS: FormatSettings = {
  format: 'mixed',
  legCount: 1,
  groupSize: 4,
  advancePerGroup: 2,
  bestNextPlacedCount: 0,
  hasThirdPlaceMatch: false,
};

/** A team's id is its seed. */
function drawCompetition(teamCount: number, settings: Partial<FormatSettings>) {
  const plan = buildFormatPlan({ ...DEFAULT_SETTINGS, ...settings }, teamCount);
  const teamIds = Array.from({ length: teamCount }, (_, index) => String(index + 1));
  let idCount = 0;
  const fixtures = generateFixtures(plan, teamIds, () => `fixture${idCount++}`);
  return resolveCompetition({
    plan,
    teamIds,
    fixtures,
    withdrawals: [],
    tieDecisions: [],
    qualifierSeeds: null,
  });
}

/** Enters a result for each fixture that `getEntry` returns one for. */
function enterResults(competition: ResolvedCompetition, getEntry: (fixture: Fixture) => ResultEntry | false) {
  const fixtures = competition.fixtures.map((fixture) => {
    const entry = getEntry(fixture);
    return entry ? { ...fixture, ...toFixtureResult(entry) } : fixture;
  });
  return resolveCompetition({ ...competition, fixtures });
}

function buildScore(scoreA: number, scoreB: number): ResultEntry {
  return { status: 'played', scoreA, scoreB, penaltiesA: null, penaltiesB: null };
}

function buildHigherSeedWin(fixture: Fixture, margin = 1) {
  return Number(fixture.teamAId) < Number(fixture.teamBId) ? buildScore(margin, 0) : buildScore(0, margin);
}

function playReadyFixtures(competition: ResolvedCompetition, getEntry = buildHigherSeedWin) {
  return enterResults(competition, (fixture) => isReadyToPlay(fixture) && getEntry(fixture));
}

function confirmQualifiers(competition: ResolvedCompetition) {
  return resolveCompetition({ ...competition, qualifierSeeds: competition.unconfirmedQualifiers });
}

function withdrawTeam(
  competition: ResolvedCompetition,
  teamId: string,
  mode: Withdrawal['mode'] = 'forfeit',
) {
  return resolveCompetition({ ...competition, withdrawals: [...competition.withdrawals, { teamId, mode }] });
}

function listKnockoutFixtures({ fixtures }: ResolvedCompetition) {
  return fixtures.filter((fixture) => fixture.stage === 'knockout');
}

function listFirstRoundPairs(qualifiers: Qualifier[]) {
  return pairKnockoutSeeds(qualifiers.length)
    .filter(([, lowerSeed]) => lowerSeed !== null)
    .map((seeds) => seeds.map((seed) => qualifiers[seed - 1]));
}

/** Generates draws of 2 to 64 teams with valid settings. */
function generateDraws(...formats: FormatSettings['format'][]) {
  return fc
    .record({
      teamCount: fc.integer({ min: 2, max: 64 }),
      format: fc.constantFrom(...formats),
      legCount: fc.constantFrom(1, 2),
      groupSize: fc.oneof(
        { arbitrary: fc.integer({ min: 2, max: 8 }), weight: 5 },
        fc.integer({ min: 2, max: 64 }),
      ),
      advancePerGroup: fc.integer({ min: 1, max: 6 }),
      bestNextPlacedCount: fc.nat({ max: 6 }),
      hasThirdPlaceMatch: fc.boolean(),
    })
    .filter((settings) => planFormat(settings, settings.teamCount).isValid)
    .map((settings) => drawCompetition(settings.teamCount, settings));
}

describe('any valid format', () => {
  const scoreLists = fc.array(fc.tuple(fc.nat({ max: 4 }), fc.nat({ max: 4 })), {
    minLength: 7,
    maxLength: 41,
  });

  it('has as many fixtures as its plan counts', () => {
    fc.assert(
      fc.property(generateDraws('groups', 'knockout', 'mixed'), ({ fixtures, plan }) => {
        expect(fixtures).toHaveLength(plan.matchCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('pairs each two teams of a group once per leg', () => {
    fc.assert(
      fc.property(generateDraws('groups', 'mixed'), ({ fixtures, groups, plan }) => {
        const pairs = fixtures
          .filter(({ stage }) => stage === 'group')
          .map(({ teamAId, teamBId }) => [teamAId, teamBId].sort().join());
        const expectedPairs = groups.flatMap(({ rows }) =>
          rows.flatMap((first) =>
            rows
              .filter((second) => first.teamId < second.teamId)
              .map((second) => `${first.teamId},${second.teamId}`),
          ),
        );

        expect(pairs.sort()).toEqual(Array(plan.legCount).fill(expectedPairs).flat().sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('eliminates every team but the champion in n - 1 knockout matches', () => {
    fc.assert(
      fc.property(generateDraws('knockout'), fc.func(fc.boolean()), (drawn, isWonByA) => {
        let competition = drawn;
        while (competition.fixtures.some(isReadyToPlay)) {
          competition = playReadyFixtures(competition, ({ id }) =>
            isWonByA(id) ? buildScore(1, 0) : buildScore(0, 1),
          );
        }
        const loserIds = listKnockoutFixtures(competition).map(getLoserId);
        const championId = getWinnerId(competition.fixtures.find(isFinal));

        expect([...loserIds, championId].sort()).toEqual([...drawn.teamIds].sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has no first-round rematch with two or more groups', () => {
    fc.assert(
      fc.property(generateDraws('mixed'), scoreLists, (drawn, scores) => {
        fc.pre(drawn.groups.length > 1);
        const played = playReadyFixtures(drawn, ({ sequence }) =>
          buildScore(...scores[sequence % scores.length]),
        );

        const pairs = listFirstRoundPairs(played.unconfirmedQualifiers);

        expect(pairs.filter(([higher, lower]) => higher.groupLabel === lower.groupLabel)).toEqual([]);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 400 },
    );
  });

  it('seeds the planned number of qualifiers by group position', () => {
    fc.assert(
      fc.property(generateDraws('mixed'), scoreLists, (drawn, scores) => {
        const played = playReadyFixtures(drawn, ({ sequence }) =>
          buildScore(...scores[sequence % scores.length]),
        );

        expect(played.unconfirmedQualifiers.map(({ position }) => position)).toEqual(
          Array.from(
            { length: drawn.plan.knockoutTeamCount },
            (_, index) => Math.floor(index / drawn.groups.length) + 1,
          ),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('qualifiers', () => {
  it('keeps C1 from C2 when three groups of four send their top two', () => {
    const { unconfirmedQualifiers } = playReadyFixtures(drawCompetition(12, {}));

    const pairs = listFirstRoundPairs(unconfirmedQualifiers).map((pair) =>
      pair.map(({ groupLabel, position }) => groupLabel + position).join('v'),
    );

    expect(pairs).toEqual(['A2vC2', 'C1vB2']);
  });

  it('compares teams from groups of unequal size per match', () => {
    // The winner of B has fewer points in total, and a better goal difference per match.
    const competition = playReadyFixtures(drawCompetition(7, {}), (fixture) =>
      buildHigherSeedWin(fixture, fixture.groupLabel === 'A' ? 3 : 4),
    );

    expect(competition.unconfirmedQualifiers[0]).toMatchObject({ groupLabel: 'B', position: 1 });
  });

  it('marks the best next-placed teams in the tables', () => {
    const competition = playReadyFixtures(drawCompetition(12, { bestNextPlacedCount: 2 }), (fixture) =>
      buildHigherSeedWin(fixture, fixture.groupLabel === 'A' ? 5 : 1),
    );

    expect(competition.groups.map(({ rows }) => rows[2].qualification)).toEqual([
      null,
      'next_placed',
      'next_placed',
    ]);
  });

  it('leaves the bracket open until they are confirmed', () => {
    const competition = playReadyFixtures(drawCompetition(8, {}));

    expect(listKnockoutFixtures(competition)[0]).toMatchObject({
      teamAId: null,
      teamBId: null,
      status: 'pending',
    });
  });

  it('clears only the results of a qualifier that a correction removes', () => {
    const competition = playReadyFixtures(confirmQualifiers(playReadyFixtures(drawCompetition(8, {}))));

    // Team 5 overtakes team 4 as runner-up of group A.
    const corrected = enterResults(competition, (fixture) => {
      const isBetween4And5 = [fixture.teamAId, fixture.teamBId].sort().join() === '4,5';
      return isBetween4And5 && (fixture.teamAId === '5' ? buildScore(9, 0) : buildScore(0, 9));
    });

    expect(listKnockoutFixtures(corrected)).toMatchObject([
      { teamAId: '1', teamBId: '3', status: 'played' },
      { teamAId: '2', teamBId: '5', status: 'pending' },
      { teamAId: '1', teamBId: null },
    ]);
  });

  it('gives a bye for a qualifying position that withdrawals left empty', () => {
    const withdrawn = withdrawTeam(drawCompetition(4, { groupSize: 2 }), '4', 'void');

    const competition = confirmQualifiers(playReadyFixtures(withdrawn));

    expect(listKnockoutFixtures(competition).map(({ status }) => status)).toEqual([
      'bye',
      'pending',
      'pending',
    ]);
  });
});

describe('the bracket', () => {
  const knockout = drawCompetition(4, { format: 'knockout', hasThirdPlaceMatch: true });

  it('sends the losing semi-finalists to the third-place match', () => {
    expect(playReadyFixtures(knockout).fixtures[2]).toMatchObject({
      stage: 'third_place',
      teamAId: '4',
      teamBId: '3',
    });
  });

  it('gives the next opponent a bye after a double forfeit', () => {
    const competition = playReadyFixtures(knockout, (fixture) =>
      fixture.bracketPosition === 1 ? { status: 'double_forfeit' } : buildScore(1, 0),
    );

    expect(competition.fixtures.find(isFinal)).toMatchObject({ status: 'bye', teamAId: null, teamBId: '2' });
  });

  it('forfeits the fixture of a withdrawn team once its opponent is known', () => {
    const withdrawn = withdrawTeam(drawCompetition(3, { format: 'knockout' }), '1');

    const competition = playReadyFixtures(withdrawn);

    expect(competition.fixtures.find(isFinal)).toMatchObject({
      status: 'forfeit',
      teamAId: '1',
      scoreA: 0,
      scoreB: 3,
    });
  });
});

describe('a withdrawal', () => {
  const cup = drawCompetition(8, { format: 'knockout' });

  it('in the knockout stage keeps the points of a group fixture that the team won by forfeit', () => {
    const competition = confirmQualifiers(playReadyFixtures(withdrawTeam(drawCompetition(8, {}), '8')));

    expect(withdrawTeam(competition, '4', 'knockout').groups).toEqual(competition.groups);
  });

  it('of both teams is a double forfeit', () => {
    const competition = withdrawTeam(withdrawTeam(drawCompetition(2, { format: 'groups' }), '1'), '2');

    expect(competition.fixtures).toMatchObject([{ status: 'double_forfeit' }]);
  });

  it('locks the draw even if it settles no fixture yet', () => {
    const { fixtures, withdrawals } = withdrawTeam(drawCompetition(3, { format: 'knockout' }), '1');

    expect(isDrawLocked(fixtures, withdrawals.length)).toBe(true);
  });

  it('keeps the earlier rounds of a finalist whose first opponent withdrew', () => {
    const competition = playReadyFixtures(playReadyFixtures(withdrawTeam(cup, '8')));

    expect(withdrawTeam(competition, '1').fixtures.slice(0, -1)).toEqual(competition.fixtures.slice(0, -1));
  });

  it('keeps the bye of a finalist after a double forfeit', () => {
    const firstRound = playReadyFixtures(cup, (fixture) =>
      fixture.bracketPosition === 2 ? { status: 'double_forfeit' } : buildHigherSeedWin(fixture),
    );

    const competition = withdrawTeam(playReadyFixtures(firstRound), '1');

    expect(competition.fixtures.find(isFinal)).toMatchObject({ status: 'forfeit', teamAId: '1', scoreB: 3 });
  });
});

describe('isEliminated', () => {
  it('is false for a team that has finished its group before the qualifiers are confirmed', () => {
    expect(isEliminated(playReadyFixtures(drawCompetition(8, {})).fixtures, '8')).toBe(false);
  });

  it.each([
    [true, false],
    [false, true],
  ])('is %s for a losing semi-finalist when hasThirdPlaceMatch is %s', (expected, hasThirdPlaceMatch) => {
    const { fixtures } = playReadyFixtures(drawCompetition(4, { format: 'knockout', hasThirdPlaceMatch }));

    expect(isEliminated(fixtures, '4')).toBe(expected);
  });
});

describe('listGroupWinners', () => {
  const { groups } = playReadyFixtures(drawCompetition(8, { format: 'groups' }));

  it('returns the leader of each parallel group', () => {
    expect(listGroupWinners('groups', groups)).toEqual([
      { groupLabel: 'A', teamId: '1' },
      { groupLabel: 'B', teamId: '2' },
    ]);
  });

  it('returns none when a knockout stage follows', () => {
    expect(listGroupWinners('mixed', groups)).toEqual([]);
  });
});

describe('listUndecidedLeadTies', () => {
  const table = drawCompetition(3, { format: 'groups' });

  it('returns a tie for first position', () => {
    const { groups } = playReadyFixtures(table, () => buildScore(1, 1));

    expect(listUndecidedLeadTies(groups)).toMatchObject([{ teamIds: ['1', '2', '3'] }]);
  });

  it('ignores a tie for second position', () => {
    const { groups } = playReadyFixtures(table, (fixture) =>
      buildHigherSeedWin(fixture, isTeamFixture(fixture, '1') ? 1 : 0),
    );

    expect(listUndecidedLeadTies(groups)).toEqual([]);
  });
});
