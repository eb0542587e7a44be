import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { useFooterLayout } from './useFooterLayout';

interface FooterProps {
  /** A line above the buttons, such as the reason why one is disabled. */
  note?: string;
  children: ReactNode;
}

/** Holds a screen's main action within thumb reach, and rides above the keyboard. */
export function Footer({ note, children }: FooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  const recordLayout = useFooterLayout();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
        <View className="gap-2 px-4 py-3" onLayout={recordLayout}>
          {note ? (
            <Text variant="meta" className="text-center">
              {note}
            </Text>
          ) : null}
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
