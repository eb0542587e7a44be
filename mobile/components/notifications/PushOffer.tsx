import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePushPermission, useRequestPushPermission } from '../../hooks/notifications/usePush';
import { useTranslation } from '../../hooks/useTranslation';
import { useSettingsStore } from '../../store/settingsStore';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

/** Leads to the system's one-time permission prompt. Screens show it once the user has something to be notified about. */
export function PushOffer({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const hasAnswered = useSettingsStore((settings) => settings.hasAnsweredPushOffer);
  if (permission !== 'requestable' || hasAnswered) {
    return null;
  }

  return (
    <Card className={clsx('gap-3', className)}>
      <View className="flex-row gap-3">
        <IconTile icon="notifications" tone="accent" />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{t('notifications.offerTitle')}</Text>
          <Text variant="meta">{t('notifications.offerMessage')}</Text>
        </View>
      </View>
      <View className="flex-row gap-3">
        <Button
          isCompact
          variant="secondary"
          label={t('notifications.notNow')}
          className="flex-1"
          onPress={() => useSettingsStore.setState({ hasAnsweredPushOffer: true })}
        />
        <Button isCompact label={t('notifications.turnOn')} className="flex-1" onPress={requestPermission} />
      </View>
    </Card>
  );
}
