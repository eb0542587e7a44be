import type { MvpPoll } from '@cinque/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration } from '../../utils/dates';
import { PitchCard } from '../ui/PitchCard';
import { ProgressSegments } from '../ui/ProgressSegments';
import { Text } from '../ui/Text';

export function VotingCountdown({ poll }: { poll: MvpPoll }): ReactNode {
  const { t } = useTranslation();
  const { closesAt, castVoteCount, candidates } = poll;
  const minutesLeft = Math.max(0, differenceInMinutes(closesAt, useNow(), { roundingMethod: 'ceil' }));
  const turnout = t('mvp.turnout', { voteCount: castVoteCount, voterCount: candidates.length });

  return (
    <PitchCard className="gap-2 px-4 py-3">
      <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" color="pitch-highlight">
          {t('mvp.closesIn')}
        </Text>
        <Text variant="title" color="on-dark" isTabular>
          {formatDuration(minutesLeft)}
        </Text>
      </View>
      <ProgressSegments
        isOnPitch
        filledCount={castVoteCount}
        totalCount={candidates.length}
        label={turnout}
      />
      <Text aria-hidden variant="meta" color="pitch-text">
        {turnout}
      </Text>
    </PitchCard>
  );
}
