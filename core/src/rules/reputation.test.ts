import { describe, expect, it } from 'vitest';

import { computeReputation } from './reputation';

describe('computeReputation', () => {
  it('is 3 without ratings', () => {
    expect(computeReputation(0, 0)).toBe(3);
  });

  it('is 3.33 after one 5-star rating', () => {
    expect(computeReputation(5, 1).toFixed(2)).toBe('3.33');
  });
});
