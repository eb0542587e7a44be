import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OrganizerList } from '../../../../components/organizers/OrganizerList';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';

export default function OrganizersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame isForOrganizers title={t('organizers.title')}>
      {(tournament) => <OrganizerList tournament={tournament} />}
    </TournamentScreenFrame>
  );
}
