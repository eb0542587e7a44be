import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Fixture } from '../contracts/fixtures';
import type { Booking, DelayFixturesRequest } from '../contracts/timetables';

/** A pause of this length separates two match days. It exceeds `MAX_DELAY_MINUTES`. */
export const MATCH_DAY_GAP_MS = 6 * millisecondsInHour;

/** The step by which a kick-off advances while no fixture can start. */
export const KICK_OFF_STEP_MS = 5 * millisecondsInMinute;

/** The fields of a fixture that the timetable rules read. */
export type TimetableFixture = Pick<
  Fixture,
  'id' | 'stage' | 'round' | 'status' | 'teamAId' | 'teamBId' | 'feederAId' | 'feederBId' | keyof Booking
>;

export interface FixtureBooking extends Booking {
  fixtureId: string;
}

export interface BookedInterval<Item extends TimetableFixture = TimetableFixture> {
  fixture: Item;
  pitchNumber: number;
  startMs: number;
  endMs: number;
}

export interface FixtureClash<Item> {
  /** `prerequisite`: the other fixture must end first. `dependent`: it must start afterwards. */
  kind: 'team' | 'pitch' | 'prerequisite' | 'dependent';
  fixture: Item;
}

/** Returns the intervals in which a pitch is in use, by start. A void or forfeited fixture uses none. */
export function listBookedIntervals<Item extends TimetableFixture>(fixtures: Item[]): BookedInterval<Item>[] {
  return fixtures
    .filter(({ status }) => status === 'pending' || status === 'played')
    .flatMap((fixture) => {
      const { startsAt, pitchNumber, durationMinutes } = fixture;
      return startsAt === null || pitchNumber === null || durationMinutes === null
        ? []
        : [toBookedInterval(fixture, { startsAt, pitchNumber, durationMinutes })];
    })
    .sort((first, second) => first.startMs - second.startMs);
}

export function toFixtureBooking({ fixture, pitchNumber, startMs, endMs }: BookedInterval): FixtureBooking {
  return {
    fixtureId: fixture.id,
    startsAt: new Date(startMs).toISOString(),
    pitchNumber,
    durationMinutes: (endMs - startMs) / millisecondsInMinute,
  };
}

/** Returns the teams of `fixture` that are known. */
export function listFixtureTeamIds({ teamAId, teamBId }: Pick<Fixture, 'teamAId' | 'teamBId'>): string[] {
  return [teamAId, teamBId].filter((teamId) => teamId !== null);
}

export function haveCommonTeam(first: TimetableFixture, second: TimetableFixture): boolean {
  return listFixtureTeamIds(first).some((teamId) => teamId === second.teamAId || teamId === second.teamBId);
}

/** Returns whether the teams of `later` depend on the result of `earlier`. */
export function isPrerequisite(earlier: TimetableFixture, later: TimetableFixture): boolean {
  const isFeeder = earlier.id === later.feederAId || earlier.id === later.feederBId;
  return isFeeder || (earlier.stage === 'group' && later.stage !== 'group');
}

/** Returns each of `fixtures` that would conflict with `movedFixture` if it were played at `booking`. */
export function findFixtureClashes<Item extends TimetableFixture>(
  fixtures: Item[],
  movedFixture: Item,
  booking: Booking,
): FixtureClash<Item>[] {
  const moved = toBookedInterval(movedFixture, booking);
  return listBookedIntervals(fixtures.filter(({ id }) => id !== movedFixture.id)).flatMap((other) => {
    const kind = getClashKind(moved, other);
    return kind === null ? [] : [{ kind, fixture: other.fixture }];
  });
}

/**
 * Returns the new bookings of the remaining fixtures. A fixture of an earlier match day that only lacks
 * its result keeps its time.
 */
export function delayBookings(
  fixtures: TimetableFixture[],
  { minutes, scope }: Pick<DelayFixturesRequest, 'minutes' | 'scope'>,
  now: Date,
): FixtureBooking[] {
  const remaining = listBookedIntervals(fixtures).filter(
    ({ fixture, endMs }) => fixture.status === 'pending' && now.getTime() - endMs < MATCH_DAY_GAP_MS,
  );
  const lastIndexOfDay = remaining.findIndex(
    ({ endMs }, index) => (remaining[index + 1]?.startMs ?? Infinity) - endMs >= MATCH_DAY_GAP_MS,
  );
  const delayMs = minutes * millisecondsInMinute;
  return (scope === 'all' ? remaining : remaining.slice(0, lastIndexOfDay + 1)).map((interval) =>
    toFixtureBooking({ ...interval, startMs: interval.startMs + delayMs, endMs: interval.endMs + delayMs }),
  );
}

/**
 * Returns the earliest kick-off of a new plan, so that a free slot in the past is not booked: `now`, or the
 * start of a fixture in progress. Returns 0 until a fixture has been played.
 */
export function getResumptionMs(fixtures: TimetableFixture[], now: Date): number {
  const started = listBookedIntervals(fixtures).filter(({ startMs }) => startMs <= now.getTime());
  if (!started.some(({ fixture }) => fixture.status === 'played')) {
    return 0;
  }
  const inProgress = started.find(
    ({ fixture, endMs }) => fixture.status === 'pending' && endMs > now.getTime(),
  );
  return inProgress?.startMs ?? Math.ceil(now.getTime() / KICK_OFF_STEP_MS) * KICK_OFF_STEP_MS;
}

function toBookedInterval<Item extends TimetableFixture>(
  fixture: Item,
  { startsAt, pitchNumber, durationMinutes }: Booking,
): BookedInterval<Item> {
  const startMs = Date.parse(startsAt);
  return { fixture, pitchNumber, startMs, endMs: startMs + durationMinutes * millisecondsInMinute };
}

function getClashKind(moved: BookedInterval, other: BookedInterval): FixtureClash<unknown>['kind'] | null {
  const startsBeforeOtherEnds = moved.startMs < other.endMs;
  const endsAfterOtherStarts = moved.endMs > other.startMs;
  if (startsBeforeOtherEnds && isPrerequisite(other.fixture, moved.fixture)) {
    return 'prerequisite';
  }
  if (endsAfterOtherStarts && isPrerequisite(moved.fixture, other.fixture)) {
    return 'dependent';
  }
  if (!startsBeforeOtherEnds || !endsAfterOtherStarts) {
    return null;
  }
  if (haveCommonTeam(moved.fixture, other.fixture)) {
    return 'team';
  }
  return moved.pitchNumber === other.pitchNumber ? 'pitch' : null;
}
