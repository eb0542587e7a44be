import type { Sport } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CourtBackdrop } from '../ui/CourtBackdrop';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';

interface PreviewCardProps {
  sport: Sport;
  /** An avatar or tile. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** A progress bar or note under the text. */
  children?: ReactNode;
}

/** The head of a match's sheet. It shows the outcome of the sheet's current values. */
export function PreviewCard({ sport, leading, title, subtitle, children }: PreviewCardProps): ReactNode {
  return (
    <PitchCard className="gap-3 px-4 py-3.5">
      <CourtBackdrop sport={sport} />
      <View className="flex-row items-center gap-3">
        {leading}
        <View accessible className="flex-1">
          <Text variant="section" color="on-dark">
            {title}
          </Text>
          <Text variant="meta" color="pitch-text">
            {subtitle}
          </Text>
        </View>
      </View>
      {children}
    </PitchCard>
  );
}
