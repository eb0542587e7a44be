import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionProps {
  title: string;
  /** A count or short fact after the title, as in "Players 8 of 10". */
  detail?: string | number;
  action?: TextButtonProps;
  /** Omitted where the heading is an item of a virtualized list. */
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Text role="heading" variant="section" className="shrink py-1">
          {title}
          {detail !== undefined && <Text variant="input" color="foreground-muted">{` ${detail}`}</Text>}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
