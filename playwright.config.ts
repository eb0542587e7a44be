import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// Loads .env, which may set CHROMIUM_PATH.
import '@cinque/dev/environment';
import { TEST_WORKER_COUNT } from '@cinque/dev/testing/workerCount';
import { defineConfig } from '@playwright/test';

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './dev/testing/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: TEST_WORKER_COUNT,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', fullyParallel: false, timeout: 300_000 },
  ],
});
