import type { JoinRequest, MyTeam, TeamDetail, TeamSearchResult } from '@cinque/core';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../session/useSession';
import { useApiQuery, usePagedQuery } from '../useApiQuery';
import { useLiveRecord } from '../useLiveRecord';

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

export function useTeamSearch(name: string): UseInfiniteQueryResult<TeamSearchResult[]> {
  return usePagedQuery({
    queryKey: ['teams', 'search', name],
    path: '/teams',
    params: { name },
  });
}

/** Reads all pending requests for the captain, and the user's own for anyone else. Each change to them is a `team.updated` event. */
export function useJoinRequests(teamId: string): UseQueryResult<JoinRequest[]> {
  const { api, queryClient, socket } = useSession();

  useEffect(() => {
    function refetchRequests(team: TeamDetail): void {
      void queryClient.invalidateQueries({ queryKey: getJoinRequestsQueryKey(team.id) });
    }
    socket.on('team.updated', refetchRequests);
    return () => void socket.off('team.updated', refetchRequests);
  }, [queryClient, socket]);

  return useApiQuery({
    queryKey: getJoinRequestsQueryKey(teamId),
    queryFn: () => api.get<JoinRequest[]>(`/teams/${teamId}/join-requests`),
    meta: { isPersisted: true },
  });
}
