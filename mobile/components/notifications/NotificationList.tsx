import type { NotificationItem } from '@cinque/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeDate, getPhoneTimeZone, toLocalDateTime } from '../../utils/dates';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';
import { VirtualList } from '../ui/VirtualList';
import { NotificationRow } from './NotificationRow';
import { PushOffer } from './PushOffer';

interface NotificationListProps {
  notifications: NotificationItem[];
  newIds: ReadonlySet<number>;
  query: UseInfiniteQueryResult<NotificationItem[]>;
}

/** The notifications, newest first, in one card per day. */
export function NotificationList({ notifications, newIds, query }: NotificationListProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = getPhoneTimeZone();

  function getDate(notification: NotificationItem): string {
    return toLocalDateTime(notification.createdAt, timeZone).date;
  }

  function isOnDate(notification: NotificationItem | undefined, date: string): boolean {
    return notification !== undefined && getDate(notification) === date;
  }

  if (notifications.length === 0) {
    return (
      <ScrollBody onRefresh={query.refetch}>
        <EmptyState
          icon="notifications-outline"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        >
          <Button icon="add" label={t('home.createMatch')} onPress={() => router.push('/matches/new')} />
        </EmptyState>
      </ScrollBody>
    );
  }

  return (
    <VirtualList
      data={notifications}
      keyExtractor={(notification) => String(notification.id)}
      paging={query}
      onRefresh={query.refetch}
      ListHeaderComponent={<PushOffer className="mb-4" />}
      renderItem={({ item, index }) => {
        const date = getDate(item);
        const isFirst = !isOnDate(notifications[index - 1], date);
        return (
          <>
            {isFirst && (
              <Text role="heading" variant="section" className={index === 0 ? 'pb-2' : 'pb-2 pt-5'}>
                {formatRelativeDate(date, timeZone, now)}
              </Text>
            )}
            <CardSegment isFirst={isFirst} isLast={!isOnDate(notifications[index + 1], date)}>
              <NotificationRow notification={item} isNew={newIds.has(item.id)} />
            </CardSegment>
          </>
        );
      }}
    />
  );
}
