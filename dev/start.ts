import { availableParallelism } from 'node:os';

import concurrently from 'concurrently';

import { createDatabaseIfAbsent, getDatabaseName } from './databaseAdministration';
import { assertNoProductionKeys, devSettings, ROOT_DIRECTORY } from './environment';
import { assertPortFree } from './network';
import { prebuildPreview } from './prebuildPreview';

const { DATABASE_URL, ...ports } = devSettings;

try {
  assertNoProductionKeys(process.env);
  for (const [variableName, port] of Object.entries(ports)) {
    await assertPortFree(variableName, port);
  }
  await createDatabaseIfAbsent(getDatabaseName(DATABASE_URL));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx watch --clear-screen=false dev/server/main.ts', cwd: ROOT_DIRECTORY },
    {
      name: 'preview',
      // By default, Metro leaves a core unused, and has one worker on two cores.
      command: `expo start --web --localhost --port ${ports.PREVIEW_METRO_PORT} --max-workers ${availableParallelism()}`,
      cwd: `${ROOT_DIRECTORY}dev/preview`,
      env: expoEnvironment,
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${ports.PHONE_METRO_PORT}`,
      cwd: `${ROOT_DIRECTORY}dev/phone`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_PORT: ports.PORT },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

// The bundle builds while the server migrates and seeds the database.
prebuildPreview(`http://localhost:${ports.PREVIEW_METRO_PORT}`).catch((error: unknown) =>
  console.error(`Prebuilding the preview failed: ${String(error)}`),
);

// concurrently has already printed which command failed.
await result.catch(() => process.exit(1));
