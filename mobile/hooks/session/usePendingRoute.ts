import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { usePendingRouteStore } from '../../store/pendingRouteStore';
import { useSessionStore } from '../../store/sessionStore';
import { useSession } from './useSession';

/** Opens the screen that waited for sign-in, and records the current one when the session expires. */
export function usePendingRoute(): void {
  const { userId } = useSession();
  const pathname = usePathname();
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
          usePendingRouteStore.setState({ route: { href: pathname, userId } });
        }
      }),
    [pathname, userId],
  );
}
