import type { Home } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { useApiQuery } from '../useApiQuery';

export const HOME_QUERY_KEY = ['home'];

export function useHome(): UseQueryResult<Home> {
  const api = useApi();
  return useApiQuery({
    queryKey: HOME_QUERY_KEY,
    queryFn: () => api.get<Home>('/home'),
    meta: { isPersisted: true },
  });
}

/** Refetches Home whenever the match `matchId` changes. */
export function useHomeMatchUpdates(matchId: string): void {
  const { queryClient, rooms, socket } = useSession();

  useEffect(() => {
    function refetchHome({ id }: { id: string }): void {
      if (id === matchId) {
        void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
      }
    }
    const unsubscribe = rooms.subscribeToRoom({ topic: 'match', id: matchId });
    socket.on('match.updated', refetchHome).on('room.reset', refetchHome);
    return () => {
      socket.off('match.updated', refetchHome).off('room.reset', refetchHome);
      unsubscribe();
    };
  }, [queryClient, rooms, socket, matchId]);
}
