import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addPlanarOffset, computeBoundingBox, computeDistanceKm, computePlanarOffset } from './geography';

const BOLOGNA = { latitude: 44.4938, longitude: 11.3387 };
const anyPoint = fc.record({
  latitude: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
  longitude: fc.integer({ min: -18_000, max: 18_000 }).map((hundredths) => hundredths / 100),
});

describe('computeDistanceKm', () => {
  it('measures London to Paris', () => {
    const london = { latitude: 51.5074, longitude: -0.1278 };
    const paris = { latitude: 48.8566, longitude: 2.3522 };

    expect(computeDistanceKm(london, paris)).toBeCloseTo(343.6, 0);
  });

  it('takes the short way across the antimeridian', () => {
    expect(
      computeDistanceKm({ latitude: 0, longitude: 179.5 }, { latitude: 0, longitude: -179.5 }),
    ).toBeCloseTo(111.2, 1);
  });
});

describe('computeBoundingBox', () => {
  it('contains every point within the radius', () => {
    const property = fc.property(anyPoint, anyPoint, (center, { latitude, longitude }) => {
      const box = computeBoundingBox(center, computeDistanceKm(center, { latitude, longitude }) + 0.001);
      return latitude >= box.south && latitude <= box.north && longitude >= box.west && longitude <= box.east;
    });

    expect(fc.check(property, { seed: 5, numRuns: 2000 }).counterexample).toBeNull();
  });

  it('is barely wider than the circle', () => {
    const { east } = computeBoundingBox(BOLOGNA, 10);

    expect(computeDistanceKm(BOLOGNA, { ...BOLOGNA, longitude: east })).toBeCloseTo(10.02, 2);
  });
});

describe('addPlanarOffset', () => {
  it('moves a point by the length of the offset', () => {
    expect(computeDistanceKm(BOLOGNA, addPlanarOffset(BOLOGNA, { eastKm: 3, northKm: -4 }))).toBeCloseTo(
      5,
      2,
    );
  });

  it('is inverted by computePlanarOffset', () => {
    const point = addPlanarOffset(BOLOGNA, { eastKm: 3, northKm: -4 });

    expect(computePlanarOffset(BOLOGNA, point)).toEqual({
      eastKm: expect.closeTo(3),
      northKm: expect.closeTo(-4),
    });
  });
});
