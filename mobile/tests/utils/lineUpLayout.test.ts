import { MAX_MATCH_CAPACITY, MIN_MATCH_CAPACITY, SPORTS } from '@cinque/core';

import { layOutLineUp, SPOT_HEIGHT } from '../../utils/lineUpLayout';

const SMALL_PHONE_PITCH_WIDTH = 286;
/** The width of "Alessandro" in the font of a spot. */
const LONG_NAME_WIDTH = 68;

/** Lays out every capacity twice: with open spots only, and with every player on side A. */
function listLayouts(sport) {
  const layouts = [];
  for (let capacity = MIN_MATCH_CAPACITY; capacity <= MAX_MATCH_CAPACITY; capacity++) {
    const sideA = Array.from({ length: capacity }, (_, index) => ({ id: String(index), side: 'A' }));
    for (const participants of [[], sideA]) {
      layouts.push({ capacity, ...layOutLineUp({ sport, capacity, participants }, SMALL_PHONE_PITCH_WIDTH) });
    }
  }
  return layouts;
}

function isOverlapping(first, second) {
  const horizontalDistance = Math.abs(first.left + first.width / 2 - second.left - second.width / 2);
  return (
    horizontalDistance < (first.width + second.width) / 2 && Math.abs(first.top - second.top) < SPOT_HEIGHT
  );
}

describe.each(SPORTS)('the line-up of %s', (sport) => {
  const layouts = listLayouts(sport);

  it('has as many distinct spots as the capacity', () => {
    for (const { capacity, spots } of layouts) {
      expect(new Set(spots.map(({ key }) => key)).size).toBe(capacity);
    }
  });

  it('keeps every spot on the pitch', () => {
    const clippedSpots = layouts.flatMap(({ width, height, spots }) =>
      spots.filter(
        (spot) =>
          spot.left < 0 || spot.top < 0 || spot.left + spot.width > width || spot.top + SPOT_HEIGHT > height,
      ),
    );

    expect(clippedSpots).toEqual([]);
  });

  it('gives every spot the width of a long first name', () => {
    const spotWidths = layouts.flatMap(({ spots }) => spots.map(({ width }) => width));

    expect(Math.min(...spotWidths)).toBeGreaterThanOrEqual(LONG_NAME_WIDTH);
  });

  it('has no overlapping spots', () => {
    const overlappingSpots = layouts.flatMap(({ spots }) =>
      spots.filter((spot, index) =>
        spots.slice(index + 1).some((otherSpot) => isOverlapping(spot, otherSpot)),
      ),
    );

    expect(overlappingSpots).toEqual([]);
  });
});
