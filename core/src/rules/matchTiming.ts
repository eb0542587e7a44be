import { addMinutes } from 'date-fns/addMinutes';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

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

/** True while players can join: until the match is finished, cancelled or past its scheduled end. */
export function isActivePhase(phase: MatchPhase): boolean {
  return phase === 'upcoming' || phase === 'live';
}

/** Returns the first start after both `startsAt` and `now` on the same weekday and wall-clock time in `timeZone`. */
export function getNextWeeklyStart(startsAt: Date | string, timeZone: string, now: Date): Date {
  const localTime = formatInTimeZone(startsAt, timeZone, 'HH:mm:ss');
  let localDate = parseISO(formatInTimeZone(startsAt, timeZone, 'yyyy-MM-dd'));
  let nextStart: Date;
  do {
    localDate = addWeeks(localDate, 1);
    nextStart = fromZonedTime(`${format(localDate, 'yyyy-MM-dd')}T${localTime}`, timeZone);
  } while (nextStart <= now);
  return nextStart;
}
