import type {
  DelayFixturesRequest,
  FixtureChanges,
  MoveFixtureRequest,
  SavedTimetable,
  TimetableSettings,
} from '@cinque/core';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import { cacheFixtureChanges } from '../../services/scheduleCache';
import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export function useSavedTimetable(tournamentId: string): UseQueryResult<SavedTimetable> {
  const api = useApi();
  return useApiQuery({
    queryKey: getTimetableQueryKey(tournamentId),
    queryFn: () => api.get<SavedTimetable>(`/tournaments/${tournamentId}/timetable`),
    meta: { isPersisted: true },
  });
}

export function useSaveTimetable(tournamentId: string): ApiMutation<FixtureChanges, TimetableSettings> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api, settings) =>
      api.put<FixtureChanges>(`/tournaments/${tournamentId}/timetable`, settings),
    onSuccess(changes, settings) {
      cacheFixtureChanges(queryClient, changes);
      queryClient.setQueryData<SavedTimetable>(getTimetableQueryKey(tournamentId), { settings });
    },
  });
}

export function useMoveFixture(fixtureId: string): ApiMutation<FixtureChanges, MoveFixtureRequest> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api, request) => api.put<FixtureChanges>(`/fixtures/${fixtureId}/booking`, request),
    onSuccess: (changes) => cacheFixtureChanges(queryClient, changes),
  });
}

export function useDelayFixtures(tournamentId: string): ApiMutation<FixtureChanges, DelayFixturesRequest> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api, request) => api.post<FixtureChanges>(`/tournaments/${tournamentId}/delays`, request),
    onSuccess: (changes) => cacheFixtureChanges(queryClient, changes),
  });
}

function getTimetableQueryKey(tournamentId: string): QueryKey {
  return ['timetable', tournamentId];
}
