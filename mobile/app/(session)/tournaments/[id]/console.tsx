import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleContent } from '../../../../components/console/ConsoleContent';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';

export default function OrganizerConsoleScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame isForOrganizers title={t('organizerConsole.title')}>
      {(tournament) => <ConsoleContent tournament={tournament} />}
    </TournamentScreenFrame>
  );
}
