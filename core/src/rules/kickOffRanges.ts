import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz';

import type { LeagueSettings, TimetableSettings } from '../contracts/timetables';

const DAYS_PER_WEEK = 7;

/** A closed interval of epoch milliseconds in which a fixture may start. */
interface KickOffRange {
  firstMs: number;
  lastMs: number;
}

/** Returns the date (yyyy-MM-dd) of the league's weekday in week `weekIndex`, skipped weeks included. */
export function getLeagueDate(
  { startDate, weekday }: Pick<LeagueSettings, 'startDate' | 'weekday'>,
  weekIndex: number,
): string {
  const daysToWeekday = (weekday - parseISO(startDate).getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return shiftDate(startDate, daysToWeekday + weekIndex * DAYS_PER_WEEK);
}

/**
 * Returns the ranges of match day `dayIndex`, in order. Each is converted from its own local date,
 * so wall-clock times hold across a change of UTC offset.
 */
export function listKickOffRanges(
  settings: TimetableSettings,
  timeZone: string,
  dayIndex: number,
): KickOffRange[] {
  function toEpochMs(date: string, time: string): number {
    return fromZonedTime(`${date}T${time}`, timeZone).getTime();
  }

  if (settings.mode === 'one_day') {
    const date = shiftDate(settings.startDate, dayIndex);
    const lastMs = settings.lastKickOffTime === null ? Infinity : toEpochMs(date, settings.lastKickOffTime);
    return [{ firstMs: toEpochMs(date, settings.firstKickOffTime), lastMs }];
  }

  const date = getLeagueDate(settings, dayIndex);
  const times = settings.skippedDates.includes(date) ? [] : settings.kickOffTimes;
  return times.map((time) => toEpochMs(date, time)).map((epochMs) => ({ firstMs: epochMs, lastMs: epochMs }));
}

function shiftDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}
