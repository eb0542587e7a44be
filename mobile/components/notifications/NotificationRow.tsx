import type { NotificationItem } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { formatTime, getPhoneTimeZone } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TONES } from '../ui/tones';
import { Touchable } from '../ui/Touchable';
import { getNotificationIcon } from './notificationIcons';

export function NotificationRow({
  notification,
  isNew,
}: {
  notification: NotificationItem;
  isNew: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { title, body, route, createdAt } = notification;
  const time = formatTime(createdAt, getPhoneTimeZone());

  return (
    <Touchable
      aria-label={joinFacts(isNew && t('notifications.new'), title, body, time)}
      className="flex-row items-start gap-3 px-4 py-3"
      onPress={() => router.push(route)}
    >
      <NotificationPicture notification={notification} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold" className="shrink">
            {title}
          </Text>
          <Text variant="caption" isTabular color={isNew ? 'primary-text' : 'foreground-muted'}>
            {isNew ? `${time} ●` : time}
          </Text>
        </View>
        <Text variant="compact" color={isNew ? 'foreground-secondary' : 'foreground-muted'}>
          {body}
        </Text>
      </View>
    </Touchable>
  );
}

function NotificationPicture({
  notification: { type, actor },
}: {
  notification: NotificationItem;
}): ReactNode {
  const { icon, tone } = getNotificationIcon(type);
  if (actor === null) {
    return <IconTile icon={icon} tone={tone} />;
  }
  return (
    <View className="size-11">
      <Avatar user={actor} />
      <View className="absolute -bottom-2 -right-1.5 size-6 items-center justify-center rounded-full border-2 border-surface bg-surface-inset">
        <Icon name={icon} size={12} color={TONES[tone].color} />
      </View>
    </View>
  );
}
