import type { NotificationItem, UnreadNotifications } from '@cinque/core';
import { type UseInfiniteQueryResult, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { HOME_QUERY_KEY } from '../home/useHome';
import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { useApiQuery, usePagedQuery } from '../useApiQuery';
import { useIsOnline } from '../useIsOnline';
import { useTranslation } from '../useTranslation';

const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotifications(): UseInfiniteQueryResult<NotificationItem[]> {
  const { language } = useTranslation();
  return usePagedQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'list', language],
    path: '/notifications',
    params: { language },
    meta: { isPersisted: true },
  });
}

export function useUnreadNotificationCount(): number | undefined {
  const api = useApi();
  return useApiQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'unread'],
    queryFn: () => api.get<UnreadNotifications>('/notifications/unread'),
    meta: { isPersisted: true },
  }).data?.unreadCount;
}

/** Keeps the badge and the list live, and Home too, since most notifications change what it shows. */
export function useNotificationUpdates(): void {
  const { socket, queryClient } = useSession();

  useEffect(() => {
    function refetchQueries(): void {
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
    }
    socket.on('notifications.changed', refetchQueries);
    return () => void socket.off('notifications.changed', refetchQueries);
  }, [socket, queryClient]);
}

/** Marks the shown `notifications` as read. Returns the ids that were unread, which stay highlighted during this visit. */
export function useMarkAsRead(notifications: NotificationItem[]): ReadonlySet<number> {
  const { api, queryClient } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: markAsRead } = useMutation({
    mutationFn: (lastId: number) => api.put('/notifications/read', { lastId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
  });

  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const [newIds, setNewIds] = useState(() => new Set(unreadIds));
  if (unreadIds.some((id) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadIds]));
  }

  const lastUnreadId = unreadIds.length === 0 ? null : Math.max(...unreadIds);
  useEffect(() => {
    if (lastUnreadId !== null && isFocused && isOnline) {
      markAsRead(lastUnreadId);
    }
  }, [lastUnreadId, isFocused, isOnline, markAsRead]);

  return newIds;
}
