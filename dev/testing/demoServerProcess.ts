// The child process that serves the Jest tests, which cannot load the server's ES modules themselves.
import { createSession } from '@cinque/server/modules/auth/sessionService';
import { findOrCreateAccount } from '@cinque/server/modules/users/userService';
import express from 'express';

import { getListeningPort, LOOPBACK_ADDRESS } from '../network';
import { seedDemoData } from '../seed/seedDemoData';
import { startTestServer } from './testServer';

const server = await startTestServer();
await seedDemoData(server.context);

const controlServer = express()
  .get('/codes/:email', (request, response) =>
    response.json({ code: server.mailer.getLatestCode(request.params.email) }),
  )
  .post('/sessions/:email', async (request, response) => {
    const account = await findOrCreateAccount(server.context, {
      email: request.params.email,
      language: 'en',
    });
    response.json({ account, token: await createSession(server.context, account.id) });
  })
  .listen(0, LOOPBACK_ADDRESS, () => {
    process.send?.({
      apiUrl: server.url,
      controlUrl: `http://${LOOPBACK_ADDRESS}:${getListeningPort(controlServer)}`,
    });
  });

// Jest blocks its event loop while it loads a test file, so it would reuse a connection that timed out meanwhile.
controlServer.keepAliveTimeout = 0;

process.once('disconnect', () => void server.close().then(() => process.exit(0)));
