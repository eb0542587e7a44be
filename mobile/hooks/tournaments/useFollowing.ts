import type { TournamentFollowing } from '@cinque/core';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export function useFollowing(tournamentId: string): UseQueryResult<TournamentFollowing> {
  const api = useApi();
  return useApiQuery({
    queryKey: getFollowingQueryKey(tournamentId),
    queryFn: () => api.get<TournamentFollowing>(`/tournaments/${tournamentId}/following`),
    meta: { isPersisted: true },
  });
}

export function useSetFollowing(tournamentId: string): ApiMutation<TournamentFollowing, TournamentFollowing> {
  const { queryClient } = useSession();
  const queryKey = getFollowingQueryKey(tournamentId);
  return useApiMutation({
    sendRequest: (api, request) =>
      api.put<TournamentFollowing>(`/tournaments/${tournamentId}/following`, request),
    async onSuccess(following) {
      // A refetch that is in flight may have read the previous value.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, following);
    },
  });
}

function getFollowingQueryKey(tournamentId: string): QueryKey {
  return ['tournament-following', tournamentId];
}
