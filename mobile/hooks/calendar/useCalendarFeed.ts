import type { CalendarFeed } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { useTranslation } from '../useTranslation';

const FEED_PATH = '/me/calendar-feed';
const FEED_QUERY_KEY = ['calendar-feed'];

/** The address is a credential, so the query is not persisted. */
export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  const api = useApi();
  return useApiQuery({ queryKey: FEED_QUERY_KEY, queryFn: () => api.get<CalendarFeed>(FEED_PATH) });
}

/** Creates the feed unless it exists, and hands its address to the phone's calendar app. */
export function useSubscribeToCalendarFeed(): ApiMutation<{ url: string }> {
  const { t } = useTranslation();
  const { adapters, queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api) => api.put<{ url: string }>(FEED_PATH),
    onSuccess({ url }) {
      queryClient.setQueryData<CalendarFeed>(FEED_QUERY_KEY, { url });
      // A calendar app subscribes to a webcal address; an https one would be imported once.
      Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
        adapters.toast.showToast({ text: t('calendar.noCalendarApp') }),
      );
    },
  });
}

export function useRevokeCalendarFeed(): ApiMutation<unknown> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api) => api.delete(FEED_PATH),
    onSuccess: () => queryClient.setQueryData<CalendarFeed>(FEED_QUERY_KEY, { url: null }),
  });
}
