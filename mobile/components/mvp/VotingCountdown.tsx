import type { MvpPoll } from '@cinque/core';
import clsx from 'clsx';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDuration } from '../../utils/dates';
import { PitchCard } from '../ui/PitchCard';
import { ProgressSegments } from '../ui/ProgressSegments';
import { Text } from '../ui/Text';

/** The time left to vote, and the turnout unless `isCompact`. */
export function VotingCountdown({ poll, isCompact }: { poll: MvpPoll; isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const minutesLeft = Math.max(0, differenceInMinutes(poll.closesAt, useNow(), { roundingMethod: 'ceil' }));

  return (
    <PitchCard className={clsx('gap-2 px-4', isCompact ? 'py-1.5' : 'py-3')}>
      <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" color="pitch-highlight">
          {t('mvp.closesIn')}
        </Text>
        <Text variant={isCompact ? 'body' : 'title'} weight="bold" color="on-dark" isTabular>
          {formatDuration(minutesLeft)}
        </Text>
      </View>
      {!isCompact && <Turnout poll={poll} />}
    </PitchCard>
  );
}

function Turnout({ poll: { castVoteCount, candidates } }: { poll: MvpPoll }): ReactNode {
  const { t } = useTranslation();
  const label = t('mvp.turnout', { voteCount: castVoteCount, voterCount: candidates.length });

  return (
    <>
      <ProgressSegments isOnPitch filledCount={castVoteCount} totalCount={candidates.length} label={label} />
      <Text aria-hidden variant="meta" color="pitch-text">
        {label}
      </Text>
    </>
  );
}
