import { expect, it } from 'vitest';

import { getRatingCutoff, getRatingDeadline, isRatingOpen } from './ratingWindow';

const FINISHED_AT = '2027-03-25T21:00:00.000Z';

it('is open until just before 168 hours have passed', () => {
  expect(isRatingOpen(FINISHED_AT, new Date('2027-04-01T20:59:59.999Z'))).toBe(true);
});

it('is closed after exactly 168 hours', () => {
  expect(isRatingOpen(FINISHED_AT, new Date('2027-04-01T21:00:00.000Z'))).toBe(false);
});

it('has a cutoff that is the inverse of the deadline', () => {
  expect(getRatingCutoff(getRatingDeadline(FINISHED_AT)).toISOString()).toBe(FINISHED_AT);
});
