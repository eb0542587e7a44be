import { Dimensions } from 'react-native';

/** Reports the page's `text-size-adjust` as `fontScale` after each resize; react-native-web always reports 1. */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    const percentage = getComputedStyle(document.documentElement).getPropertyValue('text-size-adjust');
    window.fontScale = parseFloat(percentage) / 100;
  });
}
