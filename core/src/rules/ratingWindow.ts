import { addHours } from 'date-fns/addHours';

export const RATING_WINDOW_DAYS = 7;
// Adding days would follow the daylight saving time of the process, so app and server could disagree.
const RATING_WINDOW_HOURS = RATING_WINDOW_DAYS * 24;

/** Returns the instant at which rating closes and the comments become readable. */
export function getRatingDeadline(finishedAt: Date | string): Date {
  return addHours(finishedAt, RATING_WINDOW_HOURS);
}

/** Returns the latest `finishedAt` whose rating window is closed at `now`. */
export function getRatingCutoff(now: Date): Date {
  return addHours(now, -RATING_WINDOW_HOURS);
}

export function isRatingOpen(finishedAt: Date | string, now: Date): boolean {
  return now < getRatingDeadline(finishedAt);
}
