/** The kit colours that a team can choose from. Black or white text reaches 4.5:1 on each. */
export const TEAM_COLORS = {
  red: '#B91C1C',
  orange: '#C2410C',
  yellow: '#FBBF24',
  lime: '#84CC16',
  green: '#047857',
  teal: '#0F766E',
  sky: '#7DD3FC',
  azure: '#0369A1',
  blue: '#1D4ED8',
  navy: '#1E3A8A',
  purple: '#6D28D9',
  magenta: '#BE185D',
  pink: '#F9A8D4',
  maroon: '#7F1D1D',
  brown: '#78350F',
  white: '#FFFFFF',
  grey: '#475569',
  black: '#111827',
} as const;

export type TeamColorName = keyof typeof TEAM_COLORS;

export const TEAM_COLOR_NAMES = Object.keys(TEAM_COLORS).filter(
  (name): name is TeamColorName => name in TEAM_COLORS,
);
