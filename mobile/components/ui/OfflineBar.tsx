import { useIsFocused } from 'expo-router';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SessionContext } from '../../hooks/session/useSession';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { type Outbox, OUTBOX_KINDS } from '../../services/outbox';
import { joinFacts } from '../../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBar({ detail }: { detail?: string }): ReactNode {
  return useIsOnline() ? null : <OfflineMessage detail={detail} />;
}

function OfflineMessage({ detail }: { detail?: string }): ReactNode {
  const { t } = useTranslation();
  const session = use(SessionContext);
  // Each screen in the stack has a bar; only the visible one speaks.
  useAnnouncement(useIsFocused() ? t('offline.title') : undefined);

  return (
    <View accessible role="alert" className="flex-row items-center justify-center gap-2 bg-warning px-4 py-2">
      <Icon name="cloud-offline-outline" size={16} color="on-bright" />
      <Text variant="meta" weight="semibold" color="on-bright" className="shrink">
        {joinFacts(t('offline.title'), detail)}
        {session && <WaitingCounts outbox={session.outbox} />}
      </Text>
    </View>
  );
}

function WaitingCounts({ outbox }: { outbox: Outbox }): ReactNode {
  const { t } = useTranslation();
  const { entries } = useStore(outbox.store);

  return OUTBOX_KINDS.map((kind) => {
    const count = entries.filter((entry) => entry.kind === kind && !entry.refusal).length;
    return count > 0 && ` · ${t(`offline.${kind}`, { count })}`;
  });
}
