import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph; the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
