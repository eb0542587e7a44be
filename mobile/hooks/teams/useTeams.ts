import type { JoinRequest, MyTeam, TeamDetail, TeamHistory, TeamSearchResult } from '@cinque/core';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../session/useSession';
import { useApiQuery, usePagedQuery } from '../useApiQuery';
import { useLiveRecord } from '../useLiveRecord';
import { useRefetchOnEvent } from '../useRefetchOnEvent';

export function getJoinRequestsQueryKey(teamId: string): string[] {
  return ['teams', teamId, 'join-requests'];
}

export function useTeam(teamId: string): UseQueryResult<TeamDetail> {
  return useLiveRecord({ topic: 'team', id: teamId, path: `/teams/${teamId}` });
}

export function useMyTeams(): UseQueryResult<MyTeam[]> {
  const { api } = useSession();
  return useApiQuery({
    queryKey: ['teams', 'mine'],
    queryFn: () => api.get<MyTeam[]>('/me/teams'),
    meta: { isPersisted: true },
  });
}

/** Follows the results of whichever schedule the screen shows. */
export function useTeamHistory(teamId: string): UseQueryResult<TeamHistory> {
  const { api } = useSession();
  const query = useApiQuery({
    queryKey: ['teams', teamId, 'history'],
    queryFn: () => api.get<TeamHistory>(`/teams/${teamId}/history`),
    meta: { isPersisted: true },
  });
  useRefetchOnEvent('fixtures.changed', query.refetch);
  return query;
}

export function useTeamSearch(name: string): UseInfiniteQueryResult<TeamSearchResult[]> {
  return usePagedQuery({
    queryKey: ['teams', 'search', name],
    path: '/teams',
    params: { name },
  });
}

/** Reads all pending requests for the captain, and the user's own for anyone else. Each change to them is a `team.updated` event. */
export function useJoinRequests(teamId: string): UseQueryResult<JoinRequest[]> {
  const { api } = useSession();
  const query = useApiQuery({
    queryKey: getJoinRequestsQueryKey(teamId),
    queryFn: () => api.get<JoinRequest[]>(`/teams/${teamId}/join-requests`),
    meta: { isPersisted: true },
  });
  useRefetchOnEvent('team.updated', query.refetch);
  return query;
}
