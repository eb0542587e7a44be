import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { selectTextToken } from '../../utils/contrast';
import { Text } from '../ui/Text';

const OUTLINE_PATH = 'M14 3Q20 8 26 3L34 5.5L39.5 15L33.5 18.5L31 15V37H9V15L6.5 18.5L0.5 15L6 5.5Z';
const TRIM_PATH = 'M14 3.5Q20 9.5 26 3.5M1 14.2L7 17.7M39 14.2L33 17.7';
const FONT_SIZE_RATIO = 0.33;

export interface Kit {
  primaryColor: string;
  secondaryColor: string;
}

interface ShirtProps {
  /** Null draws a dashed outline, for a shirt that nobody wears. */
  kit: Kit | null;
  shirtNumber: number | null;
  size?: number;
  isOnPitch?: boolean;
}

export function Shirt({ kit, shirtNumber, size = 42, isOnPitch }: ShirtProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontSize = size * FONT_SIZE_RATIO;
  const outlineColor = isOnPitch ? 'on-dark' : 'foreground';

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, paddingTop: size / 12 }}
    >
      <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40" style={StyleSheet.absoluteFill}>
        {/* The stroke keeps the shape of a shirt whose colour equals the surface. */}
        <Path
          d={OUTLINE_PATH}
          fill={kit?.primaryColor ?? 'none'}
          stroke={colors[outlineColor]}
          strokeOpacity={kit && !isOnPitch ? 0.35 : 0.7}
          strokeWidth={0.6}
          strokeDasharray={kit ? undefined : '2 1.5'}
          strokeLinejoin="round"
        />
        {kit && <Path d={TRIM_PATH} fill="none" stroke={kit.secondaryColor} strokeWidth={1.8} />}
      </Svg>
      {shirtNumber !== null && (
        <Text
          aria-label={t('teams.spokenShirtNumber', { shirtNumber })}
          weight="bold"
          color={kit ? selectTextToken(kit.primaryColor) : outlineColor}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {shirtNumber}
        </Text>
      )}
    </View>
  );
}
