import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Rect, Stop, Text as SvgText } from 'react-native-svg';

import { AVATAR_COLORS } from '../../constants/colors';
import { FONT_FAMILIES } from '../../constants/fonts';
import { useTheme } from '../../hooks/useTheme';
import { CourtLines } from '../ui/CourtLines';
import { MarkPanels } from '../ui/Mark';
import { PitchSurface } from '../ui/PitchCard';

const PLAYERS = [
  { initials: 'MR', x: 92, y: 162, fill: AVATAR_COLORS[0], ring: 'on-dark' },
  { initials: 'LB', x: 150, y: 170, fill: AVATAR_COLORS[1], ring: 'on-dark' },
  { initials: 'SC', x: 118, y: 212, fill: AVATAR_COLORS[5], ring: 'on-dark' },
  { initials: 'DN', x: 250, y: 146, fill: AVATAR_COLORS[3], ring: 'gold' },
  { initials: 'GF', x: 296, y: 188, fill: AVATAR_COLORS[2], ring: 'gold' },
] as const;

/** The tilted pitch above the sign-in form. It takes the height that the form leaves free. */
export function SignInHero(): ReactNode {
  const { colors } = useTheme();
  const fadeId = useId();

  return (
    <View aria-hidden className="-mb-6 min-h-48 grow">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 390 340" preserveAspectRatio="xMidYMid slice">
          <G transform="translate(206 164) rotate(-24) translate(-290 -150)">
            <PitchSurface width={580} height={300} />
            <G transform="translate(30 16)">
              <CourtLines
                sport="five_a_side"
                width={520}
                height={268}
                color={colors['on-dark']}
                opacity={0.3}
              />
            </G>
          </G>
          <G transform="translate(206 164) scale(0.28)">
            <MarkPanels />
          </G>
          {PLAYERS.map(({ initials, x, y, fill, ring }) => (
            <G key={initials}>
              <Circle cx={x} cy={y} r={19} fill={fill} stroke={colors[ring]} strokeWidth={2} />
              <SvgText
                x={x}
                y={y + 5}
                textAnchor="middle"
                fontFamily={FONT_FAMILIES.bold}
                fontSize={15}
                fill={colors['on-dark']}
              >
                {initials}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.68" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="0.96" stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${fadeId})`} />
        </Svg>
      </View>
    </View>
  );
}
