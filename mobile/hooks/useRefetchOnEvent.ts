import type { ServerToClientEvents } from '@cinque/core';
import { useEffect } from 'react';

import { useSession } from './session/useSession';

/** Keeps current a query whose data depends on the viewer, so that no event can carry it. */
export function useRefetchOnEvent(
  eventName: keyof ServerToClientEvents,
  refetch: () => Promise<unknown>,
): void {
  const { socket } = useSession();

  useEffect(() => {
    function refetchQuery(): void {
      void refetch();
    }
    socket.on(eventName, refetchQuery);
    return () => void socket.off(eventName, refetchQuery);
  }, [socket, eventName, refetch]);
}
