import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { AppearanceSettings } from './AppearanceSettings';

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.preferences')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="notifications" tone="warning" />}
          title={t('notifications.title')}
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
