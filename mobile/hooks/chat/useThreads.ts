import type { ThreadStatus, ThreadSummary } from '@cinque/core';
import { focusManager, type UseInfiniteQueryResult, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

import {
  cacheThreadStatus,
  selectThreadStatus,
  THREAD_STATUSES_QUERY_KEY,
  THREADS_QUERY_KEY,
} from '../../services/chat/chatCache';
import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { useApiQuery, usePagedQuery } from '../useApiQuery';

export function useThreads(): UseInfiniteQueryResult<ThreadSummary[]> {
  return usePagedQuery({ queryKey: THREADS_QUERY_KEY, path: '/threads', meta: { isPersisted: true } });
}

/** Returns `select` of the statuses, and renders the caller only when that value changes. */
function useThreadStatuses<Selection>(
  select: (statuses: ThreadStatus[]) => Selection,
  { enabled = true } = {},
): Selection {
  const api = useApi();
  const { data } = useApiQuery({
    queryKey: THREAD_STATUSES_QUERY_KEY,
    queryFn: () => api.get<ThreadStatus[]>('/threads/statuses'),
    select,
    enabled,
    meta: { isPersisted: true },
  });
  return data ?? select([]);
}

export function useThreadStatus(threadId: string): ThreadStatus {
  return useThreadStatuses((statuses) => selectThreadStatus(statuses, threadId));
}

/** For the rows of a list that calls `useThreadStatusRefresh`. It never fetches, so scrolling starts no request. */
export function useCachedThreadStatus(threadId: string): ThreadStatus {
  return useThreadStatuses((statuses) => selectThreadStatus(statuses, threadId), { enabled: false });
}

/** Keeps the cached statuses current without rendering the caller when they change. */
export function useThreadStatusRefresh(): void {
  useThreadStatuses(() => null);
}

export function useIsThreadMuted(threadId: string): boolean {
  return useThreadStatuses((statuses) => selectThreadStatus(statuses, threadId).isMuted);
}

/** Returns the count for the badge of a thread's tab. An open thread has no badge. */
export function useThreadBadgeCount(threadId: string, isOpen: boolean): number {
  return useThreadStatuses((statuses) => (isOpen ? 0 : selectThreadStatus(statuses, threadId).unreadCount));
}

/** Returns the read position at the caller's first render, or null if nothing was unread. */
export function useInitialReadSequence(threadId: string): number | null {
  const { queryClient } = useSession();
  const [{ unreadCount, lastReadSequence }] = useState(() =>
    selectThreadStatus(queryClient.getQueryData(THREAD_STATUSES_QUERY_KEY), threadId),
  );
  return unreadCount > 0 ? lastReadSequence : null;
}

/** Returns the number of unread messages in threads that are not muted. */
export function useUnreadMessageCount(): number {
  return useThreadStatuses((statuses) =>
    statuses.reduce((total, { isMuted, unreadCount }) => total + (isMuted ? 0 : unreadCount), 0),
  );
}

/** Marks a thread read up to `sequence` while its screen is visible. After a failure, the next refetch of the statuses repeats it. */
export function useReadMarker(status: ThreadStatus, sequence: number, isEnabled: boolean): void {
  const { api, queryClient } = useSession();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const { mutate: markRead } = useMutation({
    mutationFn: (readSequence: number) =>
      api.put<ThreadStatus>(`/threads/${status.threadId}/read-position`, { sequence: readSequence }),
    onSuccess: (savedStatus) => cacheThreadStatus(queryClient, savedStatus),
    // Offline, the badge still clears for the messages that the user has just seen.
    onError: () => cacheThreadStatus(queryClient, { ...status, unreadCount: 0 }),
  });

  const hasUnreadMessages = status.unreadCount > 0 && sequence > status.lastReadSequence;
  const shouldMarkRead = isEnabled && isScreenFocused && isAppActive && hasUnreadMessages;
  useEffect(() => {
    if (shouldMarkRead) {
      markRead(sequence);
    }
  }, [shouldMarkRead, sequence, markRead]);
}

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}
