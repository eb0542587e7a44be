import type { Sport } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { CourtLines } from './CourtLines';

const BACKDROP_SIZE = 260;

/** Slanted court lines in the top right corner of a `PitchCard`, behind the children that follow. */
export function CourtBackdrop({ sport }: { sport: Sport }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute right-0 top-0">
      <Svg width={BACKDROP_SIZE} height={BACKDROP_SIZE}>
        <G transform="translate(118 -62) rotate(24)">
          <CourtLines sport={sport} width={300} height={180} color={colors['on-dark']} opacity={0.14} />
        </G>
      </Svg>
    </View>
  );
}
