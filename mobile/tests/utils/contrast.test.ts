import { TEAM_COLORS } from '@cinque/core';

import { AVATAR_COLORS, THEME_COLORS } from '../../constants/colors';
import { computeContrastRatio, selectTextToken } from '../../utils/contrast';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACE_TOKENS = ['background', 'surface', 'surface-inset', 'surface-selected', 'surface-modal'];
const THEMED_TEXT_TOKENS = Object.keys(THEME_COLORS.dark).filter((token) =>
  /^foreground|(?<!pitch)-text$/.test(token),
);

const TEXT_BACKGROUNDS = [
  ...THEMED_TEXT_TOKENS.map((token) => [token, SURFACE_TOKENS]),
  ['on-bright', ['primary', 'accent', 'warning', 'gold']],
  ['on-danger', ['danger']],
  ['on-dark', ['pitch-start', 'pitch-end', 'own-message', 'tournament-banner']],
  ['pitch-text', ['pitch-start', 'pitch-end']],
];

it('gives 21 for black on white', () => {
  expect(computeContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(THEME_COLORS))('%s theme', (_name, colors) => {
  it.each(TEXT_BACKGROUNDS)('%s reaches 4.5:1 on its backgrounds', (textToken, backgroundTokens) => {
    const failingTokens = backgroundTokens.filter(
      (token) => computeContrastRatio(colors[textToken], colors[token]) < MIN_CONTRAST_RATIO,
    );

    expect(failingTokens).toEqual([]);
  });
});

it.each(AVATAR_COLORS)('white initials reach 4.5:1 on %s', (color) => {
  expect(computeContrastRatio('#FFFFFF', color)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

it.each(Object.entries(TEAM_COLORS))('text reaches 4.5:1 on the team colour %s', (_name, color) => {
  expect(computeContrastRatio(THEME_COLORS.dark[selectTextToken(color)], color)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
