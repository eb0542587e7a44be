import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from './useRefreshControl';
import { ScrollToViewContext, useScrollTarget } from './useScrollTarget';

// The footer and the field's error line stand between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 124;

const LAYOUT_CLASS_NAMES = { cards: 'gap-3 p-4', form: 'gap-4 p-4', edgeToEdge: '' };

interface ScrollBodyProps {
  layout?: keyof typeof LAYOUT_CLASS_NAMES;
  /** The height by which the screen's footer exceeds one button. */
  extraKeyboardClearance?: number;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The body of a screen whose content is bounded. An unbounded list uses `VirtualList`. */
export function ScrollBody({
  layout = 'cards',
  extraKeyboardClearance = 0,
  onRefresh,
  children,
}: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef, scrollToView, recordViewportHeight } =
    useScrollTarget<KeyboardAwareScrollViewRef>();

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      onLayout={recordViewportHeight}
      bottomOffset={KEYBOARD_CLEARANCE + extraKeyboardClearance}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <View ref={contentRef} collapsable={false} className={clsx('grow', LAYOUT_CLASS_NAMES[layout])}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
