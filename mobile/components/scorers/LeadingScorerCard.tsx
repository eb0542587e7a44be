import type { TopScorer } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplayName } from '../../utils/text';
import { ProfileLink } from '../players/ProfileLink';
import { Avatar } from '../ui/Avatar';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';

/** Features the first of `scorers`, unless the lead is shared. */
export function LeadingScorerCard({ scorers }: { scorers: TopScorer[] }): ReactNode {
  const { t } = useTranslation();
  const [leader, runnerUp] = scorers;
  if (leader === undefined || leader.goalCount === runnerUp?.goalCount) {
    return null;
  }

  return (
    <PitchCard className="flex-row items-center gap-3 px-4 py-5">
      <ProfileLink user={leader.user}>
        <Avatar user={leader.user} size={64} ringColor="gold" />
      </ProfileLink>
      <View className="flex-1 gap-1">
        <Text variant="label" color="pitch-text">
          {t('scorers.leader')}
        </Text>
        <Text variant="section" color="on-dark" numberOfLines={2}>
          {getDisplayName(leader.user)}
        </Text>
      </View>
      <View className="items-center">
        <Text variant="score" color="on-dark">
          {leader.goalCount}
        </Text>
        <Text variant="meta" color="pitch-text">
          {t('scorers.goalUnit', { count: leader.goalCount })}
        </Text>
      </View>
    </PitchCard>
  );
}
