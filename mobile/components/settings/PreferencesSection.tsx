import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePushPermission } from '../../hooks/notifications/usePush';
import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { AppearanceSettings } from './AppearanceSettings';

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const isPushOff = permission === 'denied' || permission === 'requestable';

  return (
    <Section title={t('settings.preferences')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="notifications" tone="warning" />}
          title={t('notifications.title')}
          subtitle={t(isPushOff ? 'notifications.rowOffHint' : 'notifications.rowHint')}
          onPress={() => router.push('/settings/notifications')}
        />
        <ListRow
          leading={<IconTile icon="calendar" tone="accent" />}
          title={t('calendar.title')}
          subtitle={t('calendar.rowHint')}
          onPress={() => router.push('/settings/calendar')}
        />
      </ListCard>
      <AppearanceSettings />
    </Section>
  );
}
