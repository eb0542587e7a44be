import { addMinutes } from 'date-fns/addMinutes';

import type { MatchStatus } from '../contracts/matches';

interface MatchSchedule {
  startsAt: Date | string;
  durationMinutes: number;
}

/** `ended` is past the scheduled end, without a score yet. */
export type MatchPhase = 'upcoming' | 'live' | 'ended' | 'finished' | 'cancelled';

/** Returns the scheduled end of a match, until which a late substitute can join. */
export function getMatchEnd(match: MatchSchedule): Date {
  return addMinutes(match.startsAt, match.durationMinutes);
}

/** Combines the status of `match` with its schedule. */
export function getMatchPhase(match: MatchSchedule & { status: MatchStatus }, now: Date): MatchPhase {
  if (match.status === 'finished' || match.status === 'cancelled') {
    return match.status;
  }
  if (now < new Date(match.startsAt)) {
    return 'upcoming';
  }
  return now < getMatchEnd(match) ? 'live' : 'ended';
}
