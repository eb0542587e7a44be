import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import type pg from 'pg';

import type { SocketServer } from './socketTypes';

const RECOVERY_POLL_MS = 500;

/** The adapter replays nothing, so every client that may have missed an event is made to refetch. */
export function recoverLostEvents(
  socketServer: SocketServer,
  pool: pg.Pool,
  adapterEvents: EventEmitter,
): void {
  let isListening = true;
  adapterEvents.on('listenerLost', () => {
    isListening = false;
  });
  adapterEvents.on('listening', () => {
    isListening = true;
    closeTransports(socketServer);
  });
  socketServer.on('events.lost', () => closeTransports(socketServer));

  // A failed query was either publishing an event or fetching the payload of a received one.
  async function handleFailedQueries(): Promise<void> {
    await once(adapterEvents, 'queryFailed');
    while (await waitForDatabase(pool)) {
      socketServer.serverSideEmit('events.lost');
      if (isListening) {
        closeTransports(socketServer);
      }
      await once(adapterEvents, 'queryFailed');
    }
  }
  void handleFailedQueries();
}

/** Resolves with true when `pool` answers a query again, or with false when it has been ended. */
async function waitForDatabase(pool: pg.Pool): Promise<boolean> {
  while (!pool.ending) {
    await setTimeout(RECOVERY_POLL_MS);
    const [probe] = await Promise.allSettled([pool.query('SELECT 1')]);
    if (probe.status === 'fulfilled') {
      return true;
    }
  }
  return false;
}

/** Makes each client reconnect and refetch. `engine.close()` would also refuse every later connection. */
function closeTransports(socketServer: SocketServer): void {
  for (const socket of socketServer.sockets.sockets.values()) {
    socket.conn.close();
  }
}

/** Emits `listening` and `listenerLost` for the adapter's LISTEN connection, and `queryFailed`; the adapter has no such events. */
export function observeAdapterConnection(pool: pg.Pool): EventEmitter {
  const adapterEvents = new EventEmitter();
  pool.on('connect', (client) => {
    client.addListener('newListener', (eventName) => {
      if (eventName === 'notification') {
        // `drain` follows the LISTEN statement.
        client.once('drain', () => adapterEvents.emit('listening'));
        // The adapter never releases a lost connection, which would exhaust the pool.
        client.once('end', () => client.release(true));
        client.once('end', () => adapterEvents.emit('listenerLost'));
      }
    });
  });
  // The adapter calls no `errorHandler` when it fails to publish a payload of more than 8,000 bytes.
  pool.on('release', (error) => {
    if (error instanceof Error) {
      adapterEvents.emit('queryFailed');
    }
  });
  return adapterEvents;
}
