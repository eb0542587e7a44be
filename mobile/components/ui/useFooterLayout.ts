import { useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { removeFooter, setFooterHeight } from '../../store/footerStore';

/** Returns the `onLayout` of a view at the bottom of the screen, which keeps toasts above that view. */
export function useFooterLayout(): (event: LayoutChangeEvent) => void {
  const id = useId();
  useEffect(() => () => removeFooter(id), [id]);
  return (event) => setFooterHeight(id, event.nativeEvent.layout.height);
}
