import { createContext } from 'react';

import type { ApiClient } from '../services/apiClient';
import { useRequiredContext } from './useRequiredContext';

export const ApiContext = createContext<ApiClient | null>(null);

/** Returns the session's client, or one without a token on the sign-in screens. */
export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'AppProviders');
}
