import { useEffect, useRef } from 'react';

import { useAdapters } from './useAdapters';

/**
 * Has the screen reader speak `text` when it appears or changes. `role="alert"` announces nothing on a phone,
 * and `aria-live` works only on a `View` on Android.
 */
export function useAnnouncement(text: string | undefined, { isSilentOnMount = false } = {}): void {
  const { screenReader } = useAdapters();
  const previousText = useRef(isSilentOnMount ? text : undefined);

  useEffect(() => {
    if (text && text !== previousText.current) {
      screenReader.announceText(text);
    }
    previousText.current = text;
  }, [screenReader, text]);
}
