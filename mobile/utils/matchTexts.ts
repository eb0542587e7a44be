import type { MatchFacts } from '@cinque/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { toZonedTime } from 'date-fns-tz';

import { i18n } from '../locales/i18n';
import { formatDuration } from './dates';

const MINUTES_PER_DAY = 24 * 60;

/** Returns the host's title, or the name of the sport for a match without one. */
export function getMatchTitle(match: Pick<MatchFacts, 'title' | 'sport'>): string {
  return match.title === '' ? i18n.t(`sports.${match.sport}`) : match.title;
}

/** Formats the time to kick-off as "In 3 days", "In 2 h 18 min" or "Playing now". */
export function formatCountdown({ startsAt, venue }: MatchFacts, now: Date): string {
  const minutes = differenceInMinutes(startsAt, now, { roundingMethod: 'ceil' });
  if (minutes <= 0) {
    return i18n.t('matches.playingNow');
  }
  if (minutes < MINUTES_PER_DAY) {
    return i18n.t('matches.startsIn', { duration: formatDuration(minutes) });
  }
  const count = differenceInCalendarDays(
    toZonedTime(startsAt, venue.timeZone),
    toZonedTime(now, venue.timeZone),
  );
  return i18n.t('matches.startsInDays', { count });
}
