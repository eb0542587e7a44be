import {
  getRatingDeadline,
  isRatingOpen,
  type MatchSide,
  type PlayedMatch,
  type PlayedMatchReference,
  type Ratee,
  RATING_WINDOW_DAYS,
} from '@cinque/core';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { i18n } from '../locales/i18n';

export type TeamNames = Partial<Pick<PlayedMatch, 'teamAName' | 'teamBName'>>;

export function getPlayedMatchPath({ matchType, matchId }: PlayedMatchReference): string {
  return matchType === 'match' ? `/matches/${matchId}` : `/fixtures/${matchId}`;
}

/** Returns the path of both the API resource and the screen. */
export function getRatingsPath(match: PlayedMatchReference): string {
  return `${getPlayedMatchPath(match)}/ratings`;
}

/** Returns the team's name in a fixture, and "Whites" or "Bibs" in a casual match. */
export function getSideName(teamNames: TeamNames, side: MatchSide): string {
  const teamName = side === 'none' ? null : teamNames[`team${side}Name`];
  return teamName ?? i18n.t(`matches.sides.${side}`);
}

/** Formats as "6 days left to rate", "Last day to rate" or "Rating has closed". */
export function describeRatingWindow(finishedAt: string, now: Date): string {
  if (!isRatingOpen(finishedAt, now)) {
    return i18n.t('ratings.closed');
  }
  const dayCount = Math.ceil(
    differenceInMilliseconds(getRatingDeadline(finishedAt), now) / millisecondsInDay,
  );
  // `now` can be earlier than the server's `finishedAt`.
  return i18n.t('ratings.daysLeft', { count: Math.min(dayCount, RATING_WINDOW_DAYS) });
}

/** Formats as "2 of 9 rated". */
export function describeRatingProgress(ratees: Ratee[]): string {
  const ratedCount = ratees.filter(({ ownRating }) => ownRating !== null).length;
  return i18n.t('ratings.progress', { ratedCount, totalCount: ratees.length });
}
