import type { TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimetableForm } from '../../../../components/timetable/TimetableForm';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { QueryState } from '../../../../components/ui/QueryState';
import { ScrollBody } from '../../../../components/ui/ScrollBody';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useSchedule } from '../../../../hooks/competition/useSchedule';
import { useSavedTimetable } from '../../../../hooks/timetable/useTimetable';
import { navigateBack } from '../../../../utils/navigation';

export default function TimetableScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame title={t('timetable.title')} isForOrganizers>
      {(tournament) => <TimetableContent tournament={tournament} />}
    </TournamentScreenFrame>
  );
}

function TimetableContent({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const scheduleQuery = useSchedule(tournament.id);
  const timetableQuery = useSavedTimetable(tournament.id);
  const skeleton = <Skeleton cardHeights={[48, 128, 72, 72, 72]} />;

  return (
    <QueryState query={scheduleQuery} skeleton={skeleton}>
      {({ fixtures }) =>
        tournament.status === 'running' && fixtures.some(({ status }) => status === 'pending') ? (
          <QueryState query={timetableQuery} skeleton={skeleton}>
            {({ settings }) => (
              <TimetableForm tournament={tournament} fixtures={fixtures} savedSettings={settings} />
            )}
          </QueryState>
        ) : (
          <ScrollBody>
            <EmptyState
              icon="calendar-outline"
              title={t('timetable.unavailableTitle')}
              message={t('timetable.unavailableMessage')}
            >
              <Button variant="secondary" label={t('common.done')} onPress={navigateBack} />
            </EmptyState>
          </ScrollBody>
        )
      }
    </QueryState>
  );
}
