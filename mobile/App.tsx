import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type AppEnvironment, AppEnvironmentContext } from './hooks/useAdapters';

const routes = require.context('./app', true, /\.tsx$/);

export function App(environment: AppEnvironment): ReactNode {
  return (
    <AppEnvironmentContext value={environment}>
      <ExpoRoot context={routes} />
    </AppEnvironmentContext>
  );
}
