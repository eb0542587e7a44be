import { describe, expect, it } from 'vitest';

import { getSideOutcome, toFixtureResult } from './fixtureResults';

describe('getSideOutcome', () => {
  it.each([
    [{ status: 'played', scoreA: 1, scoreB: 1 }, 'drawn', 'drawn'],
    [{ status: 'played', scoreA: 1, scoreB: 1, penaltiesA: 3, penaltiesB: 4 }, 'lost', 'won'],
    [{ status: 'forfeit', forfeitedBy: 'B' }, 'won', 'lost'],
    [{ status: 'double_forfeit' }, 'lost', 'lost'],
  ])('reads %j as %s for A and %s for B', (entry, expectedA, expectedB) => {
    const result = toFixtureResult(entry);

    expect([getSideOutcome(result, 'A'), getSideOutcome(result, 'B')]).toEqual([expectedA, expectedB]);
  });
});
