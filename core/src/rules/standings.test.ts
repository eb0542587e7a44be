import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { generateRoundRobin } from './roundRobin';
import { computeStandings, listTies, type MatchResult, type StandingOptions } from './standings';

const UNBROKEN_TIE = 'A-B 1-0, B-C 1-0, C-A 1-0, A-D 2-0, B-D 2-0, C-D 2-0';

/** `seedOrder` has one letter per team; `results` is a list such as "A-B 3-0, B-C 1-0". */
function computeTable(seedOrder: string, results: string, options?: StandingOptions) {
  const parsedResults = results.split(', ').map((result): MatchResult => {
    const [teamAId, teamBId, scoreA, scoreB] = result.split(/[- ]/);
    return { teamAId, teamBId, scoreA: Number(scoreA), scoreB: Number(scoreB) };
  });
  return computeStandings([...seedOrder], parsedResults, options);
}

function getRanking(...parameters: Parameters<typeof computeTable>) {
  return computeTable(...parameters)
    .map((row) => row.teamId)
    .join('');
}

describe('computeStandings', () => {
  it('awards 3 points for a win, 1 for a draw and 0 for a loss', () => {
    const [firstRow] = computeTable('ABCD', 'A-B 4-1, C-A 2-2, A-D 0-1');

    expect(firstRow).toEqual({
      teamId: 'A',
      played: 3,
      won: 1,
      drawn: 1,
      lost: 1,
      goalsFor: 6,
      goalsAgainst: 4,
      points: 4,
      form: ['won', 'drawn', 'lost'],
    });
  });

  it('gives nothing to a team that has not played', () => {
    expect(computeTable('ABC', 'A-B 0-0')[2]).toMatchObject({ teamId: 'C', played: 0, points: 0 });
  });

  it('ranks points above goal difference', () => {
    expect(getRanking('ABCD', 'B-C 1-0, B-D 1-0, A-D 9-0')).toBe('BACD');
  });

  it('ranks goal difference above goals for', () => {
    expect(getRanking('ABCD', 'A-C 5-4, B-D 2-0')).toBe('BACD');
  });

  it('ranks goal difference above head-to-head', () => {
    expect(getRanking('ABC', 'A-B 1-0, B-C 5-0')).toBe('BAC');
  });

  it('ranks goals for above head-to-head', () => {
    expect(getRanking('ABC', 'A-B 1-0, B-C 4-2')).toBe('BAC');
  });

  it('reports the score when head-to-head separates two teams', () => {
    const rows = computeTable('ABCD', 'B-A 3-2, A-C 3-2, D-B 3-2');

    expect(listTies(rows)).toEqual([{ rule: 'head_to_head', teamIds: ['B', 'A'], score: [3, 2] }]);
  });

  it('breaks a three-way tie with a mini-table', () => {
    expect(getRanking('ABCD', 'A-B 3-0, B-C 1-0, C-A 1-0, A-D 4-3, B-D 6-1, C-D 6-3')).toBe('ACBD');
  });

  it('applies head-to-head again to the teams that the mini-table leaves tied', () => {
    // The mini-table ranks C last on goals for; B then leads A by their direct result.
    expect(getRanking('ABCD', 'B-A 2-1, A-C 1-0, C-B 1-0, A-D 1-0, B-D 1-0, C-D 2-1')).toBe('BACD');
  });

  it('reports an unbroken tie in seed order', () => {
    expect(listTies(computeTable('CABD', UNBROKEN_TIE))).toEqual([
      { rule: 'seed', teamIds: ['C', 'A', 'B'] },
    ]);
  });

  it('orders an unbroken tie by the recorded decision', () => {
    const rows = computeTable('ABCD', UNBROKEN_TIE, { tieDecisions: [['B', 'C', 'A']] });

    expect(listTies(rows)).toEqual([{ rule: 'decision', teamIds: ['B', 'C', 'A'] }]);
  });

  it('ignores a decision about teams that are no longer tied', () => {
    expect(getRanking('AB', 'A-B 1-0', { tieDecisions: [['B', 'A']] })).toBe('AB');
  });

  it('counts a double forfeit as two losses', () => {
    const rows = computeStandings(
      ['A', 'B'],
      [{ teamAId: 'A', teamBId: 'B', scoreA: 0, scoreB: 0, isDoubleForfeit: true }],
    );

    expect(rows).toMatchObject([
      { lost: 1, points: 0 },
      { lost: 1, points: 0 },
    ]);
  });

  it('ranks a withdrawn team last', () => {
    expect(getRanking('ABC', 'A-B 1-0, A-C 2-0', { withdrawnTeamIds: ['A'] })).toBe('BCA');
  });

  it('does not depend on the order of the results', () => {
    const tournaments = fc.integer({ min: 2, max: 64 }).chain((teamCount) => {
      const teamIds = Array.from({ length: teamCount }, (_, index) => `team${index}`);
      const score = fc.nat({ max: 1 });
      return fc
        .shuffledSubarray(generateRoundRobin(teamIds, 1))
        .chain((pairings) =>
          fc.tuple(
            ...pairings.map((pairing) =>
              fc.record({ scoreA: score, scoreB: score }).map((scores) => ({ ...pairing, ...scores })),
            ),
          ),
        )
        .map((results) => ({ teamIds, results }));
    });

    fc.assert(
      fc.property(tournaments, ({ teamIds, results }) => {
        const [shuffledTable, orderedTable] = [
          results,
          [...results].sort((first, second) => first.round - second.round),
        ].map((order) => computeStandings(teamIds, order).map(({ form, ...row }) => row));

        expect(shuffledTable).toEqual(orderedTable);
      }),
      { seed: 5, numRuns: 60 },
    );
  });
});
