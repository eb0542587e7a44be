import { buildFormatPlan } from '@cinque/core';

import { buildBracketPath, layOutGroups } from '../../utils/formatPlanLayout';

const SIZE = { width: 100, height: 80 };
const SETTINGS = {
  format: 'mixed',
  legCount: 1,
  groupSize: 4,
  advancePerGroup: 2,
  bestNextPlacedCount: 2,
  hasThirdPlaceMatch: false,
} as const;

describe('layOutGroups', () => {
  it('marks as many rows as teams reach the bracket', () => {
    const { rows } = layOutGroups(buildFormatPlan(SETTINGS, 12), SIZE);

    expect(rows.filter((row) => row.outcome !== 'other')).toHaveLength(8);
  });

  it.each([2, 3, 13, 64])('keeps 64 teams in groups of %i within the size', (groupSize) => {
    const { tables } = layOutGroups(buildFormatPlan({ ...SETTINGS, groupSize }, 64), SIZE);

    expect(Math.max(...tables.map(({ x, width }) => x + width))).toBeCloseTo(SIZE.width);
    expect(Math.max(...tables.map(({ y, height }) => y + height))).toBeCloseTo(SIZE.height);
  });
});

describe('buildBracketPath', () => {
  it.each([2, 3, 6, 64])('joins two lines for each match of %i teams', (teamCount) => {
    const verticalSegments = buildBracketPath(teamCount, SIZE).match(/v/g);

    expect(verticalSegments).toHaveLength(teamCount - 1);
  });
});
