import type { FixtureReference, Schedule } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../useApi';
import { useApiQuery } from '../useApiQuery';
import { useLiveRecord } from '../useLiveRecord';

export function useSchedule(tournamentId: string): UseQueryResult<Schedule> {
  return useLiveRecord({
    topic: 'schedule',
    id: tournamentId,
    path: `/tournaments/${tournamentId}/schedule`,
  });
}

/** Finds the tournament of a fixture. A link that already names `tournamentId` needs no request. */
export function useFixtureReference(
  id: string,
  tournamentId: string | undefined,
): UseQueryResult<FixtureReference> {
  const api = useApi();
  return useApiQuery({
    queryKey: ['fixture-reference', id],
    queryFn: () => api.get<FixtureReference>(`/fixtures/${id}`),
    initialData: tournamentId === undefined ? undefined : { id, tournamentId },
    staleTime: Infinity,
    meta: { isPersisted: true },
  });
}
