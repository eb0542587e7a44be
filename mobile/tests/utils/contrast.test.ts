import { TEAM_COLORS } from '@cinque/core';

import { TONES } from '../../components/ui/tones';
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
  ['pitch-highlight', ['pitch-start', 'pitch-end']],
  ['gold', ['pitch-start', 'pitch-end', 'tournament-banner']],
  ['silver', ['tournament-banner', 'overlay']],
];

/** Returns the #RRGGBB colour of `tint` drawn over `background` with `opacity`. */
function blendColors(tint: string, opacity: number, background: string) {
  const channels = [1, 3, 5].map((offset) => {
    const [tintChannel, backgroundChannel] = [tint, background].map((color) =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(tintChannel * opacity + backgroundChannel * (1 - opacity));
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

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

  it.each(Object.entries(TONES))('the text of the %s tone reaches 4.5:1 on its tint', (toneName, tone) => {
    const [tintToken, opacityPercent] = tone.className.replace('bg-', '').split('/');
    const backgroundTokens =
      toneName === 'onDark'
        ? ['pitch-start', 'pitch-end']
        : ['background', 'surface', 'surface-inset', 'surface-modal'];

    const failingTokens = backgroundTokens.filter((token) => {
      const tintedColor = blendColors(colors[tintToken], Number(opacityPercent) / 100, colors[token]);
      return computeContrastRatio(colors[tone.color], tintedColor) < MIN_CONTRAST_RATIO;
    });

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
