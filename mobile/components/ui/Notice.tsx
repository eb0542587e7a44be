import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { TONES } from './tones';

const TONE_ICONS = {
  neutral: 'information-circle-outline',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} satisfies Record<string, IconName>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  action?: TextButtonProps;
}

/** A message in place: a refusal, a warning or an explanation. A screen reader announces all but explanations. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const { className, color } = TONES[tone];
  const button = action && <TextButton isUnderlined color={color} {...action} />;
  const isStacked = useIsNarrow() && action !== undefined;
  useAnnouncement(tone === 'neutral' || tone === 'accent' ? undefined : message);

  return (
    <View className={clsx('rounded-control px-3', className)}>
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={color} />
        <Text variant="compact" color={color} className="flex-1 py-3">
          {message}
        </Text>
        {!isStacked && button}
      </View>
      {isStacked && <View className="-mt-3 items-end">{button}</View>}
    </View>
  );
}
