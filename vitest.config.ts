import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['{server,dev}/**/*.test.ts'],
          globalSetup: 'dev/testing/globalSetup.ts',
          // Each file has its own database and server, so workers can share loaded modules.
          isolate: false,
          testTimeout: 30_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
    ],
  },
});
