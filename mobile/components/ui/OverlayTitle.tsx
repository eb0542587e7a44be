import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { Text } from './Text';

// Exceeds the overlay's entry animation, because a screen reader cannot focus a transparent view.
const FOCUS_DELAY_MS = 300;

/** The heading of a sheet or dialog. It takes the screen reader's focus, which would stay on the covered screen. */
export function OverlayTitle({ title }: { title: string }): ReactNode {
  const { screenReader } = useAdapters();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) {
        screenReader.moveFocus(viewRef.current);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [screenReader]);

  return (
    <View ref={viewRef} accessible role="heading">
      <Text variant="section">{title}</Text>
    </View>
  );
}
