import type { SessionServices } from '../sessionServices';
import { cacheMessage, cacheThreadStatus, countUnreadMessage, THREAD_STATUSES_QUERY_KEY } from './chatCache';

/** Writes the socket's chat events to the query cache, for as long as the socket lives. */
export function listenToChatEvents({ socket, queryClient, userId }: SessionServices): void {
  socket.on('message.new', (message) => {
    void cacheMessage(queryClient, message);
    if (message.event === null && message.sender?.id !== userId) {
      countUnreadMessage(queryClient, message);
    }
  });
  socket.on('message.deleted', (message) => {
    void cacheMessage(queryClient, message);
    void queryClient.invalidateQueries({ queryKey: THREAD_STATUSES_QUERY_KEY });
  });
  socket.on('thread.status', (status) => cacheThreadStatus(queryClient, status));
}
