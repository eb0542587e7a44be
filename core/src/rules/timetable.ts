import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { TimetableSettings } from '../contracts/timetables';
import {
  type BookedInterval,
  type FixtureBooking,
  haveCommonTeam,
  KICK_OFF_STEP_MS,
  listBookedIntervals,
  type TimetableFixture,
  toFixtureBooking,
} from './bookings';
import { createFixtureQueue, dequeueFixture, type QueuedFixture } from './fixtureQueue';
import { listKickOffRanges } from './kickOffRanges';

export interface RestShortfall {
  fixtureId: string;
  restMinutes: number;
}

export interface TimetablePlan {
  /** In order of kick-off, then pitch. */
  bookings: FixtureBooking[];
  /** The fixtures before which a team may rest less than `minRestMinutes`. */
  restShortfalls: RestShortfall[];
}

interface Constraints {
  pitchNumbers: number[];
  matchMs: number;
  changeoverMs: number;
  minRestMs: number;
  isRestRequired: boolean;
  playedIntervals: BookedInterval[];
}

/**
 * Books every pending fixture of `fixtures`, which are in order of play; played ones keep their times.
 * No team or pitch is booked twice, and no fixture starts before `earliestStartMs` or the end of a prerequisite.
 */
export function planTimetable(
  fixtures: TimetableFixture[],
  settings: TimetableSettings,
  timeZone: string,
  earliestStartMs = 0,
): TimetablePlan {
  const constraints = getConstraints(fixtures, settings);
  const pendingFixtures = fixtures.filter(({ status }) => status === 'pending');
  const queue = createFixtureQueue(pendingFixtures, constraints.playedIntervals);
  const plan: TimetablePlan = { bookings: [], restShortfalls: [] };

  /** Fills the free pitches at `startMs`. Returns the earliest next kick-off. */
  function bookSlot(startMs: number): number {
    const endMs = startMs + constraints.matchMs;
    const candidates = selectCandidates(queue, startMs, constraints);
    let nextStartMs = startMs + KICK_OFF_STEP_MS;

    for (const pitchNumber of listFreePitches(startMs, constraints)) {
      const node = candidates.shift();
      if (node === undefined) {
        break;
      }
      plan.bookings.push(toFixtureBooking({ fixture: node.fixture, pitchNumber, startMs, endMs }));
      const restMs = startMs - node.previousEndMs;
      if (restMs < constraints.minRestMs) {
        plan.restShortfalls.push({ fixtureId: node.fixture.id, restMinutes: restMs / millisecondsInMinute });
      }
      dequeueFixture(queue, node, endMs);
      nextStartMs = endMs + constraints.changeoverMs;
    }
    return nextStartMs;
  }

  let startMs = earliestStartMs;
  for (let dayIndex = 0; queue.size > 0; dayIndex++) {
    for (const { firstMs, lastMs } of listKickOffRanges(settings, timeZone, dayIndex)) {
      startMs = Math.max(startMs, firstMs);
      while (queue.size > 0 && startMs <= lastMs) {
        startMs = bookSlot(startMs);
      }
    }
  }
  return plan;
}

function getConstraints(fixtures: TimetableFixture[], settings: TimetableSettings): Constraints {
  const isLeague = settings.mode === 'league';
  return {
    pitchNumbers: Array.from({ length: settings.pitchCount }, (_, index) => index + 1),
    matchMs: settings.matchMinutes * millisecondsInMinute,
    changeoverMs: isLeague ? 0 : settings.changeoverMinutes * millisecondsInMinute,
    // A day of rest limits a league team to one fixture per week.
    minRestMs: isLeague ? millisecondsInDay : settings.minRestMinutes * millisecondsInMinute,
    isRestRequired: isLeague || settings.hasRestBreaks,
    playedIntervals: listBookedIntervals(fixtures.filter(({ status }) => status === 'played')),
  };
}

/**
 * Returns the fixtures that may start at `startMs`: earliest round first, then longest rest. A pitch stays
 * empty to give a team its rest; rest is cut short only when every pitch would be empty.
 */
function selectCandidates(
  queue: Set<QueuedFixture>,
  startMs: number,
  constraints: Constraints,
): QueuedFixture[] {
  const nearbyIntervals = listPlayedIntervalsNear(startMs, constraints.minRestMs, constraints);
  const available = [...queue]
    .filter(({ previousEndMs }) => previousEndMs <= startMs)
    .filter(({ fixture }) => !nearbyIntervals.some((played) => haveCommonTeam(played.fixture, fixture)))
    .sort(
      (first, second) =>
        first.fixture.round - second.fixture.round ||
        first.previousEndMs - second.previousEndMs ||
        first.index - second.index,
    );
  const rested = available.filter(({ previousEndMs }) => startMs - previousEndMs >= constraints.minRestMs);
  return rested.length > 0 || constraints.isRestRequired ? rested : available;
}

function listFreePitches(startMs: number, constraints: Constraints): number[] {
  const nearbyIntervals = listPlayedIntervalsNear(startMs, constraints.changeoverMs, constraints);
  return constraints.pitchNumbers.filter((pitchNumber) =>
    nearbyIntervals.every((played) => played.pitchNumber !== pitchNumber),
  );
}

/** Returns the played intervals that are less than `marginMs` away from a fixture that starts at `startMs`. */
function listPlayedIntervalsNear(
  startMs: number,
  marginMs: number,
  { playedIntervals, matchMs }: Constraints,
): BookedInterval[] {
  return playedIntervals.filter(
    (played) => played.endMs + marginMs > startMs && played.startMs < startMs + matchMs + marginMs,
  );
}
