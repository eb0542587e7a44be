import type { CalendarFeed } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

const FEED_PATH = '/me/calendar-feed';
const FEED_QUERY_KEY = ['calendar-feed'];

/** The address is a credential, so the query is not persisted. */
export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  const api = useApi();
  return useApiQuery({ queryKey: FEED_QUERY_KEY, queryFn: () => api.get<CalendarFeed>(FEED_PATH) });
}

export function useEnableCalendarFeed(): ApiMutation<CalendarFeed> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api) => api.put<CalendarFeed>(FEED_PATH),
    onSuccess: (feed) => queryClient.setQueryData(FEED_QUERY_KEY, feed),
  });
}

export function useRevokeCalendarFeed(): ApiMutation<unknown> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api) => api.delete(FEED_PATH),
    onSuccess: () => queryClient.setQueryData<CalendarFeed>(FEED_QUERY_KEY, { url: null }),
  });
}
