import type { Fixture, TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { returnToSchedule } from '../../../../components/competition/fixtureNavigation';
import { ScheduleQueryState } from '../../../../components/competition/ScheduleQueryState';
import { TimetableForm } from '../../../../components/timetable/TimetableForm';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { QueryState } from '../../../../components/ui/QueryState';
import { ScrollBody } from '../../../../components/ui/ScrollBody';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useSavedTimetable } from '../../../../hooks/timetable/useTimetable';
import { useTranslation } from '../../../../hooks/useTranslation';

const SKELETON_HEIGHTS = [52, 194, 76, 76, 76];

export default function TimetableScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame title={t('timetable.title')} isForOrganizers>
      {(tournament) => (
        <ScheduleQueryState tournament={tournament} skeleton={<Skeleton cardHeights={SKELETON_HEIGHTS} />}>
          {({ fixtures }) => <TimetableContent tournament={tournament} fixtures={fixtures} />}
        </ScheduleQueryState>
      )}
    </TournamentScreenFrame>
  );
}

function TimetableContent({
  tournament,
  fixtures,
}: {
  tournament: TournamentDetail;
  fixtures: Fixture[];
}): ReactNode {
  const { t } = useTranslation();
  const timetableQuery = useSavedTimetable(tournament.id);

  if (tournament.status !== 'running' || fixtures.every(({ status }) => status !== 'pending')) {
    return (
      <ScrollBody>
        <EmptyState
          icon="calendar-outline"
          title={t('timetable.unavailableTitle')}
          message={t('timetable.unavailableMessage')}
        >
          <Button
            variant="secondary"
            label={t('draw.viewSchedule')}
            onPress={() => returnToSchedule(tournament.id)}
          />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <QueryState query={timetableQuery} skeleton={<Skeleton cardHeights={SKELETON_HEIGHTS} />}>
      {({ settings }) => (
        <TimetableForm tournament={tournament} fixtures={fixtures} savedSettings={settings} />
      )}
    </QueryState>
  );
}
