import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  count: number;
  countColor?: ColorToken;
  isOnPitch?: boolean;
}

/** A count above its label. Tiles share the width of a row. */
export function StatTile({ label, count, countColor, isOnPitch }: StatTileProps): ReactNode {
  return (
    <View accessible className="flex-1 items-center">
      <Text isTabular variant="title" color={isOnPitch ? 'on-dark' : countColor}>
        {count}
      </Text>
      <Text variant="caption" color={isOnPitch ? 'pitch-text' : undefined} className="text-center">
        {label}
      </Text>
    </View>
  );
}
