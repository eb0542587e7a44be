import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppearanceSettings } from '../../../components/settings/AppearanceSettings';
import { SignOutRow } from '../../../components/settings/SignOutRow';
import { ListCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { useAccount } from '../../../hooks/account/useAccount';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useAccount();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <ListCard>
          <ListRow
            title={t('profile.editTitle')}
            subtitle={account?.email}
            leading={<Icon name="person-outline" color="foreground-muted" />}
            onPress={() => router.push('/settings/profile')}
          />
          <ListRow
            title={t('documents.title')}
            subtitle={t('documents.settingsHint')}
            leading={<Icon name="id-card-outline" color="foreground-muted" />}
            onPress={() => router.push('/settings/documents')}
          />
          <ListRow
            title={t('notifications.title')}
            leading={<Icon name="notifications-outline" color="foreground-muted" />}
            onPress={() => router.push('/settings/notifications')}
          />
          <ListRow
            title={t('calendar.title')}
            subtitle={t('calendar.rowHint')}
            leading={<Icon name="calendar-outline" color="foreground-muted" />}
            onPress={() => router.push('/settings/calendar')}
          />
          <ListRow
            title={t('safety.blockedUsers')}
            leading={<Icon name="ban-outline" color="foreground-muted" />}
            onPress={() => router.push('/settings/blocked-users')}
          />
        </ListCard>
        <AppearanceSettings />
        <ListCard>
          <SignOutRow />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
