import { createServer } from '@cinque/server/createServer';
import { loadBundledPlaces } from '@cinque/server/modules/pitches/loadBundledPlaces';
import { runServer } from '@cinque/server/runServer';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { getDatabaseName } from '../databaseAdministration';
import { createDevConfig, devSettings, ROOT_DIRECTORY } from '../environment';
import { createFakeDependencies } from '../fakes/server/fakeDependencies';
import { getLanAddress, LOOPBACK_ADDRESS } from '../network';
import { fetchWhenListening } from '../prebuildPreview';
import { DEMO_ACCOUNTS } from '../seed/demoAccounts';
import { discardInterruptedSeed, seedEmptyDatabase } from '../seed/seedDatabase';
import { seedDemoData } from '../seed/seedDemoData';
import { startPreviewServer } from './previewServer';

const { DATABASE_URL, PORT, PREVIEW_PORT, PREVIEW_METRO_PORT, PHONE_METRO_PORT } = devSettings;
const metroUrl = `http://localhost:${PREVIEW_METRO_PORT}`;

const config = createDevConfig({
  DATABASE_URL,
  PUBLIC_URL: `http://${getLanAddress()}:${PORT}`,
  // A phone reaches the API over the LAN.
  HOST: '0.0.0.0',
  PORT: String(PORT),
});
const dependencies = createFakeDependencies(config, `${ROOT_DIRECTORY}.data/media`, (mail) =>
  console.log(`Mail to ${mail.to}: ${mail.subject}`),
);

await discardInterruptedSeed(getDatabaseName(DATABASE_URL));
const server = await createServer(dependencies);
await loadBundledPlaces(dependencies.database);
await seedEmptyDatabase(server.context, seedDemoData);
await runServer(server);
await startPreviewServer({
  port: PREVIEW_PORT,
  apiUrl: `http://${LOOPBACK_ADDRESS}:${PORT}`,
  mailer: dependencies.mailer,
  pushTransport: dependencies.pushTransport,
  appHandler: createProxyMiddleware({
    target: metroUrl,
    pathFilter: (path) => !path.startsWith('/api/'),
    ws: true,
  }),
});

// A preview that is opened before Metro listens shows a proxy error.
await fetchWhenListening(metroUrl);
console.log(`
Cinque is running.
  Preview  http://localhost:${PREVIEW_PORT}/preview/
  API      ${config.PUBLIC_URL}
  Phone    http://${getLanAddress()}:${PHONE_METRO_PORT} (open it in the development build)

Sign in with any email, or a demo account; the code appears here and beside the preview.
${DEMO_ACCOUNTS.map((account) => `  ${account.role.padEnd(10)} ${account.email}`).join('\n')}
`);
