import type { MatchSide } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { Icon } from '../ui/Icon';

export const SIDE_COLORS: Record<MatchSide, ColorToken> = { A: 'on-dark', B: 'gold', none: 'border-strong' };

/** The emblem of a side. The dark tile keeps a white shirt visible in the light theme. */
export function SideShirt({ side }: { side: MatchSide }): ReactNode {
  return (
    <View className="size-12 items-center justify-center rounded-control bg-pitch-start">
      <Icon name="shirt" size={26} color={SIDE_COLORS[side]} />
    </View>
  );
}
