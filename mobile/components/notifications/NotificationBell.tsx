import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../../hooks/notifications/useNotifications';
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
