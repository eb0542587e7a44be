import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SquadContent } from '../../../../../components/registrations/SquadContent';
import { SquadMenu } from '../../../../../components/registrations/SquadMenu';
import { TournamentScreenFrame } from '../../../../../components/tournaments/TournamentScreenFrame';
import { useTranslation } from '../../../../../hooks/useTranslation';

export default function SquadScreen(): ReactNode {
  const { t } = useTranslation();
  const { registrationId } = useLocalSearchParams<{ registrationId: string }>();

  return (
    <TournamentScreenFrame
      title={t('teams.title')}
      renderAction={(tournament) => <SquadMenu tournament={tournament} registrationId={registrationId} />}
    >
      {(tournament) => <SquadContent tournament={tournament} registrationId={registrationId} />}
    </TournamentScreenFrame>
  );
}
