import { EventEmitter } from 'node:events';

import { TOPIC_NAMES } from '@cinque/core';
import { ACCESS_MATRIX, ACCESS_MATRIX_ENVIRONMENT } from '@cinque/dev/testing/accessMatrix/accessMatrix';
import { ROLES } from '@cinque/dev/testing/accessMatrix/accessRows';
import { isReadOnlyEndpoint, sendRequest } from '@cinque/dev/testing/accessMatrix/sendRequest';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import type { Router } from 'express';
import { expect, it } from 'vitest';

import { createApp } from '../src/http/createApp';
import { socketHandlerRegistrars } from '../src/realtime/socketHandlers';
import type { ClientSocket } from '../src/realtime/socketTypes';
import { registerSubscriptionHandlers } from '../src/realtime/subscriptions';

// It matches the addresses of `generateEmail`, and the names of columns that no reply may hold.
const PRIVATE_VALUE_PATTERN = /player\.\w+@cinque\.test|"(starSum|tokenHash|codeHash|suspendedAt|raterId)"/;
// These routes answer with the caller's own email.
const OWN_ACCOUNT_PATTERN = / \/(me(\/(profile|language|export))?$|auth\/|delete-account)/;

const server = await setUpTestServer(ACCESS_MATRIX_ENVIRONMENT);

function listRoutes(router: Partial<Router>): string[] {
  return (router.stack ?? []).flatMap(({ route, handle }) =>
    route ? route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`) : listRoutes(handle),
  );
}

function listSocketEvents(): string[] {
  const fakeSocket = new EventEmitter();
  for (const registerHandlers of [registerSubscriptionHandlers, ...socketHandlerRegistrars]) {
    registerHandlers(server.context, fakeSocket as ClientSocket);
  }
  return fakeSocket
    .eventNames()
    .map(String)
    .flatMap((name) => (name === 'room.subscribe' ? TOPIC_NAMES.map((topic) => `${name} ${topic}`) : name))
    .map((name) => `SOCKET ${name}`);
}

it('has a row in dev/testing/accessMatrix for every route, socket event and topic', () => {
  const endpoints = new Set([...listRoutes(createApp(server.context).router), ...listSocketEvents()]);

  expect(new Set(ACCESS_MATRIX.map((row) => row.endpoint))).toEqual(endpoints);
});

for (const { endpoint, scenarioName, statuses, buildRequest, discardScenario } of ACCESS_MATRIX) {
  it(`${endpoint} answers ${statuses.join(', ')} for ${scenarioName}, without private values`, async () => {
    for (const [index, role] of ROLES.entries()) {
      const { status, data } = await sendRequest(server, { endpoint, ...(await buildRequest(server, role)) });
      if (status < 400 && !isReadOnlyEndpoint(endpoint)) {
        discardScenario(server);
      }

      expect.soft(status, `${role} received ${JSON.stringify(data).slice(0, 200)}`).toBe(statuses[index]);
      if (!OWN_ACCOUNT_PATTERN.test(endpoint)) {
        expect.soft(JSON.stringify(data)).not.toMatch(PRIVATE_VALUE_PATTERN);
      }
    }
  });
}
