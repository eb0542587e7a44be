import clsx from 'clsx';
import { type ReactNode, useId } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

/** A card filled with the pitch gradient. Text on it uses `on-dark` and `pitch-text`. */
export function PitchCard({ className, children, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-pitch-border bg-pitch-end', className)}
      {...props}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <PitchSurface width={1} height={1} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** A rectangle of the pitch gradient, for use inside an `Svg`. */
export function PitchSurface({ width, height }: { width: number; height: number }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors['pitch-start']} />
          <Stop offset="1" stopColor={colors['pitch-end']} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}
