import type { TournamentSettings } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const DIAGRAM_SIZE = 28;

const DIAGRAM_PATHS = {
  groups: 'M3 5h1M8 5h17M3 11h1M8 11h13M3 17h1M8 17h10M3 23h1M8 23h6',
  knockout: 'M2 3h6v7H2M2 18h6v7H2M8 6.5h8v15H8M16 14h10',
  mixed: 'M2 3h8M2 7h8M2 11h8M2 17h8M2 21h8M2 25h8M14 7h5v14h-5M19 14h7',
};

export function FormatDiagram({
  format,
  isSelected,
}: {
  format: TournamentSettings['format'];
  isSelected: boolean;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="size-11 items-center justify-center rounded-control bg-foreground-muted/15">
      <Svg width={DIAGRAM_SIZE} height={DIAGRAM_SIZE}>
        <Path
          d={DIAGRAM_PATHS[format]}
          fill="none"
          stroke={colors[isSelected ? 'accent-text' : 'foreground-muted']}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
