import { DEFAULT_SPORT, type Sport } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { CourtLines } from '../ui/CourtLines';
import { PitchSurface } from '../ui/PitchCard';

/** A decorative thumbnail of the court of `sport`, for a venue row. */
export function CourtTile({ sport = DEFAULT_SPORT }: { sport?: Sport }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="overflow-hidden rounded-lg">
      <Svg width={52} height={40} viewBox="0 0 78 60">
        <PitchSurface width={78} height={60} />
        <G transform="translate(7 8)">
          <CourtLines sport={sport} width={64} height={44} color={colors['on-dark']} opacity={0.6} />
        </G>
      </Svg>
    </View>
  );
}
