import type { LeaderboardEntry, LeaderboardFilter, OwnRank } from '@cinque/core';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { LeaderboardFilters } from '../../store/leaderboardStore';
import { useApi } from '../useApi';
import { useApiQuery, usePagedQuery } from '../useApiQuery';

export function useLeaderboard(filters: LeaderboardFilters): UseInfiniteQueryResult<LeaderboardEntry[]> {
  const params = toQueryParams(filters);
  return usePagedQuery({
    queryKey: ['leaderboard', params],
    path: '/leaderboard',
    params,
    meta: { isPersisted: true },
  });
}

export function useOwnRank(filters: LeaderboardFilters): UseQueryResult<OwnRank> {
  const api = useApi();
  const params = toQueryParams(filters);
  return useApiQuery({
    queryKey: ['own-rank', params],
    queryFn: () => api.get<OwnRank>('/me/rank', { params }),
    meta: { isPersisted: true },
  });
}

function toQueryParams({ sport, city, radiusKm }: LeaderboardFilters): LeaderboardFilter {
  return { sport: sport ?? undefined, cityId: city?.id, radiusKm };
}
