import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const PANEL_PATH = 'M11.6 21L26.9 42.1A50 50 0 0 1 -26.9 42.1L-11.6 21Z';
const PANEL_ROTATIONS_DEGREES = [0, 72, 144, 216, 288];

/** The Cinque ball: five panels around a pentagon. */
export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <MarkPanels />
    </Svg>
  );
}

/** The ball with radius 50 around the origin, for use inside an `Svg`. */
export function MarkPanels(): ReactNode {
  const { colors } = useTheme();
  return PANEL_ROTATIONS_DEGREES.map((degrees) => (
    <Path key={degrees} d={PANEL_PATH} fill={colors.primary} transform={`rotate(${degrees})`} />
  ));
}
