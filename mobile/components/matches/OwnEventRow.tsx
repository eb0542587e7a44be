import { getMatchPhase, type MatchSummary } from '@cinque/core';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDate, formatTimeZoneNote, toLocalDateTime } from '../../utils/dates';
import { getMatchTitle } from '../../utils/matchTexts';
import { getOwnOutcome, isFixture, type OwnEvent } from '../../utils/ownEvents';
import { joinFacts } from '../../utils/text';
import { UpcomingFixtureRow } from '../competition/UpcomingFixtureRow';
import { Badge } from '../ui/Badge';
import { DateTile } from '../ui/DateTile';
import { ListRow } from '../ui/ListRow';
import { MatchStatusBadge } from './MatchStatusBadge';

interface RowOptions {
  /** Omits the month, which a row otherwise names unless it is the current one. */
  isUnderMonthHeading?: boolean;
}

export function OwnEventRow({ event, ...options }: RowOptions & { event: OwnEvent }): ReactNode {
  return isFixture(event) ? <UpcomingFixtureRow fixture={event} /> : <MatchRow {...options} match={event} />;
}

function MatchRow({ match, isUnderMonthHeading }: RowOptions & { match: MatchSummary }): ReactNode {
  const now = useNow();
  const { startsAt, venue } = match;
  const { date, time } = toLocalDateTime(startsAt, venue.timeZone);
  const isMonthImplied = isUnderMonthHeading || isSameMonth(parseISO(date), now);

  return (
    <ListRow
      title={getMatchTitle(match)}
      subtitle={joinFacts(
        !isMonthImplied && formatDate(date, 'MMM yyyy'),
        time,
        formatTimeZoneNote(startsAt, venue),
        venue.name,
      )}
      leading={<DateTile date={date} />}
      trailing={
        match.status === 'finished' ? (
          <ResultBadge match={match} />
        ) : (
          <MatchStatusBadge
            phase={getMatchPhase(match, now)}
            openSpotCount={match.capacity - match.participantCount}
            waitlistPosition={match.waitlistPosition}
          />
        )
      }
      onPress={() => router.push(`/matches/${match.id}`)}
    />
  );
}

/** The score with the user's own side first. */
function ResultBadge({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  const { scoreA, scoreB, ownSide } = match;
  const outcome = getOwnOutcome(match) ?? 'watched';
  const score = ownSide === 'B' ? `${scoreB}–${scoreA}` : `${scoreA}–${scoreB}`;
  return (
    <Badge
      tone={outcome === 'won' ? 'success' : 'neutral'}
      label={t(`matches.outcomes.${outcome}`, { score })}
    />
  );
}
