import { Keyboard, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar } from 'react-native-snackbar';

import { THEME_COLORS } from '../../constants/colors';
import { selectToastMargin, useFooterStore } from '../../store/footerStore';
import { getToastDurationMs, type Toast, type ToastAdapter } from '../toast';
import { nativeScreenReader } from './nativeScreenReader';

// A toast is dark in both themes.
const colors = THEME_COLORS.dark;

// On iOS the margin starts at the edge of the screen; Android's Snackbar adds the system inset itself.
const bottomInset = Platform.OS === 'ios' ? (initialWindowMetrics?.insets.bottom ?? 0) : 0;

// A visible Snackbar cannot move, so it waits for the layout of a footer that changes with the same action.
const LAYOUT_DELAY_MS = 200;

let showTimer: ReturnType<typeof setTimeout> | undefined;

export const nativeToast: ToastAdapter = {
  showToast(toast) {
    // iOS draws the keyboard in a window above the toast's.
    Keyboard.dismiss();
    clearTimeout(showTimer);
    showTimer = setTimeout(() => showSnackbar(toast), LAYOUT_DELAY_MS);
  },
  dismissToast() {
    clearTimeout(showTimer);
    Snackbar.dismiss();
  },
};

function showSnackbar(toast: Toast): void {
  const { text, action } = toast;
  Snackbar.show({
    text,
    numberOfLines: 6,
    duration: getToastDurationMs(toast),
    marginBottom: selectToastMargin(useFooterStore.getState()) + bottomInset,
    textColor: colors.foreground,
    backgroundColor: colors['surface-selected'],
    action: action && { text: action.label, textColor: colors['primary-text'], onPress: action.onPress },
  });
  // Android's Snackbar is a live region; the library's iOS view announces nothing.
  if (Platform.OS === 'ios') {
    nativeScreenReader.announceText(text);
  }
}
