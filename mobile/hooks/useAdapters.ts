import { createContext } from 'react';

import type { DeviceAdapters } from '../adapters/deviceAdapters';
import { useRequiredContext } from './useRequiredContext';

/** What an entry point hands to the app. */
export interface AppEnvironment {
  adapters: DeviceAdapters;
  /** Has no trailing slash. */
  apiUrl: string;
}

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);

export function useAppEnvironment(): AppEnvironment {
  return useRequiredContext(AppEnvironmentContext, 'App');
}

export function useAdapters(): DeviceAdapters {
  return useAppEnvironment().adapters;
}
