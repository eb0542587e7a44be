import { type ReactNode, useDeferredValue } from 'react';

/** Returns true in a component's first render. React then renders it again, without blocking that first frame. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}

/** Mounts `children` after the screen's first frame. It is for content that starts outside the viewport. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useIsFirstFrame() ? null : children;
}
