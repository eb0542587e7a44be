import { EventEmitter, once } from 'node:events';

import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';

import { logError, type Logger } from '../logger';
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
      errorHandler: (error) => logError(logger, 'socket adapter failed', error),
    }),
  });
  await once(adapterEvents, 'listening');
  // The adapter replays nothing after an outage.
  adapterEvents.on('listening', () => closeTransports(socketServer));
  // The new process may replace one that was killed between a commit and its event.
  socketServer.on('process.started', () => closeTransports(socketServer));
  return socketServer;
}

/** Makes each client reconnect and refetch. `engine.close()` would also refuse every later connection. */
function closeTransports(socketServer: SocketServer): void {
  for (const socket of socketServer.sockets.sockets.values()) {
    socket.conn.close();
  }
}

/** Emits `listening` each time the adapter's LISTEN connection is established; the adapter has no such event. */
function observeAdapterConnection(pool: pg.Pool): EventEmitter {
  const adapterEvents = new EventEmitter();
  pool.on('connect', (client) => {
    client.addListener('newListener', (eventName) => {
      if (eventName === 'notification') {
        // `drain` follows the LISTEN statement.
        client.once('drain', () => adapterEvents.emit('listening'));
        // The adapter never releases a lost connection, which would exhaust the pool.
        client.once('end', () => client.release(true));
      }
    });
  });
  return adapterEvents;
}
