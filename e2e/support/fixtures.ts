import { ROOT_DIRECTORY } from '@cinque/dev/environment';
import { getListeningPort, LOOPBACK_ADDRESS } from '@cinque/dev/network';
import { startPreviewServer } from '@cinque/dev/server/previewServer';
import { startTestServer, type TestServer } from '@cinque/dev/testing/testServer';
import { expect, test as baseTest } from '@playwright/test';
import express from 'express';

import { createPhone, type Phone, type PhoneOptions } from './phone';

const EXPORT_DIRECTORY = `${ROOT_DIRECTORY}dev/preview/dist`;

/** Each worker has its own server and database, and serves the exported preview in front of them. */
export const test = baseTest.extend<
  { openPhone: (options?: PhoneOptions) => Promise<Phone> },
  { server: TestServer; previewUrl: string }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const appHandler = express
        .Router()
        .use(express.static(EXPORT_DIRECTORY), (_request, response) =>
          response.sendFile('index.html', { root: EXPORT_DIRECTORY }),
        );
      const previewServer = await startPreviewServer({
        port: 0,
        apiUrl: server.url,
        mailer: server.mailer,
        pushTransport: server.pushTransport,
        appHandler,
      });
      await provide(`http://${LOOPBACK_ADDRESS}:${getListeningPort(previewServer)}`);
      previewServer.close();
    },
    { scope: 'worker' },
  ],

  openPhone: async ({ browser, server, previewUrl }, provide, testInfo) => {
    const phones: Phone[] = [];
    await provide(async (options = {}) => {
      const phone = await createPhone(browser, previewUrl, options);
      phones.push(phone);
      return phone;
    });

    server.clock.resetTime();
    for (const [index, { page }] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      }
      await page.context().close();
    }
    expect(phones.flatMap((phone) => phone.uncaughtErrors)).toEqual([]);
  },
});

export { expect };
