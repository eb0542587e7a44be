import { PUSH_KINDS, type PushKind, type PushPreferences } from '@cinque/core';
import type { ReactNode } from 'react';

import {
  usePushPermission,
  useRequestPushPermission,
  useSavePushPreferences,
} from '../../hooks/notifications/usePush';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { FeatureCard } from '../ui/FeatureCard';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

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
      <PermissionCard />
      <Section title={t('notifications.togglesTitle')}>
        <ListCard>
          {PUSH_KINDS.map((kind) => (
            <PushToggle key={kind} kind={kind} isEnabled={preferences[kind]} />
          ))}
        </ListCard>
      </Section>
      <Notice message={t('notifications.togglesNote')} />
    </>
  );
}

function PermissionCard(): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  switch (permission) {
    case undefined:
      return null;
    case 'granted':
      return (
        <FeatureCard
          icon="notifications"
          title={t('notifications.grantedTitle')}
          message={t('notifications.grantedMessage')}
        />
      );
    case 'requestable':
      return (
        <FeatureCard
          icon="notifications"
          title={t('notifications.offerTitle')}
          message={t('notifications.offerMessage')}
        >
          <Button label={t('notifications.turnOn')} onPress={requestPermission} />
        </FeatureCard>
      );
    case 'denied':
      return (
        <FeatureCard
          icon="notifications-off"
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
        >
          <Button
            icon="settings-outline"
            label={t('common.openSettings')}
            onPress={() => void systemSettings.openSettings()}
          />
        </FeatureCard>
      );
  }
}

function PushToggle({ kind, isEnabled }: { kind: PushKind; isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { mutate, isPending, variables } = useSavePushPreferences();
  const pendingValue = isPending ? variables?.[kind] : undefined;

  return (
    <SwitchRow
      label={t(`notifications.kinds.${kind}`)}
      description={t(`notifications.kindHints.${kind}`)}
      leading={!isNarrow && <IconTile {...KIND_TILES[kind]} />}
      value={pendingValue ?? isEnabled}
      className="px-4 py-3"
      onChange={(value) => mutate({ [kind]: value })}
    />
  );
}
