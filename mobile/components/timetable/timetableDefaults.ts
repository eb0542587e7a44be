import {
  type Booking,
  type LeagueSettings,
  listBookedIntervals,
  type Fixture,
  type OneDaySettings,
  type TimetableSettings,
  type TournamentDetail,
  WEEKDAYS,
} from '@cinque/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { toInstant, toLocalDateTime } from '../../utils/dates';

export const DEFAULT_LAST_KICK_OFF_TIME = '18:00';
const MIN_LEAGUE_SPAN_DAYS = 7;
const DEFAULT_PITCH_COUNT = 2;
/** In order of preference. A league gets as many as one round needs. */
const DEFAULT_LEAGUE_TIMES = ['21:00', '20:00', '22:00', '19:00'];

/** The form holds the fields of both modes, so switching between them loses nothing. */
type TimetableFormValues = Omit<OneDaySettings, 'mode'> &
  Omit<LeagueSettings, 'mode'> &
  Pick<TimetableSettings, 'mode'>;

export interface TimetableSource {
  tournament: TournamentDetail;
  fixtures: Fixture[];
  savedSettings: TimetableSettings | null;
}

/** Returns the saved settings, or defaults that suit the tournament's dates. A plan resumes at the next match day. */
export function getInitialSettings(
  { tournament, fixtures, savedSettings }: TimetableSource,
  now: Date,
): TimetableFormValues {
  const { timeZone } = tournament.venue;
  const firstDay = parseISO(tournament.startDate);
  const spanDays = differenceInCalendarDays(parseISO(tournament.endDate), firstDay);
  const isLeague = spanDays >= MIN_LEAGUE_SPAN_DAYS;
  const leagueTimeCount = Math.ceil(countMatchesPerRound(fixtures) / DEFAULT_PITCH_COUNT);

  const today = toLocalDateTime(now, timeZone).date;
  const nextInterval = listBookedIntervals(fixtures).find(({ fixture }) => fixture.status === 'pending');
  const plannedDate = nextInterval
    ? toLocalDateTime(new Date(nextInterval.startMs), timeZone).date
    : tournament.startDate;

  return {
    mode: isLeague ? 'league' : 'one_day',
    pitchCount: DEFAULT_PITCH_COUNT,
    matchMinutes: isLeague ? 50 : 25,
    firstKickOffTime: '10:00',
    lastKickOffTime: spanDays > 0 ? DEFAULT_LAST_KICK_OFF_TIME : null,
    changeoverMinutes: 5,
    minRestMinutes: 15,
    hasRestBreaks: false,
    weekday: WEEKDAYS.find((weekday) => weekday === firstDay.getDay()) ?? WEEKDAYS[0],
    kickOffTimes: DEFAULT_LEAGUE_TIMES.slice(0, leagueTimeCount).sort(),
    skippedDates: [],
    ...savedSettings,
    startDate: plannedDate < today ? today : plannedDate,
  };
}

export function countMatchesPerRound(fixtures: Fixture[]): number {
  return fixtures.filter(({ round }) => round === 1).length;
}

/** Returns the booking of `fixture`, or a suggestion on the next match day if it has none. */
export function getInitialBooking(
  source: Omit<TimetableSource, 'savedSettings'>,
  fixture: Fixture,
  now: Date,
): Booking {
  const { timeZone } = source.tournament.venue;
  const defaults = getInitialSettings({ ...source, savedSettings: null }, now);
  const booked = [fixture, ...source.fixtures].find(({ startsAt }) => startsAt !== null);
  const time = booked?.startsAt ? toLocalDateTime(booked.startsAt, timeZone).time : defaults.firstKickOffTime;

  return {
    startsAt: fixture.startsAt ?? toInstant({ date: defaults.startDate, time }, timeZone),
    pitchNumber: fixture.pitchNumber ?? 1,
    durationMinutes: booked?.durationMinutes ?? defaults.matchMinutes,
  };
}
