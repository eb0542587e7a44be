import { getMatchPhase, type MatchSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../hooks/useNow';
import { formatDate, formatTimeZoneNote, toLocalDateTime } from '../../utils/dates';
import { getMatchTitle } from '../../utils/matchTexts';
import { joinFacts } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { DateTile } from '../ui/DateTile';
import { ListRow } from '../ui/ListRow';
import { MatchStatusBadge } from './MatchStatusBadge';

const OUTCOME_TONES = { won: 'success', drawn: 'neutral', lost: 'neutral', watched: 'neutral' } as const;

export function MatchRow({ match }: { match: MatchSummary }): ReactNode {
  const now = useNow();
  const { startsAt, venue } = match;
  const { date, time } = toLocalDateTime(startsAt, venue.timeZone);
  const month = formatDate(date, 'MMM yyyy');
  const currentMonth = formatDate(toLocalDateTime(now, venue.timeZone).date, 'MMM yyyy');

  return (
    <ListRow
      title={getMatchTitle(match)}
      subtitle={joinFacts(
        month !== currentMonth && month,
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
  const outcome = getOutcome(match);
  const score = ownSide === 'B' ? `${scoreB}–${scoreA}` : `${scoreA}–${scoreB}`;
  return <Badge tone={OUTCOME_TONES[outcome]} label={t(`matches.outcomes.${outcome}`, { score })} />;
}

function getOutcome({ scoreA, scoreB, ownSide }: MatchSummary): keyof typeof OUTCOME_TONES {
  if (ownSide === null || ownSide === 'none' || scoreA === null || scoreB === null) {
    return 'watched';
  }
  if (scoreA === scoreB) {
    return 'drawn';
  }
  const winningSide = scoreA > scoreB ? 'A' : 'B';
  return ownSide === winningSide ? 'won' : 'lost';
}
