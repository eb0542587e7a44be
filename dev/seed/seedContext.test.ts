import { expect, it } from 'vitest';

import { getDemoDate } from './seedContext';

// Bologna moves to UTC+2 on 28 March 2027, and back to UTC+1 on 31 October.
it.each([
  ['2027-03-27T23:30+01:00', 1, '2027-03-28'],
  ['2027-03-29T00:30+02:00', -1, '2027-03-28'],
  ['2027-10-31T00:30+02:00', 1, '2027-11-01'],
])('at %s, day offset %i is %s', (now, dayOffset, expectedDate) => {
  expect(getDemoDate(dayOffset, new Date(now))).toBe(expectedDate);
});
