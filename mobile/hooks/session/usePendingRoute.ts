import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { usePendingRouteStore } from '../../store/pendingRouteStore';
import { useSessionStore } from '../../store/sessionStore';
import { useQueryString } from '../useQueryString';
import { useSession } from './useSession';

/** Opens the screen that waited for sign-in, and records the current one when the session expires. */
export function usePendingRoute(): void {
  const { userId } = useSession();
  const href = useCurrentHref();
  const pendingRoute = usePendingRouteStore((state) => state.route);

  useEffect(() => {
    if (pendingRoute === null) {
      return;
    }
    usePendingRouteStore.setState({ route: null });
    if (pendingRoute.userId === undefined || pendingRoute.userId === userId) {
      router.navigate(pendingRoute.href);
    }
  }, [pendingRoute, userId]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ hasExpired }) => {
        if (hasExpired) {
          usePendingRouteStore.setState({ route: { href, userId } });
        }
      }),
    [href, userId],
  );
}

/** Returns the path with its query, which holds the selected page tab and the record that a form copies. */
function useCurrentHref(): string {
  const pathname = usePathname();
  const queryString = useQueryString();
  return queryString === '' ? pathname : `${pathname}?${queryString}`;
}
