import { DEFAULT_SPORT } from '@cinque/core';
import type { ReactNode } from 'react';

import { CourtBackdrop } from './CourtBackdrop';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PitchCard } from './PitchCard';
import { Text } from './Text';

interface FeatureCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A `PitchCard` that presents one feature with an icon, a title and a sentence. */
export function FeatureCard({ icon, title, message }: FeatureCardProps): ReactNode {
  return (
    <PitchCard className="gap-1 p-4">
      <CourtBackdrop sport={DEFAULT_SPORT} />
      <IconTile icon={icon} tone="onDark" />
      <Text variant="title" color="on-dark" className="pt-2">
        {title}
      </Text>
      <Text variant="compact" color="pitch-text">
        {message}
      </Text>
    </PitchCard>
  );
}
