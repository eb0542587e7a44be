import { formatInTimeZone } from 'date-fns-tz';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Fixture } from '../contracts/fixtures';
import {
  type LeagueSettings,
  type OneDaySettings,
  type TimetableSettings,
  timetableSettingsSchema,
  WEEKDAYS,
} from '../contracts/timetables';
import { delayBookings, findFixtureClashes } from './bookings';
import { generateFixtures } from './fixtureGeneration';
import { buildFormatPlan, type FormatSettings, planFormat } from './formatPlan';
import { planTimetable } from './timetable';

const TIME_ZONE = 'Europe/Rome';
const SINGLE_TABLE: FormatSettings = {
  format: 'groups',
  legCount: 1,
  groupSize: null,
  advancePerGroup: null,
  bestNextPlacedCount: 0,
  hasThirdPlaceMatch: false,
};
const ONE_DAY: OneDaySettings = {
  mode: 'one_day',
  startDate: '2027-01-16',
  firstKickOffTime: '10:00',
  lastKickOffTime: null,
  pitchCount: 2,
  matchMinutes: 25,
  changeoverMinutes: 5,
  minRestMinutes: 0,
  hasRestBreaks: false,
};
const THURSDAY_LEAGUE: LeagueSettings = {
  mode: 'league',
  startDate: '2027-03-15',
  weekday: 4,
  kickOffTimes: ['21:00'],
  skippedDates: [],
  pitchCount: 2,
  matchMinutes: 50,
};

function createFixtures(teamCount: number, format: Partial<FormatSettings> = {}) {
  const teamIds = Array.from({ length: teamCount }, (_, index) => `team-${index}`);
  let nextId = 0;
  return generateFixtures(
    buildFormatPlan({ ...SINGLE_TABLE, ...format }, teamCount),
    teamIds,
    () => `fixture-${nextId++}`,
  );
}

function bookFixtures(fixtures: Fixture[], settings: TimetableSettings): Fixture[] {
  const { bookings } = planTimetable(fixtures, settings, TIME_ZONE);
  const bookingsById = new Map(bookings.map((booking) => [booking.fixtureId, booking]));
  return fixtures.map((fixture) => ({ ...fixture, ...bookingsById.get(fixture.id) }));
}

function listKickOffs(fixtures: { startsAt: string }[], pattern: string) {
  const instants = [...new Set(fixtures.map(({ startsAt }) => startsAt))].sort();
  return instants.map((instant) => formatInTimeZone(instant, TIME_ZONE, pattern));
}

function getGapMinutes(earlier: Fixture, later: Fixture) {
  return (Date.parse(later.startsAt) - Date.parse(earlier.startsAt)) / 60_000 - earlier.durationMinutes;
}

/** Returns the shortest gap between two fixtures that share a key; an overlap is negative. */
function getShortestGapMinutes(fixtures: Fixture[], listKeys: (fixture: Fixture) => unknown[]) {
  const previousByKey = new Map<unknown, Fixture>();
  let shortestGap = Infinity;
  for (const fixture of [...fixtures].sort((first, second) => (first.startsAt < second.startsAt ? -1 : 1))) {
    for (const key of listKeys(fixture).filter(Boolean)) {
      const previous = previousByKey.get(key);
      shortestGap = Math.min(shortestGap, previous ? getGapMinutes(previous, fixture) : Infinity);
      previousByKey.set(key, fixture);
    }
  }
  return shortestGap;
}

function getShortestRestMinutes(fixtures: Fixture[]) {
  const knockoutGaps = fixtures
    .filter(({ stage }) => stage !== 'group')
    .flatMap((later) =>
      fixtures
        .filter(({ id, stage }) => stage === 'group' || id === later.feederAId || id === later.feederBId)
        .map((earlier) => getGapMinutes(earlier, later)),
    );
  return Math.min(
    getShortestGapMinutes(fixtures, ({ teamAId, teamBId }) => [teamAId, teamBId]),
    ...knockoutGaps,
  );
}

