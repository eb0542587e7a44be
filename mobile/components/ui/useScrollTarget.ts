import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

const SCROLL_MARGIN = 32;

type ScrollToView = (view: Pick<View, 'measureLayout'> | null) => void;

/** Lets a form field bring itself into view in the nearest `ScrollBody` or `SheetBody`. */
export const ScrollToViewContext = createContext<ScrollToView | null>(null);

interface ScrollTarget<Scroller> {
  scrollViewRef: RefObject<Scroller | null>;
  contentRef: RefObject<View | null>;
  scrollToView: ScrollToView;
  /** The scroll view's `onLayout`. */
  recordViewportHeight: (event: LayoutChangeEvent) => void;
}

export function useScrollTarget<Scroller extends Pick<ScrollView, 'scrollTo'>>(): ScrollTarget<Scroller> {
  const scrollViewRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  const scrollToView = useCallback<ScrollToView>((view) => {
    if (view && contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const visibleHeight = viewportHeight.current - KeyboardController.state().height;
        const isVisibleAtStart = top + height + SCROLL_MARGIN <= visibleHeight;
        scrollViewRef.current?.scrollTo({ y: isVisibleAtStart ? 0 : Math.max(0, top - SCROLL_MARGIN) });
      });
    }
  }, []);

  function recordViewportHeight(event: LayoutChangeEvent): void {
    viewportHeight.current = event.nativeEvent.layout.height;
  }

  return { scrollViewRef, contentRef, scrollToView, recordViewportHeight };
}
