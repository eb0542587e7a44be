import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';

/** Progress inside a control, which announces it with `aria-busy`. */
export function Spinner({ color = 'foreground-muted' }: { color?: ColorToken }): ReactNode {
  const { colors } = useTheme();
  // `ActivityIndicator` ignores `aria-hidden` on a phone.
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
