import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { usePendingRouteStore } from '../../store/pendingRouteStore';
import { navigateToStart } from '../../utils/navigation';

/** The target of an invite link. It is open to everyone, and defers the invite until the user has a session and a profile. */
export default function InviteLinkScreen(): null {
  const { code } = useLocalSearchParams<{ code: string }>();

  useEffect(() => {
    navigateToStart();
    usePendingRouteStore.setState({
      route: { href: `/invites/${encodeURIComponent(code)}`, inviteCode: code },
    });
  }, [code]);

  return null;
}
