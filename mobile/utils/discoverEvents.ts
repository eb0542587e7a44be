import { DEFAULT_SPORT, type DiscoverEvent, foldSearchText, SPORT_DEFINITIONS } from '@cinque/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { MapPin } from '../adapters/map';
import { i18n } from '../locales/i18n';
import { formatDate, formatTime, formatTimeZoneNote, toLocalDateTime } from './dates';
import { getMatchTitle } from './matchTexts';
import { formatDistance } from './places';
import { joinFacts } from './text';

const DAYS_PER_WEEK = 7;

/** Returns the calendar date on which `event` starts, at its venue. */
export function getEventDate(event: DiscoverEvent): string {
  return event.type === 'match'
    ? toLocalDateTime(event.startsAt, event.venue.timeZone).date
    : event.startDate;
}

/** Returns false for a stored result that has since started (a match) or ended (a tournament). */
export function isEventCurrent(event: DiscoverEvent, now: Date): boolean {
  return event.type === 'match'
    ? new Date(event.startsAt) > now
    : event.endDate >= toLocalDateTime(now, event.venue.timeZone).date;
}

/** Formats as "20:00 · 2.4 km · Level 2", then the sport unless it is the default or the title names it. */
export function describeEvent(event: DiscoverEvent, now: Date): string {
  const sportName = i18n.t(`sports.${event.sport}`);
  const isSportImplied =
    event.sport === DEFAULT_SPORT || foldSearchText(getMatchTitle(event)).includes(foldSearchText(sportName));
  return joinFacts(
    describeEventTime(event, now),
    `${event.venue.isApproximate ? '~' : ''}${formatDistance(event.distanceKm)}`,
    event.level !== null && i18n.t('levels.number', { level: event.level }),
    !isSportImplied && sportName,
    event.type === 'tournament' && event.isOfficial && i18n.t('tournaments.official'),
  );
}

/** Returns one pin per venue, which shows `selectedEvent` or else the venue's first event. */
export function buildEventPins(
  events: DiscoverEvent[],
  selectedEvent: DiscoverEvent | undefined,
  now: Date,
): MapPin[] {
  const pins = new Map<string, MapPin>();
  for (const event of events) {
    const { venue } = event;
    if (event === selectedEvent || !pins.has(venue.id)) {
      const text = formatPinText(event, now);
      pins.set(venue.id, {
        id: venue.id,
        coordinates: { latitude: venue.latitude, longitude: venue.longitude },
        label: `${venue.name}, ${text}`,
        tag: { icon: event.type === 'match' ? SPORT_DEFINITIONS[event.sport].icon : 'trophy', text },
        isSelected: event === selectedEvent,
      });
    }
  }
  return [...pins.values()];
}

function describeEventTime(event: DiscoverEvent, now: Date): string {
  if (event.type === 'tournament') {
    return event.status === 'running'
      ? i18n.t('discover.until', { date: formatDate(event.endDate, 'd MMM') })
      : formatDate(event.startDate);
  }
  return joinFacts(
    countDaysUntil(event, now) >= 2 * DAYS_PER_WEEK && formatDate(getEventDate(event), 'd MMM'),
    formatTime(event.startsAt, event.venue.timeZone),
    formatTimeZoneNote(event.startsAt, event.venue),
  );
}

/** Formats as "20:00" today, "Fri" within a week, and "23 Jan" later. */
function formatPinText(event: DiscoverEvent, now: Date): string {
  if (event.type === 'tournament' && event.status === 'running') {
    return i18n.t('tournamentPhases.running.label');
  }
  const dayCount = countDaysUntil(event, now);
  if (event.type === 'match' && dayCount === 0) {
    return formatTime(event.startsAt, event.venue.timeZone);
  }
  return formatDate(getEventDate(event), dayCount < DAYS_PER_WEEK ? 'EEE' : 'd MMM');
}

function countDaysUntil(event: DiscoverEvent, now: Date): number {
  const today = toLocalDateTime(now, event.venue.timeZone).date;
  return differenceInCalendarDays(parseISO(getEventDate(event)), parseISO(today));
}
