import type { TopScorer, TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { ProfileLink } from '../players/ProfileLink';
import { Avatar } from '../ui/Avatar';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';

/** Features the first of `scorers`, unless the lead is shared. */
export function LeadingScorerCard({
  tournament,
  scorers,
}: {
  tournament: TournamentDetail;
  scorers: TopScorer[];
}): ReactNode {
  const { t } = useTranslation();
  const [leader, runnerUp] = scorers;
  if (leader === undefined || leader.goalCount === runnerUp?.goalCount) {
    return null;
  }

  return (
    <PitchCard className="gap-3 p-4">
      <CourtBackdrop sport={tournament.sport} />
      <View className="flex-row items-center justify-between gap-3">
        <ProfileLink user={leader.user}>
          <Avatar user={leader.user} size={64} ringColor="gold" />
        </ProfileLink>
        <View accessible className="flex-row items-baseline gap-1.5">
          <Text variant="score" color="on-dark">
            {leader.goalCount}
          </Text>
          <Text color="pitch-text">{t('scorers.goalUnit', { count: leader.goalCount })}</Text>
        </View>
      </View>
      <View accessible className="gap-0.5">
        <Text variant="label" color="pitch-highlight">
          {t('scorers.leader')}
        </Text>
        <Text variant="title" color="on-dark">
          {getDisplayName(leader.user)}
        </Text>
        <Text variant="compact" color="pitch-text">
          {tournament.teams.find(({ id }) => id === leader.teamId)?.name}
        </Text>
      </View>
    </PitchCard>
  );
}
