import type { TournamentSettings } from '@cinque/core';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

const SYMBOL_SIZE = 28;

const SYMBOL_PATHS = {
  groups: 'M3 5h1M8 5h17M3 11h1M8 11h13M3 17h1M8 17h10M3 23h1M8 23h6',
  knockout: 'M2 3h6v7H2M2 18h6v7H2M8 6.5h8v15H8M16 14h10',
  mixed: 'M2 3h8M2 7h8M2 11h8M2 17h8M2 21h8M2 25h8M14 7h5v14h-5M19 14h7',
};

export function FormatSymbol({
  format,
  color,
}: {
  format: TournamentSettings['format'];
  color: ColorToken;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
      <Path
        d={SYMBOL_PATHS[format]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
