import type { ReactNode } from 'react';

import { ConsoleContent } from '../../../../components/console/ConsoleContent';
import { ConsoleMenu } from '../../../../components/console/ConsoleMenu';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';
import { useTranslation } from '../../../../hooks/useTranslation';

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
