import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Locale } from 'date-fns/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { getCalendars } from 'expo-localization';

import { getLanguage, i18n } from '../locales/i18n';

/** A `Date` or an ISO 8601 string with an offset. */
type Instant = Date | string;

/** A calendar date (yyyy-MM-dd) and a wall-clock time (HH:mm), as forms hold them. */
export interface LocalDateTime {
  date: string;
  time: string;
}

const EVENING_START_TIME = '18:00';
const MINUTES_PER_HOUR = 60;
const MS_PER_MINUTE = 60_000;

export function getPhoneTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  // The time zone conversion dominates the cost, so both fields share one.
  const [date = '', time = ''] = formatInTimeZone(instant, timeZone, 'yyyy-MM-dd HH:mm').split(' ');
  return { date, time };
}

export function toInstant({ date, time }: LocalDateTime, timeZone: string): string {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}

/** Formats as "21:00". */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
}

/** Formats a calendar date with a date-fns `pattern`, by default as "Sat 16 Jan". */
export function formatDate(date: string, pattern = 'EEE d MMM'): string {
  const text = format(parseISO(date), pattern, { locale: getDateLocale() });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats two calendar dates as "Sat 16 Jan", "16–17 Jan" or "30 Jan – 2 Feb". */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) {
    return formatDate(startDate);
  }
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isSameMonth
    ? `${formatDate(startDate, 'd')}–${formatDate(endDate, 'd MMM')}`
    : `${formatDate(startDate, 'd MMM')} – ${formatDate(endDate, 'd MMM')}`;
}

/** Formats a calendar date as "Today", "Tomorrow", "Yesterday" or "Sat 16 Jan", with the year if it is another. */
export function formatRelativeDate(date: string, timeZone: string, now: Date): string {
  const today = toLocalDateTime(now, timeZone).date;
  switch (differenceInCalendarDays(parseISO(date), parseISO(today))) {
    case -1:
      return i18n.t('dates.yesterday');
    case 0:
      return i18n.t('dates.today');
    case 1:
      return i18n.t('dates.tomorrow');
    default:
      return date.slice(0, 4) === today.slice(0, 4) ? formatDate(date) : formatDate(date, 'd MMM yyyy');
  }
}

/** Formats as "Tonight, 21:00" or "Sat 16 Jan, 10:30". */
export function formatDateTime(instant: Instant, timeZone: string, now: Date): string {
  const { date, time } = toLocalDateTime(instant, timeZone);
  const isTonight = date === toLocalDateTime(now, timeZone).date && time >= EVENING_START_TIME;
  return `${isTonight ? i18n.t('dates.tonight') : formatRelativeDate(date, timeZone, now)}, ${time}`;
}

/** Returns "Bologna time" if the phone's clock differs from the venue's at `instant`, otherwise null. */
export function formatTimeZoneNote(
  instant: Instant,
  venue: { timeZone: string; cityName: string },
): string | null {
  const phoneTimeZone = getPhoneTimeZone();
  const isSameOffset =
    venue.timeZone === phoneTimeZone ||
    formatInTimeZone(instant, venue.timeZone, 'xxx') === formatInTimeZone(instant, phoneTimeZone, 'xxx');
  return isSameOffset ? null : i18n.t('dates.cityTime', { city: venue.cityName });
}

/** Formats as "45 min", "2 h" or "2 h 18 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return i18n.t('dates.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('dates.hours', { hours })
    : i18n.t('dates.hoursAndMinutes', { hours, minutes });
}

/** Formats as "just now", "5 minutes ago" or "in 2 days". */
export function formatRelativeTime(instant: Instant, now: Date): string {
  if (Math.abs(new Date(instant).getTime() - now.getTime()) < MS_PER_MINUTE) {
    return i18n.t('dates.justNow');
  }
  return formatDistanceStrict(instant, now, { addSuffix: true, locale: getDateLocale() });
}

function getDateLocale(): Locale {
  return getLanguage() === 'it' ? it : enGB;
}
