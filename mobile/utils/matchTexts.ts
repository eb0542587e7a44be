import {
  getCostShare,
  getMatchEnd,
  type MatchFacts,
  type MatchParticipant,
  type UserSummary,
} from '@cinque/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { toZonedTime } from 'date-fns-tz';

import { i18n } from '../locales/i18n';
import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatTime,
  formatTimeZoneNote,
  toLocalDateTime,
} from './dates';
import { formatReputation, getDisplayName, joinFacts } from './text';

const MINUTES_PER_DAY = 24 * 60;

/** Returns the host's title, or the name of the sport for a match without one. */
export function getMatchTitle(match: Pick<MatchFacts, 'title' | 'sport'>): string {
  return match.title === '' ? i18n.t(`sports.${match.sport}`) : match.title;
}

/** Formats the time to kick-off as "In 3 days", "In 2 h 18 min" or "Playing now". */
export function formatCountdown(
  { startsAt, venue }: Pick<MatchFacts, 'startsAt' | 'venue'>,
  now: Date,
): string {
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

/** Formats as "Tonight, 21:00–22:00", and names the venue's time zone if the phone has another. */
export function formatMatchTime(
  match: Pick<MatchFacts, 'startsAt' | 'durationMinutes' | 'venue'>,
  now: Date,
): string {
  const { startsAt, venue } = match;
  const timeRange = `${formatDateTime(startsAt, venue.timeZone, now)}–${formatTime(getMatchEnd(match), venue.timeZone)}`;
  return joinFacts(timeRange, formatTimeZoneNote(startsAt, venue));
}

/** Returns the first line of a shared invite. Its date is absolute, because the message is read later. */
export function formatInviteSummary(match: MatchFacts): string {
  const { date, time } = toLocalDateTime(match.startsAt, match.venue.timeZone);
  return joinFacts(getMatchTitle(match), `${formatDate(date)}, ${time}`, match.venue.name);
}

export function getParticipantName({ user, guestName }: MatchParticipant): string {
  return user === null ? (guestName ?? '') : getDisplayName(user);
}

/** Formats as "Level 3 · ★ 4.31". A player without ratings has no reputation to show. */
export function formatPlayerSkill({ level, reputation, ratingCount }: UserSummary): string {
  return joinFacts(i18n.t('levels.number', { level }), ratingCount > 0 && formatReputation(reputation));
}

/** Formats as "Average level 3.4". Guests have no level, so a side of guests gives null. */
export function formatAverageLevel(participants: MatchParticipant[]): string | null {
  const levels = participants.flatMap(({ user }) => user?.level ?? []);
  if (levels.length === 0) {
    return null;
  }
  const average = levels.reduce((sum: number, level) => sum + level, 0) / levels.length;
  const level = average.toLocaleString(i18n.t('dates.localeTag'), { maximumFractionDigits: 1 });
  return i18n.t('matchPlayers.averageLevel', { level });
}

/** Formats as "€7" or "€7.50", in the conventions of the app's language. */
export function formatEuros(cents: number): string {
  const fractionDigits = cents % 100 === 0 ? 0 : 2;
  return new Intl.NumberFormat(i18n.t('dates.localeTag'), {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(cents / 100);
}

/** Formats the highest share as "€7 each". */
export function formatCostShare(costCents: number, payerCount: number): string {
  return i18n.t('matchCost.each', { amount: formatEuros(getCostShare(costCents, payerCount, 0)) });
}

/** Formats as "€70 split 10 ways". */
export function formatCostSplit(costCents: number, payerCount: number): string {
  return i18n.t('matchCost.split', { amount: formatEuros(costCents), count: payerCount });
}
