import { Keyboard, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar } from 'react-native-snackbar';

import { THEME_COLORS } from '../../constants/colors';
import { getToastDurationMs, TOAST_BOTTOM_MARGIN, type ToastAdapter } from '../toast';

// A toast is dark in both themes.
const colors = THEME_COLORS.dark;

// On iOS the margin starts at the edge of the screen; Android's Snackbar adds the system inset itself.
const bottomInset = Platform.OS === 'ios' ? (initialWindowMetrics?.insets.bottom ?? 0) : 0;

export const nativeToast: ToastAdapter = {
  showToast(toast) {
    const { text, action } = toast;
    // iOS draws the keyboard in a window above the toast's.
    Keyboard.dismiss();
    Snackbar.show({
      text,
      numberOfLines: 4,
      duration: getToastDurationMs(toast),
      marginBottom: TOAST_BOTTOM_MARGIN + bottomInset,
      textColor: colors.foreground,
      backgroundColor: colors['surface-selected'],
      action: action && { text: action.label, textColor: colors['primary-text'], onPress: action.onPress },
    });
  },
  dismissToast: () => Snackbar.dismiss(),
};