describe('planTimetable', () => {
  const pitchCount = fc.integer({ min: 1, max: 8 });
  const settingsArbitrary = fc.oneof(
    fc
      .record({
        pitchCount,
        matchMinutes: fc.integer({ min: 5, max: 90 }),
        changeoverMinutes: fc.integer({ min: 0, max: 15 }),
        minRestMinutes: fc.integer({ min: 0, max: 120 }),
        hasRestBreaks: fc.boolean(),
        lastKickOffTime: fc.constantFrom(null, '10:00', '18:00', '23:59'),
      })
      .map((overrides) => ({ ...ONE_DAY, ...overrides })),
    fc
      .record({
        pitchCount,
        weekday: fc.constantFrom(...WEEKDAYS),
        // The first three times surround the hour of a clock change.
        kickOffTimes: fc.subarray(['01:30', '02:30', '03:30', '20:00', '21:00'], { minLength: 1 }),
      })
      .map((overrides) => ({ ...THURSDAY_LEAGUE, ...overrides })),
  );
  const formatArbitrary = fc.record<FormatSettings>({
    format: fc.constantFrom('groups', 'knockout', 'mixed'),
    legCount: fc.constantFrom(1, 2),
    groupSize: fc.option(fc.integer({ min: 2, max: 8 }), { freq: 20 }),
    advancePerGroup: fc.integer({ min: 1, max: 2 }),
    bestNextPlacedCount: fc.integer({ min: 0, max: 2 }),
    hasThirdPlaceMatch: fc.boolean(),
  });

  it.each(Array.from({ length: 63 }, (_, index) => index + 2))(
    'books %i teams without a clash',
    (teamCount) => {
      const validFormats = formatArbitrary.filter((format) => planFormat(format, teamCount).isValid);
      fc.assert(
        fc.property(validFormats, settingsArbitrary, (format, settings) => {
          const fixtures = bookFixtures(createFixtures(teamCount, format), settings);

          const requiredRest =
            settings.mode === 'one_day' && settings.hasRestBreaks ? settings.minRestMinutes : 0;
          expect(
            fixtures.filter(({ startsAt, pitchNumber }) => !startsAt || pitchNumber > settings.pitchCount),
          ).toEqual([]);
          expect(getShortestGapMinutes(fixtures, ({ pitchNumber }) => [pitchNumber])).toBeGreaterThanOrEqual(
            0,
          );
          expect(getShortestRestMinutes(fixtures)).toBeGreaterThanOrEqual(requiredRest);
        }),
        { seed: teamCount, numRuns: 6 },
      );
    },
  );

  it('books around played fixtures, which keep their times', () => {
    const [played, ...others] = bookFixtures(createFixtures(6), ONE_DAY);

    const fixtures = bookFixtures([{ ...played, status: 'played' }, ...others], {
      ...ONE_DAY,
      matchMinutes: 10,
    });

    expect(fixtures[0]).toMatchObject({ startsAt: played.startsAt, durationMinutes: 25 });
    expect(findFixtureClashes(fixtures, played, played)).toEqual([]);
  });
});

describe('a one-day timetable', () => {
  it('fits three groups of four on two pitches into nine slots with no back-to-back match', () => {
    const fixtures = bookFixtures(createFixtures(12, { groupSize: 4 }), ONE_DAY);

    expect(listKickOffs(fixtures, 'HH:mm')).toHaveLength(9);
    expect(getShortestRestMinutes(fixtures)).toBe(65);
  });

  it('reports the rest that continuous play cannot give', () => {
    const fixtures = createFixtures(4, { format: 'knockout' });

    const plan = planTimetable(fixtures, { ...ONE_DAY, minRestMinutes: 20 }, TIME_ZONE);

    expect(plan.restShortfalls).toEqual([{ fixtureId: fixtures.at(-1).id, restMinutes: 5 }]);
  });

  it('adds breaks no longer than the rest needs', () => {
    const fixtures = bookFixtures(createFixtures(4), { ...ONE_DAY, minRestMinutes: 20, hasRestBreaks: true });

    expect(listKickOffs(fixtures, 'HH:mm')).toEqual(['10:00', '10:45', '11:30']);
  });

  it('continues the next morning after the last kick-off', () => {
    const fixtures = bookFixtures(createFixtures(4), { ...ONE_DAY, lastKickOffTime: '10:30' });

    expect(listKickOffs(fixtures, 'EEE HH:mm')).toEqual(['Sat 10:00', 'Sat 10:30', 'Sun 10:00']);
  });
});

