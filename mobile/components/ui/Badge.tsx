import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status pill, such as "Host" or "4 spots". */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { className, color } = TONES[tone];
  return (
    <View className={clsx('max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-1', className)}>
      {icon && <Icon name={icon} size={10} color={color} />}
      <Text variant="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
