import { Stack } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { AppProviders } from '../components/session/AppProviders';
import { wrapInErrorBoundary } from '../components/session/ScreenErrorBoundary';
import { useAppStartup } from '../hooks/useAppStartup';
import { useSessionStore } from '../store/sessionStore';

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const isReady = useAppStartup();
  const isSignedIn = useSessionStore((state) => state.session !== null);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} screenLayout={wrapInErrorBoundary}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(session)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="verify-code" />
        </Stack.Protected>
      </Stack>
    </AppProviders>
  );
}
