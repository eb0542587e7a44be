import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

/** Progress inside a control, which announces it with `aria-busy`. */
export function Spinner({ color = 'foreground-muted' }: { color?: ColorToken }): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-hidden />;
}
