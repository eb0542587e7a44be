import type { FixtureReference } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTournament } from '../../hooks/tournaments/useTournaments';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { returnToSchedule } from './fixtureNavigation';
import { FixtureDetail } from './FixtureDetail';
import { ScheduleQueryState } from './ScheduleQueryState';

/** Shows a fixture from the live schedule of its tournament. */
export function FixtureLoader({
  id,
  tournamentId,
  skeleton,
}: FixtureReference & { skeleton: ReactNode }): ReactNode {
  return (
    <QueryState query={useTournament(tournamentId)} skeleton={skeleton}>
      {(tournament) => (
        <ScheduleQueryState tournament={tournament} skeleton={skeleton}>
          {({ fixtures, ...props }) => {
            const fixture = fixtures.find((candidate) => candidate.id === id);
            return fixture ? (
              <FixtureDetail {...props} fixture={fixture} />
            ) : (
              <MissingFixture tournamentId={tournamentId} />
            );
          }}
        </ScheduleQueryState>
      )}
    </QueryState>
  );
}

function MissingFixture({ tournamentId }: { tournamentId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState icon="calendar-outline" title={t('errors.FIXTURE_NOT_FOUND')}>
        <Button
          variant="secondary"
          label={t('fixtures.fullSchedule')}
          onPress={() => returnToSchedule(tournamentId)}
        />
      </EmptyState>
    </ScrollBody>
  );
}
