import type { ReactNode } from 'react';

import { PushSettings } from '../../../components/notifications/PushSettings';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { usePushPreferences } from '../../../hooks/notifications/usePush';
import { useTranslation } from '../../../hooks/useTranslation';

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePushPreferences();

  return (
    <Screen title={t('notifications.settings')}>
      <QueryState
        query={query}
        skeleton={
          <Skeleton rowCount={3}>
            <SkeletonBlock className="h-[110px]" />
            <SkeletonBlock className="mt-3 h-5 w-36" />
          </Skeleton>
        }
      >
        {(preferences) => (
          <ScrollBody>
            <PushSettings preferences={preferences} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
