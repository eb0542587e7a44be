import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderAdapter } from '../screenReader';

export const nativeScreenReader: ScreenReaderAdapter = {
  watchStatus(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
  announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
