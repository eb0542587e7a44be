import type { ScreenReaderAdapter } from '@cinque/mobile/adapters/screenReader';

/** A phone whose screen reader is off. */
export const fakeScreenReader: ScreenReaderAdapter = {
  watchStatus(listener) {
    listener(false);
    return () => undefined;
  },
  announceText: () => undefined,
  moveFocus: () => undefined,
};
