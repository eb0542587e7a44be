import { DEFAULT_SPORT } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { CourtBackdrop } from './CourtBackdrop';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PitchCard } from './PitchCard';
import { Text } from './Text';

interface FeatureCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** The feature's action or a preview of it, under the message. */
  children?: ReactNode;
}

/** A `PitchCard` that presents one feature with an icon, a title and a sentence. */
export function FeatureCard({ icon, title, message, children }: FeatureCardProps): ReactNode {
  const isNarrow = useIsNarrow();

  return (
    <PitchCard className="gap-3 p-4">
      <CourtBackdrop sport={DEFAULT_SPORT} />
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="onDark" />
        <Text role="heading" variant={isNarrow ? 'section' : 'title'} color="on-dark" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="compact" color="pitch-text">
        {message}
      </Text>
      {children}
    </PitchCard>
  );
}
