import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileContent } from '../../../components/players/ProfileContent';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { usePlayerProfile } from '../../../hooks/players/usePlayerProfile';
import { useSession } from '../../../hooks/session/useSession';
import { useTranslation } from '../../../hooks/useTranslation';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePlayerProfile(useSession().userId);

  return (
    <Screen
      isRoot
      title={t('tabs.profile')}
      action={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <ProfileContent query={query} />
    </Screen>
  );
}
