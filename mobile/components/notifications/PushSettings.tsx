import { PUSH_KINDS, type PushKind, type PushPreferences } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  usePushPermission,
  useRequestPushPermission,
  useSavePushPreferences,
} from '../../hooks/notifications/usePush';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { FeatureCard } from '../ui/FeatureCard';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { PermissionDeniedState } from '../ui/PermissionDeniedState';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

const KIND_TILES = {
  invite: { icon: 'football', tone: 'success' },
  tournament: { icon: 'trophy', tone: 'primary' },
  message: { icon: 'chatbubbles', tone: 'accent' },
} as const;

/** The toggles belong to the account, so they stay editable on a phone without the permission. */
export function PushSettings({ preferences }: { preferences: PushPreferences }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PermissionStatus />
      <Text role="heading" variant="label">
        {t('notifications.togglesTitle')}
      </Text>
      <ListCard>
        {PUSH_KINDS.map((kind) => (
          <PushToggle key={kind} kind={kind} isEnabled={preferences[kind]} />
        ))}
      </ListCard>
      <Notice message={t('notifications.togglesNote')} />
    </>
  );
}

function PermissionStatus(): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (permission === undefined) {
    return null;
  }
  if (permission === 'granted') {
    return (
      <View className="pb-2">
        <FeatureCard
          icon="notifications"
          title={t('notifications.grantedTitle')}
          message={t('notifications.grantedMessage')}
        />
      </View>
    );
  }

  return (
    <View>
      {permission === 'denied' ? (
        <PermissionDeniedState
          icon="notifications-off-outline"
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
        />
      ) : (
        <EmptyState
          icon="notifications-outline"
          title={t('notifications.offerTitle')}
          message={t('notifications.offerMessage')}
        >
          <Button label={t('notifications.turnOn')} onPress={requestPermission} />
        </EmptyState>
      )}
    </View>
  );
}

function PushToggle({ kind, isEnabled }: { kind: PushKind; isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useSavePushPreferences();
  const pendingValue = isPending ? variables?.[kind] : undefined;

  return (
    <SwitchRow
      label={t(`notifications.kinds.${kind}`)}
      description={t(`notifications.kindHints.${kind}`)}
      leading={<IconTile {...KIND_TILES[kind]} />}
      value={pendingValue ?? isEnabled}
      className="px-4 py-3"
      onChange={(value) => mutate({ [kind]: value })}
    />
  );
}
