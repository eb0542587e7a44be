import { once } from 'node:events';

import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';

import { logError, type Logger } from '../logger';
import { observeAdapterConnection, recoverLostEvents } from './lostEvents';
import type { SocketServer } from './socketTypes';

const MAX_SOCKET_MESSAGE_BYTES = 32_000;

/** One connection listens and one publishes, so events leave a process in the order of emission. */
export const SOCKET_POOL_SIZE = 2;

/** Creates a Socket.IO server whose events reach other processes through `pool`, which nothing else may use. */
export async function createSocketServer(pool: pg.Pool, logger: Logger): Promise<SocketServer> {
  const adapterEvents = observeAdapterConnection(pool);
  const socketServer: SocketServer = new Server({
    transports: ['websocket'],
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler(error) {
        logError(logger, 'socket adapter failed', error);
        adapterEvents.emit('queryFailed');
      },
    }),
  });
  await once(adapterEvents, 'listening');
  recoverLostEvents(socketServer, pool, adapterEvents);
  return socketServer;
}
