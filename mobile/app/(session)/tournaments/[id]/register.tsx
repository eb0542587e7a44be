import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RegisterTeamForm } from '../../../../components/registrations/RegisterTeamForm';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';

export default function RegisterTeamScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame title={t('registrations.registerTitle')}>
      {(tournament) => <RegisterTeamForm tournament={tournament} />}
    </TournamentScreenFrame>
  );
}
