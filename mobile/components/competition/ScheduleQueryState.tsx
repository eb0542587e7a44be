import { type Fixture, isOrganizer, PRE_DRAW_STATUSES, type TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type CompetitionView, useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { useSquadPrefetch } from '../../hooks/scorers/useScorerCandidates';
import { useSession } from '../../hooks/session/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';

export interface LoadedSchedule {
  view: CompetitionView;
  fixtures: Fixture[];
  onRefresh: () => Promise<unknown>;
}

interface ScheduleQueryStateProps {
  tournament: TournamentDetail;
  skeleton?: ReactNode;
  children: (schedule: LoadedSchedule) => ReactNode;
}

/** Renders `children` once the tournament is drawn and its fixtures have loaded. */
export function ScheduleQueryState({ tournament, skeleton, children }: ScheduleQueryStateProps): ReactNode {
  const view = useCompetitionView(tournament);
  const query = useSchedule(tournament.id);
  useSquadPrefetch(view);
  // The empty schedule that was cached before the draw is not shown while the drawn one loads.
  const isOutdated = tournament.status === 'running' && query.data?.fixtures.length === 0;
  const { error, isFetched, refetch } = query;

  return (
    <QueryState
      query={{ data: isOutdated ? undefined : query.data, error, isFetched, refetch }}
      skeleton={skeleton ?? <Skeleton cardHeights={[48]} rowCount={5} />}
    >
      {({ fixtures }) =>
        fixtures.length === 0 ? (
          <NotDrawnState tournament={tournament} />
        ) : (
          children({ view, fixtures, onRefresh: refetch })
        )
      }
    </QueryState>
  );
}

export function NotDrawnState({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isDrawAhead = PRE_DRAW_STATUSES.includes(tournament.status);
  return (
    <ScrollBody>
      <EmptyState
        icon="shuffle"
        title={t('draw.notDrawn')}
        message={isDrawAhead ? t('draw.notDrawnHint') : undefined}
      >
        {isDrawAhead && isOrganizer(tournament, userId) && (
          <Button label={t('draw.open')} onPress={() => router.push(`/tournaments/${tournament.id}/draw`)} />
        )}
      </EmptyState>
    </ScrollBody>
  );
}
