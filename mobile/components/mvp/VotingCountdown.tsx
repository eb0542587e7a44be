import type { MvpPoll } from '@cinque/core';
import { minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';

export function VotingCountdown({ poll }: { poll: MvpPoll }): ReactNode {
  const { t } = useTranslation();
  const minutesLeft = Math.max(0, differenceInMinutes(poll.closesAt, useNow(), { roundingMethod: 'ceil' }));

  return (
    <PitchCard accessible className="items-center gap-1 p-4">
      <Text variant="label" color="pitch-highlight">
        {t('mvp.closesIn')}
      </Text>
      <View className="flex-row gap-4">
        <CountdownPart value={Math.floor(minutesLeft / minutesInHour)} unit={t('mvp.hoursUnit')} />
        <CountdownPart value={minutesLeft % minutesInHour} unit={t('mvp.minutesUnit')} />
      </View>
      <Text variant="meta" color="pitch-text" className="text-center">
        {t('mvp.turnout', { voteCount: poll.castVoteCount, voterCount: poll.candidates.length })}
      </Text>
    </PitchCard>
  );
}

function CountdownPart({ value, unit }: { value: number; unit: string }): ReactNode {
  return (
    <View className="flex-row items-baseline gap-1">
      <Text variant="headline" color="on-dark" isTabular>
        {String(value).padStart(2, '0')}
      </Text>
      <Text weight="semibold" color="pitch-text">
        {unit}
      </Text>
    </View>
  );
}
