import { QueryClientProvider } from '@tanstack/react-query';

import '../../locales/i18n';

import { SessionContext } from '../../hooks/session/useSession';
import { AppEnvironmentContext } from '../../hooks/useAdapters';
import { ApiContext } from '../../hooks/useApi';
import { createQueryClient } from '../../services/queryCache';

/** Returns the `wrapper` for a hook or component that is rendered without routes or a server. */
export function createWrapper({ adapters = {}, userId = 'user-id' } = {}) {
  const queryClient = createQueryClient();
  return function Wrapper({ children }) {
    return (
      <AppEnvironmentContext value={{ adapters }}>
        <SessionContext value={{ userId }}>
          <ApiContext value={{}}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </ApiContext>
        </SessionContext>
      </AppEnvironmentContext>
    );
  };
}
