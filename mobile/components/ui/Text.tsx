import { memo, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorToken, THEME_COLORS } from '../../constants/colors';
import { FONT_FAMILIES, INPUT_FONT_SIZE } from '../../constants/fonts';
import { useTheme } from '../../hooks/useTheme';

export const MAX_FONT_SCALE = 1.5;

type FontWeight = keyof typeof FONT_FAMILIES;

const SIZE_STYLES = StyleSheet.create({
  headline: { fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontSize: 18, lineHeight: 24 },
  input: { fontSize: INPUT_FONT_SIZE },
  body: { fontSize: 15, lineHeight: 21 },
  compact: { fontSize: 14, lineHeight: 20 },
  meta: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
  header: { fontSize: 13, lineHeight: 18, letterSpacing: 1.2, textTransform: 'uppercase' },
  wordmark: { fontSize: 18, lineHeight: 24, letterSpacing: 1.5, textTransform: 'uppercase' },
  display: { fontSize: 30, lineHeight: 36, letterSpacing: 2, textTransform: 'uppercase' },
  score: { fontSize: 40, lineHeight: 52 },
});

type Variant = keyof typeof SIZE_STYLES;

const VARIANT_DEFAULTS: Record<Variant, { weight: FontWeight; color: ColorToken }> = {
  headline: { weight: 'bold', color: 'foreground' },
  title: { weight: 'bold', color: 'foreground' },
  section: { weight: 'bold', color: 'foreground' },
  input: { weight: 'regular', color: 'foreground' },
  body: { weight: 'regular', color: 'foreground' },
  compact: { weight: 'regular', color: 'foreground' },
  meta: { weight: 'regular', color: 'foreground-muted' },
  caption: { weight: 'regular', color: 'foreground-muted' },
  label: { weight: 'display', color: 'foreground-muted' },
  header: { weight: 'display', color: 'foreground' },
  wordmark: { weight: 'display', color: 'foreground' },
  display: { weight: 'display', color: 'foreground' },
  score: { weight: 'display', color: 'foreground' },
};

// Every text shares these styles, so a render allocates and resolves none.
const FONT_STYLES = createStyles('fontFamily', FONT_FAMILIES);
const COLOR_STYLES = {
  dark: createStyles('color', THEME_COLORS.dark),
  light: createStyles('color', THEME_COLORS.light),
};
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

function createStyles(
  property: 'fontFamily' | 'color',
  values: Record<string, string>,
): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { [property]: value }])),
  );
}

interface TextProps extends NativeTextProps {
  variant?: Variant;
  weight?: FontWeight;
  color?: ColorToken;
  /** Gives every digit the same width. */
  isTabular?: boolean;
}

/** All text in the app. `className` is for layout and alignment; size, weight and colour are props. */
export const Text = memo(function Text({
  variant = 'body',
  weight,
  color,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colorScheme } = useTheme();
  const defaults = VARIANT_DEFAULTS[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // NativeWind's wrapper more than doubles the cost of mounting a text, even one without a class.
      cssInterop={props.className !== undefined}
      style={[
        SIZE_STYLES[variant],
        FONT_STYLES[weight ?? defaults.weight],
        COLOR_STYLES[colorScheme][color ?? defaults.color],
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
});
