import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAdapters } from './useAdapters';

/**
 * Has the screen reader speak `text` when it appears or changes. `role="alert"` announces nothing on a phone,
 * and `aria-live` works only on a `View` on Android.
 */
export function useAnnouncement(text: string | undefined, { isSilentOnMount = false } = {}): void {
  const { screenReader } = useAdapters();
  const isScreenFocused = useIsFocused();
  const previousText = useRef(isSilentOnMount ? text : undefined);

  useEffect(() => {
    // A covered screen also renders new data. Its text is spoken when the user returns.
    if (!isScreenFocused) {
      return;
    }
    if (text && text !== previousText.current) {
      screenReader.announceText(text);
    }
    previousText.current = text;
  }, [screenReader, text, isScreenFocused]);
}
