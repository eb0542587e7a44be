import type { ChatMessage, ThreadStatus } from '@cinque/core';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { mergeMessage, type ThreadHistory } from './threadHistory';

export const THREADS_QUERY_KEY = ['chat', 'threads'];
export const THREAD_STATUSES_QUERY_KEY = ['chat', 'statuses'];
export const HISTORIES_QUERY_KEY = ['chat', 'history'];

export function getHistoryQueryKey(threadId: string): QueryKey {
  return [...HISTORIES_QUERY_KEY, threadId];
}

/** Returns the updated history, or undefined if none is cached. */
export function updateHistory(
  queryClient: QueryClient,
  threadId: string,
  update: (history: ThreadHistory) => ThreadHistory,
): ThreadHistory | undefined {
  return queryClient.setQueryData<ThreadHistory>(
    getHistoryQueryKey(threadId),
    (history) => history && update(history),
  );
}

/** Caches a sent or deleted message. If it reveals a gap in the open thread, fetches the missing changes. */
export async function cacheMessage(queryClient: QueryClient, message: ChatMessage): Promise<void> {
  function mergeWithoutGap(): boolean {
    const history = updateHistory(queryClient, message.threadId, (cached) => mergeMessage(cached, message));
    return history !== undefined && history.version >= message.version;
  }
  function refetchHistory(): Promise<void> {
    return queryClient.invalidateQueries(
      { queryKey: getHistoryQueryKey(message.threadId) },
      { cancelRefetch: false },
    );
  }

  void queryClient.invalidateQueries({ queryKey: THREADS_QUERY_KEY });
  if (mergeWithoutGap()) {
    return;
  }
  await refetchHistory();
  // The refetch may have joined a request that started before `message` existed.
  if (!mergeWithoutGap()) {
    await refetchHistory();
  }
}

/** The server lists no status for a thread that is read and not muted. */
export function selectThreadStatus(statuses: ThreadStatus[] | undefined, threadId: string): ThreadStatus {
  return (
    statuses?.find((status) => status.threadId === threadId) ?? {
      threadId,
      version: 0,
      lastReadSequence: 0,
      unreadCount: 0,
      isMuted: false,
    }
  );
}

/** Caches `status`, or refetches the statuses if a later message has been counted since it was computed. */
export function cacheThreadStatus(queryClient: QueryClient, status: ThreadStatus): void {
  const statuses = queryClient.getQueryData<ThreadStatus[]>(THREAD_STATUSES_QUERY_KEY) ?? [];
  const isCurrent = status.version >= selectThreadStatus(statuses, status.threadId).version;
  if (isCurrent) {
    queryClient.setQueryData(THREAD_STATUSES_QUERY_KEY, [
      ...statuses.filter(({ threadId }) => threadId !== status.threadId),
      status,
    ]);
  }
  // A reply in flight may predate `status` and would overwrite it.
  if (!isCurrent || queryClient.isFetching({ queryKey: THREAD_STATUSES_QUERY_KEY }) > 0) {
    void queryClient.invalidateQueries({ queryKey: THREAD_STATUSES_QUERY_KEY });
  }
}

/** Counts `message` as unread on the phone, so that a message to 500 members causes no 500 requests. */
export function countUnreadMessage(queryClient: QueryClient, { threadId, sequence }: ChatMessage): void {
  const status = selectThreadStatus(queryClient.getQueryData(THREAD_STATUSES_QUERY_KEY), threadId);
  cacheThreadStatus(queryClient, {
    ...status,
    version: sequence,
    lastReadSequence:
      status.unreadCount === 0 ? Math.max(status.lastReadSequence, sequence - 1) : status.lastReadSequence,
    unreadCount: sequence > status.version ? status.unreadCount + 1 : status.unreadCount,
  });
}
