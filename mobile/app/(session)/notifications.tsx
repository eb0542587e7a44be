import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NotificationList } from '../../components/notifications/NotificationList';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { useMarkAsRead, useNotifications } from '../../hooks/notifications/useNotifications';
import { useTranslation } from '../../hooks/useTranslation';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotifications();
  const newIds = useMarkAsRead(query.data ?? []);

  return (
    <Screen
      title={t('notifications.title')}
      action={
        <IconButton
          icon="options-outline"
          label={t('notifications.settings')}
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={
          <Skeleton rowCount={7}>
            <SkeletonBlock className="h-5 w-20" />
          </Skeleton>
        }
      >
        {(notifications) => <NotificationList notifications={notifications} newIds={newIds} query={query} />}
      </QueryState>
    </Screen>
  );
}
