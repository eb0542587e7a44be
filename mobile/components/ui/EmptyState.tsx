import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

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
  return (
    <View className="grow items-center justify-center gap-6 px-2 py-6">
      <Illustration icon={icon} />
      <View className="max-w-[300px] gap-2">
        <Text role="heading" variant={icon ? 'section' : 'title'} className="text-center">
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
