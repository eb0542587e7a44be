import type { ClientToServerEvents, ServerToClientEvents } from '@cinque/core';
import { io, type Socket } from 'socket.io-client';
import * as z from 'zod';

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

const unauthenticatedErrorSchema = z.object({ data: z.object({ code: z.literal('UNAUTHENTICATED') }) });

/** Creates a socket that is not connected yet. */
export function createSocket(apiUrl: string, token: string, onUnauthenticated: () => void): AppSocket {
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket: AppSocket = io(origin, {
    path: pathname,
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });

  socket.on('connect_error', (error) => {
    if (unauthenticatedErrorSchema.safeParse(error).success) {
      onUnauthenticated();
    }
  });
  return socket;
}
