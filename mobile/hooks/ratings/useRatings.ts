import type { MatchRatings, PlayedMatchReference, ReceivedComment, SubmitRatingsRequest } from '@cinque/core';
import type { QueryKey, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { getRatingsPath } from '../../utils/playedMatches';
import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery, usePagedQuery } from '../useApiQuery';

export function useMatchRatings(match: PlayedMatchReference): UseQueryResult<MatchRatings> {
  const api = useApi();
  return useApiQuery({
    queryKey: getRatingsQueryKey(match),
    queryFn: () => api.get<MatchRatings>(getRatingsPath(match)),
    meta: { isPersisted: true },
  });
}

export function useSubmitRatings(
  match: PlayedMatchReference,
): ApiMutation<MatchRatings, SubmitRatingsRequest> {
  const { queryClient } = useSession();
  const queryKey = getRatingsQueryKey(match);
  return useApiMutation({
    sendRequest: (api, request) => api.post<MatchRatings>(getRatingsPath(match), request),
    async onSuccess(matchRatings) {
      // A refetch that is in flight may have read the list before these ratings.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, matchRatings);
    },
  });
}

export function useReceivedComments(): UseInfiniteQueryResult<ReceivedComment[]> {
  return usePagedQuery({
    queryKey: ['rating-comments'],
    path: '/me/rating-comments',
    meta: { isPersisted: true },
  });
}

function getRatingsQueryKey({ matchId }: PlayedMatchReference): QueryKey {
  return ['ratings', matchId];
}
