import { Snackbar } from 'react-native-snackbar';

import { THEME_COLORS } from '../../constants/colors';
import { getToastDurationMs, TOAST_BOTTOM_MARGIN, type ToastAdapter } from '../toast';

// A toast is dark in both themes.
const colors = THEME_COLORS.dark;

export const nativeToast: ToastAdapter = {
  showToast(toast) {
    const { text, action } = toast;
    Snackbar.show({
      text,
      numberOfLines: 4,
      duration: getToastDurationMs(toast),
      marginBottom: TOAST_BOTTOM_MARGIN,
      textColor: colors.foreground,
      backgroundColor: colors['surface-selected'],
      action: action && { text: action.label, textColor: colors['primary-text'], onPress: action.onPress },
    });
  },
  dismissToast: () => Snackbar.dismiss(),
};
