import { addHours } from 'date-fns/addHours';

import { describeRatingWindow } from '../../utils/playedMatches';

const FINISHED_AT = '2027-01-07T21:00:00.000Z';

it.each([
  [-1, '7 days left to rate'],
  [25, '6 days left to rate'],
  [167, 'Last day to rate'],
  [168, 'Rating has closed'],
])('describes the rating window after %i hours as "%s"', (elapsedHours, expectedText) => {
  expect(describeRatingWindow(FINISHED_AT, addHours(FINISHED_AT, elapsedHours))).toBe(expectedText);
});
