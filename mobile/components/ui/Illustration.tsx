import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { CourtLines } from './CourtLines';
import { Icon, type IconName } from './Icon';
import { Mark } from './Mark';

const COURT_WIDTH = 244;
const COURT_HEIGHT = 144;
const ICON_VARIANT_SCALE = 0.7;
const COMPACT_SCALE = 0.42;
const OPEN_SPOTS = [
  { x: 20, y: 72 },
  { x: 69, y: 36 },
  { x: 69, y: 108 },
  { x: 175, y: 36 },
  { x: 175, y: 108 },
  { x: 224, y: 72 },
];

/** An empty court with `icon` on the centre spot, or a larger one with the ball. */
export function Illustration({ icon, isCompact }: { icon?: IconName; isCompact?: boolean }): ReactNode {
  const { colors } = useTheme();
  const regularScale = icon ? ICON_VARIANT_SCALE : 1;
  const scale = isCompact ? COMPACT_SCALE : regularScale;

  return (
    <View aria-hidden>
      <Svg
        width={COURT_WIDTH * scale}
        height={COURT_HEIGHT * scale}
        viewBox={`-1 -1 ${COURT_WIDTH + 2} ${COURT_HEIGHT + 2}`}
      >
        <CourtLines
          sport="five_a_side"
          width={COURT_WIDTH}
          height={COURT_HEIGHT}
          color={colors['border-strong']}
        />
        {OPEN_SPOTS.map(({ x, y }) => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={y}
            r={11}
            fill="none"
            stroke={colors['foreground-muted']}
            strokeDasharray="3 3"
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {icon ? (
          <View
            className={clsx(
              'items-center justify-center rounded-full border border-border-strong bg-surface',
              isCompact ? 'size-9' : 'size-14',
            )}
          >
            <Icon name={icon} size={isCompact ? 20 : 26} color="primary-text" />
          </View>
        ) : (
          <View className="rounded-full bg-background">
            <Mark size={isCompact ? 22 : 32} />
          </View>
        )}
      </View>
    </View>
  );
}
