import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const FADE_HEIGHT = 28;

/** Keeps the status bar legible on a screen without a header, whatever scrolls under it. */
export function StatusBarScrim(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top + FADE_HEIGHT;

  return (
    <View aria-hidden className="absolute inset-x-0 top-0" style={{ pointerEvents: 'none' }}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.45" stopColor={colors.background} stopOpacity={0.92} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
