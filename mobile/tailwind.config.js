const path = require('node:path');

const { THEME_COLORS } = require('./constants/colors');
const { FONT_FAMILIES, INPUT_FONT_SIZE } = require('./constants/fonts');

/** Each variable holds three channels, so that an opacity modifier such as `bg-primary/15` works. */
function toCssVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([token, hex]) => {
      const channels = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
      return [`--color-${token}`, channels.join(' ')];
    }),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'components'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Tailwind would otherwise drop the `.dark:root` variables as unused.
  safelist: ['dark'],
  theme: {
    // Replacing the palette makes a class such as `bg-slate-800` a lint error.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(THEME_COLORS.dark).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
      ),
    },
    fontFamily: FONT_FAMILIES,
    // Each weight is its own family; a numeric weight would make Android fall back to the system font.
    fontWeight: {},
    // For text fields. Other text takes its size from the variant of `Text`.
    fontSize: { input: `${INPUT_FONT_SIZE}px` },
    extend: { borderRadius: { control: '12px', card: '16px', sheet: '24px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(THEME_COLORS.light),
        '.dark:root': toCssVariables(THEME_COLORS.dark),
      }),
  ],
};
