import type { ReactNode } from 'react';

import { PushSettings } from '../../../components/notifications/PushSettings';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { Skeleton } from '../../../components/ui/Skeleton';
import { usePushPreferences } from '../../../hooks/notifications/usePush';
import { useTranslation } from '../../../hooks/useTranslation';

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePushPreferences();

  return (
    <Screen title={t('notifications.settings')}>
      <QueryState query={query} skeleton={<Skeleton cardHeights={[110]} rowCount={3} />}>
        {(preferences) => (
          <ScrollBody>
            <PushSettings preferences={preferences} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
