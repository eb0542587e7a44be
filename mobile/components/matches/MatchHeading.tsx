import { DEFAULT_SPORT, getPayerCount } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useTranslation } from '../../hooks/useTranslation';
import { formatCostShare, formatMatchTime, getMatchTitle } from '../../utils/matchTexts';
import { joinFacts } from '../../utils/text';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import type { MatchProps } from './matchProps';
import { MatchStatusBadge } from './MatchStatusBadge';

export function MatchHeading({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { now, phase, isHost, isPlaying, waitlistPosition } = useMatchViewer(match);
  const { title, sport, costCents, level } = match;
  // An untitled match is already named after its sport.
  const sportFact = title !== '' && sport !== DEFAULT_SPORT && t(`sports.${sport}`);
  const costFact =
    costCents !== null && phase !== 'cancelled' && formatCostShare(costCents, getPayerCount(match, now));

  return (
    <>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="title" className="shrink">
            {getMatchTitle(match)}
          </Text>
          <MatchStatusBadge
            phase={phase}
            openSpotCount={match.capacity - match.participants.length}
            waitlistPosition={waitlistPosition}
            isPlaying={isPlaying}
          />
        </View>
        <Text color="foreground-secondary">
          {joinFacts(formatMatchTime(match, now), sportFact, t('levels.number', { level }), costFact)}
        </Text>
      </View>
      {phase === 'cancelled' && <CancellationNotice match={match} isHost={isHost} />}
      {phase === 'ended' && !isHost && <Notice icon="hourglass-outline" message={t('matchScore.awaited')} />}
    </>
  );
}

function CancellationNotice({ match, isHost }: MatchProps & { isHost: boolean }): ReactNode {
  const { t } = useTranslation();
  return match.nextMatchId === null ? (
    <Notice tone="danger" message={t(isHost ? 'matches.ownCancelledNotice' : 'matches.cancelledNotice')} />
  ) : (
    <Notice
      tone="warning"
      message={t(isHost ? 'matchSeries.ownSkippedNotice' : 'matchSeries.skippedNotice')}
    />
  );
}
