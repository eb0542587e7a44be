import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

const SCROLL_MARGIN = 32;

type ScrollToView = (view: Pick<View, 'measureLayout'> | null) => void;

/** Lets a form field bring itself into view in the nearest `ScrollBody` or `SheetBody`. */
export const ScrollToViewContext = createContext<ScrollToView | null>(null);

interface ScrollTarget<Scroller> {
  scrollViewRef: RefObject<Scroller | null>;
  contentRef: RefObject<View | null>;
  scrollToView: ScrollToView;
}

export function useScrollTarget<Scroller extends Pick<ScrollView, 'scrollTo'>>(): ScrollTarget<Scroller> {
  const scrollViewRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback<ScrollToView>((view) => {
    if (view && contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
      );
    }
  }, []);
  return { scrollViewRef, contentRef, scrollToView };
}
