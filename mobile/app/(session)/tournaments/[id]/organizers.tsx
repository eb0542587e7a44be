import type { ReactNode } from 'react';

import { OrganizerList } from '../../../../components/organizers/OrganizerList';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';
import { useTranslation } from '../../../../hooks/useTranslation';

export default function OrganizersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame isForOrganizers title={t('organizers.title')}>
      {(tournament) => <OrganizerList tournament={tournament} />}
    </TournamentScreenFrame>
  );
}
