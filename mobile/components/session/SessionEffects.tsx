import { useEffect } from 'react';

import { useLanguageSync } from '../../hooks/account/useAccount';
import { useNotificationUpdates } from '../../hooks/notifications/useNotifications';
import { usePushRegistration, usePushRouting } from '../../hooks/notifications/usePush';
import { usePendingRoute } from '../../hooks/session/usePendingRoute';
import { useSession } from '../../hooks/session/useSession';
import { startLiveUpdates } from '../../services/liveUpdates';

/** Runs what belongs to a session with a profile, and to no single screen. */
export function SessionEffects(): null {
  const { socket, queryClient } = useSession();
  useEffect(() => startLiveUpdates(socket, queryClient), [socket, queryClient]);
  useLanguageSync();
  usePendingRoute();
  useNotificationUpdates();
  usePushRegistration();
  usePushRouting();
  return null;
}
