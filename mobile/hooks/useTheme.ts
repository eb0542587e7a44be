import { createContext, use } from 'react';

import { THEME_COLORS, type ThemeColors } from '../constants/colors';

type ColorScheme = keyof typeof THEME_COLORS;

export const ColorSchemeContext = createContext<ColorScheme>('dark');

/** Returns token values for what a class cannot reach: icons, SVG and third-party controls. */
export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}
