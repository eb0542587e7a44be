import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RegisterTeamForm } from '../../../../components/registrations/RegisterTeamForm';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';
import { useTranslation } from '../../../../hooks/useTranslation';

export default function RegisterTeamScreen(): ReactNode {
  const { t } = useTranslation();
  const { teamId } = useLocalSearchParams<{ teamId?: string }>();
  return (
    <TournamentScreenFrame title={t('registrations.registerTitle')}>
      {(tournament) => <RegisterTeamForm tournament={tournament} defaultTeamId={teamId} />}
    </TournamentScreenFrame>
  );
}
