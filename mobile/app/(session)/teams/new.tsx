import { DEFAULT_SPORT } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewTeamForm } from '../../../components/teams/NewTeamForm';
import { Screen } from '../../../components/ui/Screen';
import { useAccount } from '../../../hooks/account/useAccount';

export default function NewTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const defaultSport = useAccount().data?.sports[0] ?? DEFAULT_SPORT;

  return (
    <Screen title={t('teams.newTitle')}>
      <NewTeamForm defaultSport={defaultSport} />
    </Screen>
  );
}
