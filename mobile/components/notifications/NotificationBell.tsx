import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useUnreadNotificationCount } from '../../hooks/notifications/useNotifications';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../ui/IconButton';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.title')}
      badgeCount={useUnreadNotificationCount()}
      onPress={() => router.push('/notifications')}
    />
  );
}
