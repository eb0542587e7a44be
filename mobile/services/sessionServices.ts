import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { persistQueryClient, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import type { DeviceAdapters } from '../adapters/deviceAdapters';
import { resetLeaderboardFilters } from '../store/leaderboardStore';
import { useSessionStore } from '../store/sessionStore';
import { type ApiClient, createApiClient } from './apiClient';
import { listenToChatEvents } from './chat/chatEvents';
import { deleteImagesOfRemovedEntries } from './chat/messageChannel';
import { createOutbox, type Outbox } from './outbox';
import { sendOutboxEntry } from './outboxChannels';
import { createCachePersistence, createQueryClient } from './queryCache';
import { createRoomSubscriptions, type RoomSubscriptions } from './roomSubscriptions';
import { clearUnconfirmedEndRequest } from './sessionEnd';
import { type AppSocket, createSocket } from './socket';

interface SessionOptions {
  adapters: DeviceAdapters;
  apiUrl: string;
  token: string;
  userId: string;
}

/** Everything that holds one account's data. It is created and disposed of together, so nothing crosses accounts. */
export interface SessionServices extends SessionOptions {
  api: ApiClient;
  socket: AppSocket;
  queryClient: QueryClient;
  rooms: RoomSubscriptions;
  outbox: Outbox;
}

export function createSessionServices(
  options: SessionOptions,
  onTokenRejected: (services: SessionServices) => void,
): SessionServices {
  const { apiUrl, token, userId } = options;
  function onUnauthenticated(): void {
    onTokenRejected(services);
  }

  const socket = createSocket(apiUrl, token, onUnauthenticated);
  const queryClient = createQueryClient();
  const services: SessionServices = {
    ...options,
    socket,
    queryClient,
    api: createApiClient(apiUrl, { token, onUnauthenticated }),
    rooms: createRoomSubscriptions(socket, queryClient),
    outbox: createOutbox(userId, (entry) => sendOutboxEntry(services, entry)),
  };
  socket.on('connect', services.outbox.sendEntries);
  socket.on('connect', clearUnconfirmedEndRequest);
  listenToChatEvents(services);
  deleteImagesOfRemovedEntries(services);
  return services;
}

/** Restores the cache file and the outbox, then calls `onRestored`. Returns the function that disposes of `services`. */
export function startSessionServices(services: SessionServices, onRestored: () => void): () => void {
  const { adapters, queryClient, outbox, userId } = services;
  const persistence = createCachePersistence(queryClient, adapters.cacheStorage, userId);
  const [stopPersisting, cacheRestored] = persistQueryClient(persistence);
  const unsubscribeFromNetwork = onlineManager.subscribe(outbox.sendEntries);
  // An unreadable cache file rejects after TanStack Query has removed it; the app then starts without one.
  void Promise.allSettled([cacheRestored, outbox.start()]).then(onRestored);

  return () => {
    outbox.stop();
    unsubscribeFromNetwork();
    stopPersisting();
    queryClient.clear();
    // Android also unmounts the app when it destroys the activity; the next launch then needs the cache file.
    if (useSessionStore.getState().session?.token !== services.token) {
      // Saving the empty cache replaces a throttled write, which would recreate a deleted file.
      void persistQueryClientSave(persistence);
      resetLeaderboardFilters();
    }
    // A Retry action would run with this session's client.
    adapters.toast.dismissToast();
  };
}
