import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

// Below this height, the full illustration would push the action out of view.
const MIN_REGULAR_HEIGHT = 660;

export interface EmptyStateProps {
  /** Without an icon, the illustration is the large court with the ball. */
  icon?: IconName;
  title: string;
  message?: string;
  /** The actions that lead onward. */
  children?: ReactNode;
}

/** The layout of every state without content: empty, failed, refused and permission denied. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;

  return (
    <View className={clsx('grow items-center justify-center px-2', isCompact ? 'gap-3 py-2' : 'gap-6 py-6')}>
      <Illustration icon={icon} isCompact={isCompact} />
      <View className="max-w-[300px] gap-2">
        <Text role="heading" variant={icon || isCompact ? 'section' : 'title'} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="foreground-secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View className="gap-3 self-stretch">{children}</View> : null}
    </View>
  );
}
