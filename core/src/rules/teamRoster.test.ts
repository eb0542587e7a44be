import { expect, it } from 'vitest';

import { SPORT_DEFINITIONS, SPORTS } from './sports';
import { getDefaultRole, listFreeShirtNumbers } from './teamRoster';

it.each(SPORTS)('gives %s a default role that it has', (sport) => {
  expect(SPORT_DEFINITIONS[sport].roles).toContain(getDefaultRole(sport));
});

it('lists the shirt numbers from 1 to 99 that no member wears', () => {
  const freeNumbers = listFreeShirtNumbers([{ shirtNumber: 2 }, { shirtNumber: null }, { shirtNumber: 98 }]);

  expect([...freeNumbers.slice(0, 2), ...freeNumbers.slice(-2)]).toEqual([1, 3, 97, 99]);
});
