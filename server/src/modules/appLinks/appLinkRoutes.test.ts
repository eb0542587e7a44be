import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { expect, it } from 'vitest';

const FINGERPRINTS = ['A1', 'B2'].map((byte) => Array(32).fill(byte).join(':'));

const unconfiguredServer = await setUpTestServer();
const server = await setUpTestServer({
  PUBLIC_URL: 'https://cinque.example',
  IOS_APP_ID: 'ABCDE12345.app.cinque',
  ANDROID_PACKAGE: 'app.cinque',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', '),
});

it('lets the iOS app open invite links only', async () => {
  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);

  expect(await response.json()).toEqual({
    applinks: { details: [{ appIDs: ['ABCDE12345.app.cinque'], components: [{ '/': '/join/*' }] }] },
  });
});

it('lists each signing certificate of the Android app', async () => {
  const response = await fetch(`${server.url}/.well-known/assetlinks.json`);

  expect(await response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.cinque',
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

it.each(['apple-app-site-association', 'assetlinks.json'])(
  'answers 404 for %s when its variables are not set',
  async (fileName) => {
    const response = await fetch(`${unconfiguredServer.url}/.well-known/${fileName}`);

    expect(response.status).toBe(404);
  },
);
