import { defaultExclude, defineConfig } from 'vitest/config';

import { TEST_WORKER_COUNT } from './dev/testing/workerCount';

// These tests read the output of `npm run build`.
const BUILD_TESTS = 'dev/builds/*.test.ts';

export default defineConfig({
  test: {
    maxWorkers: TEST_WORKER_COUNT,
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts'], isolate: false, testTimeout: 60_000 } },
      {
        test: {
          name: 'server',
          include: ['{server,dev}/**/*.test.ts'],
          exclude: [...defaultExclude, BUILD_TESTS],
          globalSetup: 'dev/testing/globalSetup.ts',
          // Each file has its own database and server, so workers can share loaded modules.
          isolate: false,
          testTimeout: 30_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
      { test: { name: 'build', include: [BUILD_TESTS], testTimeout: 120_000 } },
    ],
  },
});
