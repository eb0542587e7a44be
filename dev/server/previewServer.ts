import { once } from 'node:events';
import type { Server } from 'node:http';
import { createRequire } from 'node:module';
import type { Socket } from 'node:net';
import { dirname } from 'node:path';

import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { ROOT_DIRECTORY } from '../environment';
import type { FakeMailer } from '../fakes/server/fakeMailer';
import type { FakePushTransport } from '../fakes/server/fakePushTransport';
import { LOOPBACK_ADDRESS } from '../network';
import { DEMO_ACCOUNTS } from '../seed/demoAccounts';
import { createDemoRulebook } from '../seed/demoRulebook';

const require = createRequire(import.meta.url);

const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));
const INBOX_SIZE = 6;

interface PreviewServerOptions {
  port: number;
  apiUrl: string;
  mailer: FakeMailer;
  pushTransport: FakePushTransport;
  /** Serves the web build of the app, from Metro or from an export. */
  appHandler: RequestHandler;
}

/**
 * Serves the app, the API under `/api`, and the phone frame with its inbox under `/preview`, on one origin.
 * It listens on loopback only, because the inbox shows sign-in codes.
 */
export async function startPreviewServer({
  port,
  apiUrl,
  mailer,
  pushTransport,
  appHandler,
}: PreviewServerOptions): Promise<Server> {
  const apiProxy = createProxyMiddleware({
    target: apiUrl,
    pathFilter: '/api/',
    pathRewrite: { '^/api': '' },
  });

  const app = express();
  app.get('/preview/state', (request, response) => {
    const pushes = pushTransport.getSentMessages(request.get('Push-Token') ?? '');
    response.json({
      accounts: DEMO_ACCOUNTS,
      mails: mailer.sentMails.slice(-INBOX_SIZE).reverse(),
      pushes: pushes.slice(-INBOX_SIZE).reverse(),
    });
  });
  app.get('/preview/rulebook.pdf', async (_request, response) => {
    response.type('pdf').send(await createDemoRulebook());
  });
  app.use('/preview/pdfjs', express.static(PDFJS_DIRECTORY));
  app.use('/preview', express.static(`${ROOT_DIRECTORY}dev/server/frame`));
  app.use(apiProxy, appHandler);

  const server = app.listen(port, LOOPBACK_ADDRESS);
  server.on('upgrade', (request, socket: Socket, head) => apiProxy.upgrade(request, socket, head));
  await once(server, 'listening');
  return server;
}
