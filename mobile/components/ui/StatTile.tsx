import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  count: number;
  countColor?: ColorToken;
  isOnPitch?: boolean;
}

/** A count above its label. Tiles share the width of a row: equally, or by label length where it is narrow. */
export function StatTile({ label, count, countColor, isOnPitch }: StatTileProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View accessible className={clsx('items-center', isNarrow ? 'shrink grow' : 'flex-1')}>
      <Text isTabular variant="title" color={isOnPitch ? 'on-dark' : countColor}>
        {count}
      </Text>
      <Text variant="caption" color={isOnPitch ? 'pitch-text' : undefined} className="text-center">
        {label}
      </Text>
    </View>
  );
}
