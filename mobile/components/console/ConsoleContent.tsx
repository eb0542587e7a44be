import { ACTIVE_TOURNAMENT_STATUSES, PRE_DRAW_STATUSES, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { DrawRow } from '../draw/DrawRow';
import { ReplacementsCard } from '../registrations/ReplacementsCard';
import { DelayRow, TimetableRow } from '../timetable/TimetableRows';
import { ListCard } from '../ui/Card';
import { ScrollBody } from '../ui/ScrollBody';
import { CloseTournamentRow } from './CloseTournament';
import { EndedState } from './EndedState';
import { NextResultsSection } from './NextResults';
import { NextStepFooter } from './NextStepFooter';
import { ProgressCard } from './ProgressCard';
import { RegistrationsSection } from './RegistrationsSection';
import { DocumentsRow, OrganizersRow, RulebookRow } from './SetupRows';

export function ConsoleContent({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const refetchActiveQueries = useRefetchActiveQueries();
  const { status } = tournament;
  const isActive = ACTIVE_TOURNAMENT_STATUSES.includes(status);
  const hasRegistrations =
    PRE_DRAW_STATUSES.includes(status) || (status === 'running' && tournament.pendingRegistrationCount > 0);
  const hasDocuments = tournament.isOfficial && (status === 'registration' || status === 'running');

  return (
    <>
      <ScrollBody onRefresh={refetchActiveQueries}>
        <ProgressCard tournament={tournament} />
        {hasRegistrations && <RegistrationsSection tournament={tournament} />}
        {status === 'running' && <NextResultsSection tournament={tournament} />}
        {!isActive && <EndedState tournament={tournament} />}
        <ListCard>
          {status === 'running' && <DelayRow tournament={tournament} />}
          {status === 'running' && <TimetableRow tournament={tournament} />}
          {isActive && <DrawRow tournament={tournament} />}
          {hasDocuments && <DocumentsRow tournament={tournament} />}
          {(isActive || tournament.rulebook) && <RulebookRow tournament={tournament} />}
          <OrganizersRow tournament={tournament} />
          {status === 'running' && <CloseTournamentRow tournament={tournament} />}
        </ListCard>
        {status === 'running' && <ReplacementsCard tournament={tournament} />}
      </ScrollBody>
      <NextStepFooter tournament={tournament} />
    </>
  );
}
