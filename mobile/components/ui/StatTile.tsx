import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  count: number;
  isOnPitch?: boolean;
}

/** A count above its label. Tiles share the width of a row: equally, or by label length where it is narrow. */
export function StatTile({ label, count, isOnPitch }: StatTileProps): ReactNode {
  const isNarrow = useIsNarrow();
  // Shrinking a label of one word would break it across lines.
  const narrowClassName = label.includes(' ') ? 'shrink grow px-1.5' : 'grow';

  return (
    <View accessible className={clsx('items-center', isNarrow ? narrowClassName : 'flex-1')}>
      <Text isTabular variant="title" color={isOnPitch ? 'on-dark' : undefined}>
        {count}
      </Text>
      <Text variant="caption" color={isOnPitch ? 'pitch-text' : undefined} className="text-center">
        {label}
      </Text>
    </View>
  );
}
