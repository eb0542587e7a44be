import type { Invite, JoinRequest, OwnTeam, TeamDetail, TeamHistory, TeamSearchResult } from '@cinque/core';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../useApi';
import { useApiQuery, usePagedQuery } from '../useApiQuery';
import { useLiveRecord } from '../useLiveRecord';
import { useRefetchOnEvent } from '../useRefetchOnEvent';

/** The prefix of the keys of a team's queries that depend on the viewer. */
export function getTeamQueryKey(teamId: string): string[] {
  return ['teams', teamId];
}

export function useTeam(teamId: string): UseQueryResult<TeamDetail> {
  return useLiveRecord({ topic: 'team', id: teamId, path: `/teams/${teamId}` });
}

export function useOwnTeams(): UseQueryResult<OwnTeam[]> {
  const api = useApi();
  return useApiQuery({
    queryKey: ['teams', 'mine'],
    queryFn: () => api.get<OwnTeam[]>('/me/teams'),
    meta: { isPersisted: true },
  });
}

/** Follows the results of whichever schedule the screen shows. */
export function useTeamHistory(teamId: string): UseQueryResult<TeamHistory> {
  const api = useApi();
  const query = useApiQuery({
    queryKey: [...getTeamQueryKey(teamId), 'history'],
    queryFn: () => api.get<TeamHistory>(`/teams/${teamId}/history`),
    meta: { isPersisted: true },
  });
  useRefetchOnEvent('fixtures.changed', query.refetch);
  return query;
}

/** For members only. Replacing the code is a `team.updated` event. */
export function useTeamInvite(teamId: string): UseQueryResult<Invite> {
  const api = useApi();
  const query = useApiQuery({
    queryKey: [...getTeamQueryKey(teamId), 'invite'],
    queryFn: () => api.get<Invite>(`/teams/${teamId}/invite`),
    meta: { isPersisted: true },
  });
  useRefetchOnEvent('team.updated', query.refetch);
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
  const api = useApi();
  const query = useApiQuery({
    queryKey: [...getTeamQueryKey(teamId), 'join-requests'],
    queryFn: () => api.get<JoinRequest[]>(`/teams/${teamId}/join-requests`),
    meta: { isPersisted: true },
  });
  useRefetchOnEvent('team.updated', query.refetch);
  return query;
}
