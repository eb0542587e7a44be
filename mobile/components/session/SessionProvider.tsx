import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { SessionContext } from '../../hooks/session/useSession';
import { removeAccountFromPhone } from '../../hooks/session/useSignOut';
import { useAppEnvironment } from '../../hooks/useAdapters';
import { ApiContext } from '../../hooks/useApi';
import {
  createSessionServices,
  type SessionServices,
  startSessionServices,
} from '../../services/sessionServices';
import { clearSession, type Session, useSessionStore } from '../../store/sessionStore';
import { OverlayHost } from '../ui/Overlay';

/** Owns the services of one session. Its `key` must be the token, so that a new session gets new services. */
export function SessionProvider({
  session: { token, userId },
  children,
}: {
  session: Session;
  children: ReactNode;
}): ReactNode {
  const { adapters, apiUrl } = useAppEnvironment();
  const [isRestored, setIsRestored] = useState(false);

  const [services] = useState(() =>
    createSessionServices({ adapters, apiUrl, token, userId }, endRejectedSession),
  );
  useEffect(() => startSessionServices(services, () => setIsRestored(true)), [services]);

  return (
    <SessionContext value={services}>
      <ApiContext value={services.api}>
        <QueryClientProvider client={services.queryClient}>
          <OverlayHost>{isRestored && children}</OverlayHost>
        </QueryClientProvider>
      </ApiContext>
    </SessionContext>
  );
}

function endRejectedSession(services: SessionServices): void {
  const { session, endRequestStatus } = useSessionStore.getState();
  // A late 401 for this token must not end a newer session.
  if (session?.token !== services.token) {
    return;
  }
  if (endRequestStatus !== 'none') {
    void removeAccountFromPhone(services);
  } else {
    void clearSession(services.adapters.secureStorage, { hasExpired: true });
  }
}
