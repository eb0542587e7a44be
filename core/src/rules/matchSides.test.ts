import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { balanceSides } from './matchSides';
import { computeReputation } from './reputation';

const userArbitrary = fc.record({
  level: fc.integer({ min: 1, max: 5 }),
  reputation: fc
    .array(fc.integer({ min: 1, max: 5 }), { maxLength: 40, size: 'max' })
    .map((stars) => computeReputation(sumValues(stars), stars.length)),
});

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** In hundredths, the precision at which a reputation is shown. */
function getStrength({ level, reputation }) {
  return Math.round((level + reputation) * 100);
}

function listBalancedSides(users, guestLevel = 3) {
  return balanceSides(
    users.map((user, index) => ({ id: String(index), user })),
    guestLevel,
  ).map(({ side }) => side);
}

function getStrengthDifference(users, sides: string[]) {
  return Math.abs(sumValues(users.map((user, index) => (sides[index] === 'A' ? 1 : -1) * getStrength(user))));
}

function getSizeDifference(sides: string[]) {
  return Math.abs(sumValues(sides.map((side) => (side === 'A' ? 1 : -1))));
}

function listEvenSplits(playerCount: number) {
  return Array.from({ length: 2 ** playerCount }, (_, mask) =>
    Array.from({ length: playerCount }, (_, index) => (mask & (1 << index) ? 'A' : 'B')),
  ).filter((sides) => getSizeDifference(sides) <= 1);
}

describe('balanceSides', () => {
  it.each(Array.from({ length: 15 }, (_, playerCount) => playerCount))(
    'equals the optimum of exhaustive search for %i players',
    (playerCount) => {
      const splits = listEvenSplits(playerCount);
      fc.assert(
        fc.property(fc.array(userArbitrary, { minLength: playerCount, maxLength: playerCount }), (users) => {
          const expectedDifference = Math.min(...splits.map((sides) => getStrengthDifference(users, sides)));
          expect(getStrengthDifference(users, listBalancedSides(users))).toBe(expectedDifference);
        }),
        { seed: playerCount, numRuns: 25 },
      );
    },
  );

  it('gives sides that differ by one player at most, for up to 30', () => {
    fc.assert(
      fc.property(fc.array(userArbitrary, { maxLength: 30, size: 'max' }), (users) => {
        expect(getSizeDifference(listBalancedSides(users))).toBe(users.length % 2);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('finds a perfect split of 15 equal pairs', () => {
    const users = Array.from({ length: 30 }, (_, index) => ({
      level: 3,
      reputation: 1 + Math.floor(index / 2) ** 2 / 50,
    }));

    expect(getStrengthDifference(users, listBalancedSides(users))).toBe(0);
  });

  it('counts a guest as an unrated player of guestLevel', () => {
    const users = [1, 3, 3].map((level) => ({ level, reputation: 3 }));

    const [guestSide, weakestSide] = listBalancedSides([null, ...users], 5);

    expect(guestSide).toBe(weakestSide);
  });
});
