import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { SkeletonBlock } from './Skeleton';
import { Text } from './Text';

interface HeaderBannerProps {
  /** Undefined while the record loads. */
  name: string | undefined;
  /** The banner, or its skeleton. */
  children: ReactNode;
}

/** The banner above the page tabs, or only the name in a short window. */
export function HeaderBanner({ name, children }: HeaderBannerProps): ReactNode {
  if (!useIsShortWindow()) {
    return <View className="px-4 pb-1">{children}</View>;
  }
  return name === undefined ? (
    <SkeletonBlock className="h-4 w-40 self-center" />
  ) : (
    <Text role="heading" variant="compact" weight="bold" className="-mt-1 px-4 text-center">
      {name}
    </Text>
  );
}
