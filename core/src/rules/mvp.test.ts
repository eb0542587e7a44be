import { describe, expect, it } from 'vitest';

import { getMvpDeadline, type MvpTallyEntry, selectMvp } from './mvp';

const BASE_ENTRY: MvpTallyEntry = {
  voteCount: 3,
  reputation: 4,
  ratingCount: 10,
  createdAt: new Date('2026-06-01'),
};

describe('selectMvp', () => {
  it.each([
    ['votes', { voteCount: 4, reputation: 1 }],
    ['reputation', { reputation: 4.01, ratingCount: 1 }],
    ['rating_count', { ratingCount: 11, createdAt: new Date('2026-12-01') }],
    ['account_age', { createdAt: new Date('2026-01-01') }],
  ])('decides by %s before any later criterion', (decidedBy, overrides) => {
    const winner = { ...BASE_ENTRY, ...overrides };

    expect(selectMvp([BASE_ENTRY, winner])).toEqual({ winner, decidedBy });
  });

  it('selects nobody without a vote', () => {
    expect(selectMvp([{ ...BASE_ENTRY, voteCount: 0 }])).toBeNull();
  });
});

describe('getMvpDeadline', () => {
  it('is 72 elapsed hours after closing, across a clock change', () => {
    expect(getMvpDeadline('2027-03-27T18:00:00Z')).toEqual(new Date('2027-03-30T18:00:00Z'));
  });
});
