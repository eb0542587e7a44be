import {
  type Booking,
  getMatchEnd,
  type MatchOutcome,
  type MatchSummary,
  type UpcomingFixture,
} from '@cinque/core';
import { compareAsc } from 'date-fns/compareAsc';
import { maxTime } from 'date-fns/constants';

/** A casual match of the user, or a fixture of one of their teams. */
export type OwnEvent = MatchSummary | UpcomingFixture;
export type TimedFixture = UpcomingFixture & Pick<Booking, 'startsAt' | 'durationMinutes'>;
export type TimedEvent = MatchSummary | TimedFixture;

export function isFixture(event: OwnEvent): event is UpcomingFixture {
  return 'tournamentId' in event;
}

/** Merges `matches` and `fixtures`, soonest first. A fixture without a kick-off sorts last. */
export function listUpcomingEvents(matches: MatchSummary[], fixtures: UpcomingFixture[]): OwnEvent[] {
  return [...matches, ...fixtures].sort((first, second) =>
    compareAsc(first.startsAt ?? maxTime, second.startsAt ?? maxTime),
  );
}

/** Returns the first of the sorted `events` that the user does not wait for. A cached one can have ended. */
export function findNextEvent(events: OwnEvent[], now: Date): TimedEvent | undefined {
  return events
    .filter(isTimedEvent)
    .find((event) => getMatchEnd(event) > now && (isFixture(event) || event.waitlistPosition === null));
}

/** Returns null if `match` has no score, or the user played on neither side. */
export function getOwnOutcome({ scoreA, scoreB, ownSide }: MatchSummary): MatchOutcome | null {
  if (ownSide === null || ownSide === 'none' || scoreA === null || scoreB === null) {
    return null;
  }
  if (scoreA === scoreB) {
    return 'drawn';
  }
  const winningSide = scoreA > scoreB ? 'A' : 'B';
  return ownSide === winningSide ? 'won' : 'lost';
}

function isTimedEvent(event: OwnEvent): event is TimedEvent {
  return event.startsAt !== null && event.durationMinutes !== null;
}
