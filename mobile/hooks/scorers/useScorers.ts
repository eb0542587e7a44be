import type { Fixture, FixtureScorer, TopScorer } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSchedule } from '../competition/useSchedule';
import { useSession } from '../session/useSession';
import { useApiQuery } from '../useApiQuery';

export function useTopScorers(tournamentId: string): UseQueryResult<TopScorer[]> {
  return useScorerQuery(tournamentId, `/tournaments/${tournamentId}/scorers`);
}

/** Returns undefined until the scorers of a played fixture are loaded. */
export function useFixtureScorers(tournamentId: string, fixture: Fixture): FixtureScorer[] | undefined {
  const isPlayed = fixture.status === 'played';
  const { data } = useScorerQuery<FixtureScorer>(tournamentId, `/fixtures/${fixture.id}/scorers`, isPlayed);
  return isPlayed ? data : [];
}

/** Scorers change only with a result, so each new version of the live schedule refetches them. */
function useScorerQuery<Item>(tournamentId: string, path: string, enabled = true): UseQueryResult<Item[]> {
  const { api, queryClient } = useSession();
  const scheduleVersion = useSchedule(tournamentId).data?.version;
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: ['scorers', path] });
  }, [queryClient, path, scheduleVersion]);

  return useApiQuery({
    queryKey: ['scorers', path],
    queryFn: () => api.get<Item[]>(path),
    meta: { isPersisted: true },
    enabled,
  });
}
