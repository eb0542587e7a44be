import type { Room } from '@cinque/core';
import type { QueryClient } from '@tanstack/react-query';

import { cacheRecord, getRecordQueryKey } from './recordCache';
import type { AppSocket } from './socket';

export interface RoomSubscriptions {
  /** Keeps the socket in `room`, across reconnections, until every caller has run the returned function. */
  subscribeToRoom: (room: Room) => () => void;
}

export function createRoomSubscriptions(socket: AppSocket, queryClient: QueryClient): RoomSubscriptions {
  const subscriptions = new Map<string, { room: Room; subscriberCount: number }>();

  function joinRoom(room: Room, knownVersion?: number): void {
    socket.emit('room.subscribe', { ...room, knownVersion }, (reply) => {
      if (reply.ok) {
        if (reply.data !== null) {
          cacheRecord(queryClient, room.topic, reply.data);
        }
      } else if (reply.status >= 500) {
        // Closing the transport makes Socket.IO reconnect with backoff, which joins every room again.
        socket.io.engine.close();
      } else {
        // The refetch meets the same refusal, which the screen then shows.
        void queryClient.invalidateQueries({ queryKey: getRecordQueryKey(room) });
      }
    });
  }

  socket.on('connect', () => subscriptions.forEach(({ room }) => joinRoom(room)));
  socket.on('room.reset', (room) => {
    if (subscriptions.has(getRoomKey(room))) {
      joinRoom(room);
    }
  });

  return {
    subscribeToRoom(room) {
      const subscription = subscriptions.get(getRoomKey(room)) ?? { room, subscriberCount: 0 };
      subscriptions.set(getRoomKey(room), subscription);
      subscription.subscriberCount += 1;
      if (subscription.subscriberCount === 1 && socket.connected) {
        joinRoom(room, getKnownVersion(queryClient, room));
      }

      return () => {
        subscription.subscriberCount -= 1;
        if (subscription.subscriberCount > 0) {
          return;
        }
        subscriptions.delete(getRoomKey(room));
        if (socket.connected) {
          socket.emit('room.unsubscribe', room, () => undefined);
        }
      };
    },
  };
}

/** An invalidated record has none, because it can lack a change that precedes its version. */
function getKnownVersion(queryClient: QueryClient, room: Room): number | undefined {
  const state = queryClient.getQueryState<{ version: number }>(getRecordQueryKey(room));
  return state?.isInvalidated ? undefined : state?.data?.version;
}

function getRoomKey(room: Room): string {
  return `${room.topic}:${room.id}`;
}
