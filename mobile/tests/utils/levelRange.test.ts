import { selectLevel } from '../../utils/levelRange';

it.each([
  ['selects one level of the full range', [1, 5], 3, [3, 3]],
  ['extends one level upward', [2, 2], 4, [2, 4]],
  ['extends one level downward', [4, 4], 1, [1, 4]],
  ['starts again after a range', [2, 4], 5, [5, 5]],
  ['returns to the full range when the only level is pressed', [3, 3], 3, [1, 5]],
])('%s', (_description, [minLevel, maxLevel], level, expected) => {
  const range = selectLevel({ minLevel, maxLevel }, level);

  expect([range.minLevel, range.maxLevel]).toEqual(expected);
});