describe('a league timetable', () => {
  it('keeps Thursday 21:00 in Rome on 1 April and 4 November 2027', () => {
    const fixtures = bookFixtures(createFixtures(18, { legCount: 2 }), { ...THURSDAY_LEAGUE, pitchCount: 9 });

    expect(listKickOffs(fixtures, 'EEE yyyy-MM-dd HH:mmxxx')).toEqual(
      expect.arrayContaining([
        'Thu 2027-03-25 21:00+01:00',
        'Thu 2027-04-01 21:00+02:00',
        'Thu 2027-11-04 21:00+01:00',
      ]),
    );
  });

  it('omits skipped dates', () => {
    const fixtures = bookFixtures(createFixtures(4), { ...THURSDAY_LEAGUE, skippedDates: ['2027-03-25'] });

    expect(listKickOffs(fixtures, 'd MMM')).toEqual(['18 Mar', '1 Apr', '8 Apr']);
  });

  it('gives a team one fixture per week although later times are free', () => {
    const fixtures = bookFixtures(createFixtures(4), {
      ...THURSDAY_LEAGUE,
      kickOffTimes: ['20:00', '21:00'],
    });

    expect(listKickOffs(fixtures, 'd MMM HH:mm')).toEqual(['18 Mar 20:00', '25 Mar 20:00', '1 Apr 20:00']);
  });

  it('accepts kick-off times in any order', () => {
    const settings = timetableSettingsSchema.parse({ ...THURSDAY_LEAGUE, kickOffTimes: ['21:00', '20:00'] });

    expect(settings).toMatchObject({ kickOffTimes: ['20:00', '21:00'] });
  });

  it('rejects kick-off times that are closer than the match length', () => {
    const result = timetableSettingsSchema.safeParse({
      ...THURSDAY_LEAGUE,
      kickOffTimes: ['21:00', '20:30'],
    });

    expect(result.error.issues).toMatchObject([{ params: { errorCode: 'KICK_OFF_TIMES_OVERLAP' } }]);
  });
});

describe('findFixtureClashes', () => {
  const league = bookFixtures(createFixtures(4), THURSDAY_LEAGUE);
  const cup = bookFixtures(createFixtures(4, { format: 'knockout' }), ONE_DAY);

  it('finds a pitch that is in use', () => {
    expect(findFixtureClashes(league, league[0], league[1])).toEqual([{ kind: 'pitch', fixture: league[1] }]);
  });

  it('finds teams that play elsewhere', () => {
    const clashes = findFixtureClashes(league, league[0], { ...league[2], pitchNumber: 3 });

    expect(clashes.map(({ kind }) => kind)).toEqual(['team', 'team']);
  });

  it('finds a final that precedes its feeders', () => {
    const clashes = findFixtureClashes(cup, cup[2], { ...cup[2], startsAt: '2027-01-15T10:00:00Z' });

    expect(clashes.map(({ kind }) => kind)).toEqual(['prerequisite', 'prerequisite']);
  });

  it('finds a semi-final that follows the final', () => {
    const clashes = findFixtureClashes(cup, cup[0], { ...cup[0], startsAt: '2027-01-17T10:00:00Z' });

    expect(clashes).toEqual([{ kind: 'dependent', fixture: cup[2] }]);
  });

  it('lets a week-1 match be postponed past week 2', () => {
    expect(findFixtureClashes(league, league[0], { ...league[0], startsAt: '2027-03-29T19:00:00Z' })).toEqual(
      [],
    );
  });
});

describe('delayBookings', () => {
  const league = bookFixtures(createFixtures(4), THURSDAY_LEAGUE);

  it('leaves a past match day that only lacks its results', () => {
    const bookings = delayBookings(league, { minutes: 15, scope: 'all' }, new Date('2027-03-25T20:05:00Z'));

    expect(listKickOffs(bookings, 'd MMM HH:mm')).toEqual(['25 Mar 21:15', '1 Apr 21:15']);
  });

  it('can be limited to the current match day', () => {
    const bookings = delayBookings(
      league,
      { minutes: 15, scope: 'match_day' },
      new Date('2027-03-25T20:05:00Z'),
    );

    expect(listKickOffs(bookings, 'd MMM HH:mm')).toEqual(['25 Mar 21:15']);
  });
});
