import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { AppearanceSettings } from './AppearanceSettings';

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.preferences')}>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title={t('notifications.title')}
          onPress={() => router.push('/settings/notifications')}
        />
        <ListRow
          icon="calendar-outline"
          title={t('calendar.title')}
          subtitle={t('calendar.rowHint')}
          onPress={() => router.push('/settings/calendar')}
        />
      </ListCard>
      <AppearanceSettings />
    </Section>
  );
}
