import type { PushPreferences } from '@cinque/core';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { PushPermission } from '../../adapters/push';
import { usePendingRouteStore } from '../../store/pendingRouteStore';
import { useSettingsStore } from '../../store/settingsStore';
import { useSession } from '../session/useSession';
import { useAdapters } from '../useAdapters';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

const PERMISSION_QUERY_KEY = ['push', 'permission'];
const DEVICE_QUERY_KEY = ['push', 'device'];
const PREFERENCES_QUERY_KEY = ['push', 'preferences'];

/** The query refetches on each return to the foreground, so a change in the phone's settings is noticed. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useAdapters();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => push.getPermission() }).data;
}

/** Returns the function that shows the system's permission prompt. */
export function useRequestPushPermission(): () => void {
  const { adapters, queryClient } = useSession();
  const { mutate } = useMutation({
    mutationFn: () => adapters.push.requestPermission(),
    onSuccess(permission) {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
      useSettingsStore.setState({ hasAnsweredPushOffer: true });
    },
  });
  return () => mutate();
}

/** Uploads the device token at each launch and when it changes. As queries, failed steps repeat on reconnect. */
export function usePushRegistration(): void {
  const { adapters, api, queryClient } = useSession();
  const { push } = adapters;
  const isGranted = usePushPermission() === 'granted';

  const { data: device } = useQuery({
    queryKey: DEVICE_QUERY_KEY,
    queryFn: () => push.register(),
    enabled: isGranted,
    staleTime: Infinity,
  });
  useQuery({
    queryKey: ['push', 'registration', device],
    queryFn: () => api.put('/me/push-device', device).then(() => null),
    enabled: isGranted && device !== undefined,
    staleTime: Infinity,
  });
  useEffect(
    () => push.onTokenChange((changedDevice) => queryClient.setQueryData(DEVICE_QUERY_KEY, changedDevice)),
    [push, queryClient],
  );
}

/** Opens the screen of a tapped push, and suppresses the banner of a push about the visible screen. */
export function usePushRouting(): void {
  const { push } = useAdapters();
  const pathname = usePathname();
  const { tab } = useGlobalSearchParams<{ tab?: string }>();
  const isVisible = useEffectEvent((route: string) => route === (tab ? `${pathname}?tab=${tab}` : pathname));

  useEffect(() => push.onReceive((route) => ({ shouldShowBanner: !isVisible(route) })), [push]);
  useEffect(() => push.onTap((href) => usePendingRouteStore.setState({ route: { href } })), [push]);
}

export function usePushPreferences(): UseQueryResult<PushPreferences> {
  const api = useApi();
  return useApiQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: () => api.get<PushPreferences>('/me/push-preferences'),
    meta: { isPersisted: true },
  });
}

export function useSavePushPreferences(): ApiMutation<PushPreferences, Partial<PushPreferences>> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api, changes) => api.put<PushPreferences>('/me/push-preferences', changes),
    // Only `changes` is applied, because the replies for two toggles can arrive out of order.
    onSuccess: (reply, changes) =>
      queryClient.setQueryData<PushPreferences>(PREFERENCES_QUERY_KEY, (preferences = reply) => ({
        ...preferences,
        ...changes,
      })),
  });
}
