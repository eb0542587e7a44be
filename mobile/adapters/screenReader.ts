import type { View } from 'react-native';

/** VoiceOver or TalkBack. Each call does nothing while it is off. */
export interface ScreenReaderAdapter {
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  watchStatus: (listener: (isEnabled: boolean) => void) => () => void;
  /** Speaks `text` after the current speech. */
  announceText: (text: string) => void;
  /** Moves the reading position to `view`, which must be `accessible`. */
  moveFocus: (view: View) => void;
}
