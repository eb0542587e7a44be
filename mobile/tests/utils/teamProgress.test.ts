import { computeStandings } from '@cinque/core';

import { describeTeamProgress } from '../../utils/teamProgress';
import { buildFixture } from '../support/fixtures';

const TEAM = { id: 'pratello', status: 'approved', groupLabel: 'A' } as const;

function buildTable(results: Parameters<typeof computeStandings>[1]) {
  const rows = computeStandings(['navile', 'pratello'], results).map((row) => ({
    ...row,
    qualification: null,
  }));
  return [{ label: 'A', rows, fixtureCount: 1, settledCount: results.length }];
}

it.each([
  ['In the semi-finals', { roundTeamCount: 4 }],
  ['Out in the quarter-finals', { roundTeamCount: 8, status: 'played', scoreA: 0, scoreB: 1 }],
  ['Champions', { roundTeamCount: 2, status: 'played', scoreA: 1, scoreB: 0 }],
  ['Runners-up', { roundTeamCount: 2, status: 'played', scoreA: 0, scoreB: 1 }],
  ['Third place', { stage: 'third_place', roundTeamCount: 2, status: 'played', scoreA: 1, scoreB: 0 }],
] as const)('returns "%s" for the last knockout fixture %j', (expectedText, overrides) => {
  const fixture = buildFixture({ stage: 'knockout', teamAId: TEAM.id, ...overrides });

  expect(describeTeamProgress(TEAM, [fixture], [])).toBe(expectedText);
});

it('returns the rank and points of a team without a knockout fixture', () => {
  const groups = buildTable([{ teamAId: 'pratello', teamBId: 'navile', scoreA: 2, scoreB: 0 }]);

  expect(describeTeamProgress(TEAM, [], groups)).toBe('1st in the table · 3 points');
});

it('returns null for a team without a result', () => {
  expect(describeTeamProgress(TEAM, [], buildTable([]))).toBeNull();
});
