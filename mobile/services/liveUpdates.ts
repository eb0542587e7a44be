import { TOPIC_NAMES, type TopicName, type TopicRecords } from '@cinque/core';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { cacheRecord } from './recordCache';
import { cacheFixtureChanges } from './scheduleCache';
import type { AppSocket } from './socket';

const POLL_INTERVAL_MS = 5000;

/** Keeps the query cache current: by socket events, and by REST polling while the socket is down. Returns the function that stops it. */
export function startLiveUpdates(socket: AppSocket, queryClient: QueryClient): () => void {
  function refetchVisibleQueries(): void {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  function reconnectWithoutBackoff(isAvailable: boolean): void {
    if (isAvailable && !socket.connected) {
      socket.disconnect().connect();
    }
  }

  for (const topic of TOPIC_NAMES) {
    socket.on(`${topic}.updated`, (record: TopicRecords[TopicName]) =>
      cacheRecord(queryClient, topic, record),
    );
  }
  socket.on('fixtures.changed', (changes) => cacheFixtureChanges(queryClient, changes));
  // The server replays nothing that was emitted while the socket was down.
  socket.on('connect', refetchVisibleQueries).connect();

  const unsubscribeFromNetwork = onlineManager.subscribe(reconnectWithoutBackoff);
  const unsubscribeFromFocus = focusManager.subscribe(reconnectWithoutBackoff);
  const pollTimer = setInterval(() => {
    if (socket.connected || !onlineManager.isOnline() || !focusManager.isFocused()) {
      return;
    }
    refetchVisibleQueries();
    // Socket.IO stops reconnecting after the server refuses a handshake or closes the socket.
    if (!socket.active) {
      socket.connect();
    }
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(pollTimer);
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    socket.disconnect();
  };
}
