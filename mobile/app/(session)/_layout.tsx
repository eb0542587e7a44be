import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { RefusedResultPrompt } from '../../components/competition/RefusedResultPrompt';
import { wrapInErrorBoundary } from '../../components/session/ScreenErrorBoundary';
import { SessionEffects } from '../../components/session/SessionEffects';
import { SessionProvider } from '../../components/session/SessionProvider';
import { useSessionStore } from '../../store/sessionStore';

export default function SessionLayout(): ReactNode {
  const session = useSessionStore((state) => state.session);
  if (session === null) {
    return null;
  }

  return (
    <SessionProvider key={session.token} session={session}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={wrapInErrorBoundary}>
        <Stack.Protected guard={session.hasProfile}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!session.hasProfile}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
      </Stack>
      {session.hasProfile && <SessionEffects />}
      {session.hasProfile && <RefusedResultPrompt />}
    </SessionProvider>
  );
}
