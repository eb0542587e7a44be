import { addMinutes } from 'date-fns/addMinutes';

/** Returns the scheduled end of a match, until which a late substitute can join. */
export function getMatchEnd(match: { startsAt: Date | string; durationMinutes: number }): Date {
  return addMinutes(match.startsAt, match.durationMinutes);
}
