import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleContent } from '../../../../components/console/ConsoleContent';
import { ConsoleMenu } from '../../../../components/console/ConsoleMenu';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';

export default function OrganizerConsoleScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame
      isForOrganizers
      title={t('organizerConsole.title')}
      renderAction={(tournament) => <ConsoleMenu tournament={tournament} />}
    >
      {(tournament) => <ConsoleContent tournament={tournament} />}
    </TournamentScreenFrame>
  );
}
