import type { Environment } from '@cinque/server/config';
import { afterAll, afterEach } from 'vitest';

import { startTestServer, type TestServer } from './testServer';

/** Starts a server for the calling Vitest file, and resets its clock after each test. */
export async function setUpTestServer(environment?: Environment): Promise<TestServer> {
  const server = await startTestServer(environment);
  afterEach(() => server.clock.resetTime());
  afterAll(() => server.close());
  return server;
}
