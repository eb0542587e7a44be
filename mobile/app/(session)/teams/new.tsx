import { DEFAULT_SPORT, sportSchema } from '@cinque/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewTeamForm } from '../../../components/teams/NewTeamForm';
import { Screen } from '../../../components/ui/Screen';
import { useAccount } from '../../../hooks/account/useAccount';
import { useTranslation } from '../../../hooks/useTranslation';

export default function NewTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const { sport } = useLocalSearchParams<{ sport?: string }>();
  const preferredSport = useAccount().data?.sports[0];
  const defaultSport = sportSchema.safeParse(sport).data ?? preferredSport ?? DEFAULT_SPORT;

  return (
    <Screen title={t('teams.newTitle')}>
      <NewTeamForm defaultSport={defaultSport} />
    </Screen>
  );
}
