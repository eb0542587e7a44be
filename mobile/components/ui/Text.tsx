import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorToken, THEME_COLORS } from '../../constants/colors';
import { FONT_FAMILIES } from '../../constants/fonts';
import { useTheme } from '../../hooks/useTheme';

export const MAX_FONT_SCALE = 1.5;

type FontWeight = keyof typeof FONT_FAMILIES;

const VARIANTS = {
  headline: { className: 'text-headline tracking-[-0.5px]', weight: 'bold', color: 'foreground' },
  title: { className: 'text-title tracking-[-0.4px]', weight: 'bold', color: 'foreground' },
  section: { className: 'text-section', weight: 'bold', color: 'foreground' },
  input: { className: 'text-input', weight: 'regular', color: 'foreground' },
  body: { className: 'text-body', weight: 'regular', color: 'foreground' },
  compact: { className: 'text-compact', weight: 'regular', color: 'foreground' },
  meta: { className: 'text-meta', weight: 'regular', color: 'foreground-muted' },
  caption: { className: 'text-caption', weight: 'regular', color: 'foreground-muted' },
  label: { className: 'text-caption uppercase tracking-[1px]', weight: 'display', color: 'foreground-muted' },
  header: { className: 'text-meta uppercase tracking-[1.2px]', weight: 'display', color: 'foreground' },
  wordmark: { className: 'text-section uppercase tracking-[1.5px]', weight: 'display', color: 'foreground' },
  display: { className: 'text-headline uppercase tracking-[2px]', weight: 'display', color: 'foreground' },
  score: { className: 'text-score', weight: 'display', color: 'foreground' },
} satisfies Record<string, { className: string; weight: FontWeight; color: ColorToken }>;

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
  variant?: keyof typeof VARIANTS;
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
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const { colorScheme } = useTheme();
  const defaults = VARIANTS[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(defaults.className, className)}
      style={[
        FONT_STYLES[weight ?? defaults.weight],
        COLOR_STYLES[colorScheme][color ?? defaults.color],
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
});
