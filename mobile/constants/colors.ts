/** Tokens for things that look the same in both themes. */
const FIXED_COLORS = {
  primary: '#FF3E00',
  accent: '#00E5FF',
  /** Text on orange, amber and other bright fills. */
  'on-bright': '#020617',
  /** Text on the pitch, banners, photos and other dark fills. */
  'on-dark': '#FFFFFF',
  overlay: '#000000',
  'pitch-start': '#065F46',
  'pitch-end': '#022C22',
  'pitch-border': '#047857',
  'pitch-text': '#D1FAE5',
  'pitch-highlight': '#00E676',
  'own-message': '#0E7490',
  'map-position': '#06B6D4',
  'tournament-banner': '#172554',
  gold: '#FFC400',
  silver: '#CBD5E1',
  bronze: '#D97706',
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#020617',
  surface: '#0F172A',
  'surface-inset': '#1E293B',
  'surface-selected': '#273449',
  'surface-modal': '#1E293B',
  foreground: '#FFFFFF',
  'foreground-secondary': '#CBD5E1',
  'foreground-muted': '#94A3B8',
  border: '#222A3B',
  'border-strong': '#475569',
  'border-selected': '#CBD5E1',
  'primary-text': '#FF7A45',
  'accent-text': '#00E5FF',
  success: '#00E676',
  'success-text': '#6EE7B7',
  warning: '#FFC400',
  'warning-text': '#FCD34D',
  danger: '#FF003C',
  'danger-text': '#F87171',
  'on-danger': '#020617',
  'map-land': '#0B1426',
  'map-road': '#1E293B',
  'map-park': '#0B2126',
  'map-water': '#0C2140',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const LIGHT_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  'surface-inset': '#F1F5F9',
  'surface-selected': '#FFFFFF',
  'surface-modal': '#FFFFFF',
  foreground: '#0F172A',
  'foreground-secondary': '#334155',
  'foreground-muted': '#5A6779',
  border: '#E2E8F0',
  'border-strong': '#94A3B8',
  'border-selected': '#CBD5E1',
  'primary-text': '#A8360A',
  'accent-text': '#155E75',
  success: '#059669',
  'success-text': '#065F46',
  warning: '#F59E0B',
  'warning-text': '#78350F',
  danger: '#DC2626',
  'danger-text': '#991B1B',
  'on-danger': '#FFFFFF',
  'map-land': '#E9EEF5',
  'map-road': '#FFFFFF',
  'map-park': '#D5EBDD',
  'map-water': '#C7DFF5',
};

export const THEME_COLORS = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** Backgrounds for initials; white text reaches 4.5:1 on each. */
export const AVATAR_COLORS = [
  '#7C3AED',
  '#B45309',
  '#047857',
  '#1D4ED8',
  '#475569',
  '#BE185D',
  '#0E7490',
] as const;
