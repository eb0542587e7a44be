import { router } from 'expo-router';

import { useSessionStore } from '../store/sessionStore';

/** Returns to the first screen that the user can open: Sign-in, Profile setup or Home. */
export function navigateToStart(): void {
  const { session } = useSessionStore.getState();
  if (session === null) {
    router.dismissTo('/sign-in');
  } else {
    router.dismissTo(session.hasProfile ? '/' : '/profile-setup');
  }
}

/** Returns to the previous screen, or to the start when a link opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    navigateToStart();
  }
}
