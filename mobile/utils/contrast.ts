import { THEME_COLORS } from '../constants/colors';

/** Returns the WCAG contrast ratio of two #RRGGBB colours. */
export function computeContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the text token that reads best on a colour that a user chose. */
export function selectTextToken(backgroundColor: string): 'on-dark' | 'on-bright' {
  const colors = THEME_COLORS.dark;
  return computeContrastRatio(backgroundColor, colors['on-dark']) >=
    computeContrastRatio(backgroundColor, colors['on-bright'])
    ? 'on-dark'
    : 'on-bright';
}

function computeLuminance(color: string): number {
  function getLinearChannel(offset: number): number {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}
