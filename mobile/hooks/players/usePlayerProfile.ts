import type { PlayerProfile } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../useApi';
import { useApiQuery } from '../useApiQuery';

export function usePlayerProfile(playerId: string): UseQueryResult<PlayerProfile> {
  const api = useApi();
  return useApiQuery({
    queryKey: ['player', playerId],
    queryFn: () => api.get<PlayerProfile>(`/players/${playerId}`),
    meta: { isPersisted: true },
  });
}
