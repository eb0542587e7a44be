import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Text } from './Text';
import { useFooterLayout } from './useFooterLayout';
import { ScrollToViewContext, useScrollTarget } from './useScrollTarget';

const CLOSING_SWIPE_DISTANCE = 40;

interface SheetProps extends DisclosureProps {
  title: string;
  subtitle?: string;
  /** For a search or a virtualized list, which needs a parent of fixed height. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet. `children` mount on opening: put the form's state in a child component that renders
 * `SheetBody` and `SheetFooter`. State held outside reaches a text field one frame late and moves its cursor.
 */
export function Sheet({ title, subtitle, isFullHeight, isOpen, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      isOpen={isOpen}
      label={title}
      placement={isFullHeight ? 'fullHeight' : 'bottom'}
      onClose={onClose}
    >
      <View className="shrink grow rounded-t-sheet bg-surface-modal" style={{ paddingBottom: insets.bottom }}>
        <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
        {children}
      </View>
    </Overlay>
  );
}

function SheetHeader({
  title,
  subtitle,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const closingSwipe = Gesture.Pan().runOnJS(true).activeOffsetY(CLOSING_SWIPE_DISTANCE).onStart(onClose);

  return (
    <GestureDetector gesture={closingSwipe}>
      <View collapsable={false} className="pb-1 pl-4 pr-1.5 pt-2">
        <View className="h-1 w-10 self-center rounded-full bg-foreground-muted" />
        <View className="flex-row items-start gap-2 pt-2">
          <View className="min-h-11 flex-1 justify-center">
            <OverlayTitle title={title} />
            {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
    </GestureDetector>
  );
}

export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const { scrollViewRef, contentRef, scrollToView, recordViewportHeight } = useScrollTarget<ScrollView>();

  // The keyboard shrinks the sheet, which can leave the focused field outside the visible part.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={recordViewportHeight}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View ref={contentRef} collapsable={false} className="gap-4 px-4 pb-3 pt-2">
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

export function SheetFooter({ children }: { children: ReactNode }): ReactNode {
  const recordLayout = useFooterLayout();
  return (
    <View className="gap-2 px-4 pb-3 pt-2" onLayout={recordLayout}>
      {children}
    </View>
  );
}
