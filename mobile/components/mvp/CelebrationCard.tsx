import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, Polygon, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const BURST_DURATION_MS = 900;
const BACKDROP_SIZE = 560;
const BACKDROP_VIEW_BOX = '-280 -280 560 560';
const RAY_ANGLES_DEGREES = Array.from({ length: 14 }, (_, index) => (index * 360) / 14);

/** The offset from the emblem's centre, the rotation in degrees and the colour of each piece. */
const CONFETTI: [number, number, number, ColorToken][] = [
  [-158, -52, 20, 'gold'],
  [-122, -22, 70, 'accent'],
  [-96, -58, 130, 'primary'],
  [-150, 18, 110, 'on-dark'],
  [-84, 8, 40, 'pitch-highlight'],
  [-114, 44, 160, 'gold'],
  [-160, 66, 55, 'primary'],
  [-62, -44, 15, 'gold'],
  [66, -56, 60, 'accent'],
  [104, -36, 150, 'gold'],
  [152, -56, 35, 'pitch-highlight'],
  [82, 2, 100, 'primary'],
  [142, -4, 65, 'on-dark'],
  [112, 40, 25, 'accent'],
  [158, 58, 125, 'gold'],
];

interface CelebrationCardProps {
  label: string;
  name: string;
  detail: string;
  /** A crest or avatar, 88 points wide. */
  emblem: ReactNode;
  icon: IconName;
}

/** Presents a champion or an MVP, with rays and a burst of confetti. */
export function CelebrationCard({ label, name, detail, emblem, icon }: CelebrationCardProps): ReactNode {
  return (
    <View className="items-center gap-1 overflow-hidden rounded-card border border-gold/60 bg-tournament-banner px-4 pb-5 pt-7">
      <View className="mb-4 items-center justify-center">
        <Backdrop />
        {emblem}
        <View className="absolute -bottom-3 -right-3 size-10 items-center justify-center rounded-full border-2 border-tournament-banner bg-gold">
          <Icon name={icon} size={20} color="on-bright" />
        </View>
      </View>
      <Text variant="wordmark" color="gold" className="text-center">
        {label}
      </Text>
      <Text role="heading" variant="title" color="on-dark" className="text-center">
        {name}
      </Text>
      <Text variant="meta" color="silver" className="text-center">
        {detail}
      </Text>
    </View>
  );
}

function Backdrop(): ReactNode {
  const { colors } = useTheme();
  const glowId = useId();
  const progress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: progress.get() }],
  }));

  // With reduced motion enabled, `withTiming` jumps to its end value.
  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.exp) }));
  }, [progress]);

  return (
    <View aria-hidden className="absolute" style={{ width: BACKDROP_SIZE, height: BACKDROP_SIZE }}>
      <Animated.View style={[StyleSheet.absoluteFill, burstStyle]}>
        <Svg width={BACKDROP_SIZE} height={BACKDROP_SIZE} viewBox={BACKDROP_VIEW_BOX}>
          <Defs>
            <RadialGradient id={glowId} cx="0" cy="0" r="200" gradientUnits="userSpaceOnUse">
              <Stop offset="0" stopColor={colors.gold} stopOpacity={0.42} />
              <Stop offset="0.4" stopColor={colors.gold} stopOpacity={0.1} />
              <Stop offset="1" stopColor={colors.gold} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={200} fill={`url(#${glowId})`} />
          {RAY_ANGLES_DEGREES.map((degrees) => (
            <Polygon
              key={degrees}
              points="0,0 -30,-280 30,-280"
              fill={`url(#${glowId})`}
              transform={`rotate(${degrees})`}
            />
          ))}
          {CONFETTI.map(([x, y, degrees, color]) => (
            <Rect
              key={`${x},${y}`}
              width={11}
              height={5}
              rx={1.5}
              fill={colors[color]}
              transform={`translate(${x} ${y}) rotate(${degrees})`}
            />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}
