import type { MatchDetail, MatchListQuery, MatchPayments, MatchSummary } from '@cinque/core';
import type { QueryKey, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery, usePagedQuery } from '../useApiQuery';
import { useLiveRecord } from '../useLiveRecord';

export function useMatch(matchId: string): UseQueryResult<MatchDetail> {
  return useLiveRecord({ topic: 'match', id: matchId, path: `/matches/${encodeURIComponent(matchId)}` });
}

export function useOwnMatches(period: MatchListQuery['period']): UseInfiniteQueryResult<MatchSummary[]> {
  return usePagedQuery({
    queryKey: ['own-matches', period],
    path: '/me/matches',
    params: { period },
    meta: { isPersisted: true },
  });
}

export function usePayments(matchId: string): UseQueryResult<MatchPayments> {
  const api = useApi();
  return useApiQuery({
    queryKey: getPaymentsQueryKey(matchId),
    queryFn: () => api.get<MatchPayments>(`/matches/${matchId}/payments`),
    meta: { isPersisted: true },
  });
}

export function useSetPayment(matchId: string, participantId: string): ApiMutation<MatchPayments, boolean> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api, hasPaid) =>
      api.put<MatchPayments>(`/matches/${matchId}/payments/${participantId}`, { hasPaid }),
    // The replies to quick ticks on several rows can arrive out of order, so none is cached.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getPaymentsQueryKey(matchId) }),
  });
}

function getPaymentsQueryKey(matchId: string): QueryKey {
  return ['match-payments', matchId];
}
