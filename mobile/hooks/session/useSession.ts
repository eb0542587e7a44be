import { createContext } from 'react';

import type { SessionServices } from '../../services/sessionServices';
import { useRequiredContext } from '../useRequiredContext';

export const SessionContext = createContext<SessionServices | null>(null);

export function useSession(): SessionServices {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
