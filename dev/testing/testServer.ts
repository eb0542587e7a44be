import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Environment } from '@cinque/server/config';
import type { ServiceContext } from '@cinque/server/context';
import { createServer } from '@cinque/server/createServer';
import { loadBundledPlaces } from '@cinque/server/modules/pitches/loadBundledPlaces';
import axios, { type AxiosInstance } from 'axios';

import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../databaseAdministration';
import { createDevConfig } from '../environment';
import { createFakeDependencies, type FakeDependencies } from '../fakes/server/fakeDependencies';
import { getListeningPort, LOOPBACK_ADDRESS } from '../network';
import { readTestCities } from './testCities';

/** The real server on a loopback port, with its fakes. It runs no job until a test calls `startJobWorkers`. */
export interface TestServer extends FakeDependencies {
  url: string;
  mediaDirectory: string;
  context: ServiceContext;
  /** A client without a session. */
  api: AxiosInstance;
  close: () => Promise<void>;
}

/** Creates a client that resolves for every status, so that tests can assert on refusals. */
export function createApiClient(url: string, token?: string): AxiosInstance {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return axios.create({ baseURL: url, headers, validateStatus: null, proxy: false });
}

/** Creates a database with a unique name, by default from the template of the global setup if there is one. */
export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE): Promise<string> {
  const databaseName = `cinque_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfAbsent(databaseName, templateName);
  return databaseName;
}

export async function startServerOnDatabase(
  databaseName: string,
  environment: Environment = {},
): Promise<TestServer> {
  const mediaDirectory = join(tmpdir(), `${databaseName}_media`);
  const dependencies = createFakeDependencies(
    createDevConfig({
      DATABASE_URL: getDatabaseUrl(databaseName),
      PUBLIC_URL: 'https://cinque.test',
      PORT: '0',
      ...environment,
    }),
    mediaDirectory,
  );
  const server = await createServer(dependencies);
  await loadBundledPlaces(dependencies.database, readTestCities);
  await server.listen();

  const url = `http://${LOOPBACK_ADDRESS}:${getListeningPort(server.httpServer)}`;
  return {
    ...dependencies,
    url,
    mediaDirectory,
    context: server.context,
    api: createApiClient(url),
    close: () => server.close(),
  };
}

/** Starts a server on a database and a media directory of its own, which `close` deletes. */
export async function startTestServer(environment?: Environment): Promise<TestServer> {
  const databaseName = await createTestDatabase();
  const server = await startServerOnDatabase(databaseName, environment);
  return {
    ...server,
    async close() {
      await server.close();
      await dropDatabase(databaseName);
      await rm(server.mediaDirectory, { recursive: true, force: true });
    },
  };
}
