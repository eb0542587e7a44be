import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { className, color } = TONES[tone];
  return (
    <View className={clsx('size-11 items-center justify-center rounded-control', className)}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}
