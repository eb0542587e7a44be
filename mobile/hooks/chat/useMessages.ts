import type { ChatMessage, MessagePage } from '@cinque/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheMessage, getHistoryQueryKey, updateHistory } from '../../services/chat/chatCache';
import {
  getFirstSequence,
  mergeLatestPage,
  mergeOlderPage,
  type ThreadHistory,
  trimToLatestPage,
} from '../../services/chat/threadHistory';
import { useSession } from '../session/useSession';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

/** Reads a thread. Each refetch costs one request for the latest page, however much history is loaded. */
export function useThreadHistory(threadId: string, isMember: boolean): UseQueryResult<ThreadHistory> {
  const { api, queryClient } = useSession();
  const queryKey = getHistoryQueryKey(threadId);

  const query = useApiQuery({
    queryKey,
    enabled: isMember,
    async queryFn() {
      const knownVersion = queryClient.getQueryData<ThreadHistory>(queryKey)?.version;
      const page = await api.get<MessagePage>(`/threads/${threadId}/messages`, { params: { knownVersion } });
      return mergeLatestPage(queryClient.getQueryData(queryKey), page);
    },
    // Structural sharing compares by index, so one new message would copy every other.
    structuralSharing: false,
    meta: { isPersisted: true },
  });

  // Older pages would otherwise stay in memory and in the cache file.
  useEffect(() => () => void updateHistory(queryClient, threadId, trimToLatestPage), [queryClient, threadId]);

  // A former member keeps no copy of the thread.
  useEffect(() => {
    if (!isMember) {
      void queryClient.resetQueries({ queryKey: getHistoryQueryKey(threadId) });
    }
  }, [queryClient, threadId, isMember]);

  return query;
}

export function useOlderMessages(
  threadId: string,
  history: ThreadHistory | undefined,
): { loadOlderMessages: () => void; isLoading: boolean; hasFailed: boolean } {
  const { api, queryClient } = useSession();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (beforeSequence: number) =>
      api.get<MessagePage>(`/threads/${threadId}/messages`, { params: { beforeSequence } }),
    onSuccess: (page, beforeSequence) =>
      updateHistory(queryClient, threadId, (cached) => mergeOlderPage(cached, page, beforeSequence)),
  });

  return {
    loadOlderMessages() {
      if (history?.hasOlderMessages && !isPending) {
        mutate(getFirstSequence(history));
      }
    },
    isLoading: isPending,
    hasFailed: isError,
  };
}

export function useDeleteMessage(): ApiMutation<ChatMessage, string> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api, messageId) => api.delete<ChatMessage>(`/messages/${messageId}`),
    onSuccess: (message) => void cacheMessage(queryClient, message),
  });
}
