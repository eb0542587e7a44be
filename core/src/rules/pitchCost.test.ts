import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { costTextSchema } from '../contracts/matches';
import { getCostShare, isSharePaid, parseEuroAmount } from './pitchCost';

describe('parseEuroAmount', () => {
  it.each([
    '70',
    '70,00',
    '70.00',
    '€ 70',
    '€70',
    '70€',
    '70,00\u00A0€',
    ' 70 euro ',
    'EUR 70',
    '70,',
    '\u200E70\n',
  ])('reads %j as 7000 cents', (input) => {
    expect(parseEuroAmount(input)).toBe(7000);
  });

  it.each([
    ['72,5', 7250],
    ['0.07', 7],
    ['19.99', 1999],
    ['1.200', 120_000],
    ['1.200,50', 120_050],
    ['1,200.50', 120_050],
  ])('reads %j as %i cents', (input, expectedCents) => {
    expect(parseEuroAmount(input)).toBe(expectedCents);
  });

  it.each(['', '€', '-70', '$70', '7 0', '1e3', '70,0,0', '0,705', '70.5555', 'seventy'])(
    'rejects %j',
    (input) => {
      expect(parseEuroAmount(input)).toBeNull();
    },
  );
});

describe('costTextSchema', () => {
  it.each(['', '  ', '0', '0,00 €'])('reads %j as no cost', (input) => {
    expect(costTextSchema.parse(input)).toBeNull();
  });

  it.each([
    ['$70', 'COST_MALFORMED'],
    ['70,000', 'COST_TOO_HIGH'],
  ])('rejects %j with %s', (input, errorCode) => {
    expect(costTextSchema.safeParse(input).error.issues).toMatchObject([{ params: { errorCode } }]);
  });
});

describe('isSharePaid', () => {
  it('accepts a payment that lacks only the odd cent', () => {
    expect(isSharePaid(5000, 3, 1666)).toBe(true);
  });

  it('rejects a share of ten payers when eight remain', () => {
    expect(isSharePaid(7000, 8, 700)).toBe(false);
  });
});

describe('getCostShare', () => {
  function listShares(totalCents: number, payerCount: number) {
    return Array.from({ length: payerCount }, (_, payerIndex) =>
      getCostShare(totalCents, payerCount, payerIndex),
    );
  }

  it('gives the odd cents to the earliest payers', () => {
    expect(listShares(5000, 3)).toEqual([1667, 1667, 1666]);
  });

  it('gives shares that sum to the total', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 500_000 }),
        fc.integer({ min: 1, max: 30 }),
        (totalCents, payerCount) => {
          expect(listShares(totalCents, payerCount).reduce((sum, share) => sum + share)).toBe(totalCents);
        },
      ),
      { seed: 1 },
    );
  });
});
