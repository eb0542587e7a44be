import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';

import { getListeningPort, LOOPBACK_ADDRESS } from '@cinque/dev/network';
import { TEST_PUSH_MESSAGE } from '@cinque/dev/testing/factories/notifications';
import { jwtVerify } from 'jose';
import forge from 'node-forge';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createApnsGateways } from './apnsGateways';

const DEVICE_TOKEN = 'ab'.repeat(32);
const IP_ADDRESS_NAME_TYPE = 7;
const CERTIFICATE_LIFETIME_MS = 60 * 60 * 1000;

const tlsOptions = createLoopbackCertificate();
const signingKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const environment = {
  APNS_PRIVATE_KEY: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_BUNDLE_ID: 'app.cinque',
};

/** Creates a self-signed TLS certificate for the loopback address, as PEM. */
function createLoopbackCertificate() {
  const { publicKey, privateKey } = forge.pki.rsa.generateKeyPair(2048);
  const subject = [{ name: 'commonName', value: LOOPBACK_ADDRESS }];

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = publicKey;
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + CERTIFICATE_LIFETIME_MS);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([
    { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_ADDRESS }] },
  ]);
  certificate.sign(privateKey, forge.md.sha256.create());
  return { key: forge.pki.privateKeyToPem(privateKey), cert: forge.pki.certificateToPem(certificate) };
}

/** Sends one message to a local HTTP/2 server that answers with `reply`, or never if it is null. */
async function sendToLocalServer(reply: { status: number; reason?: string } | null) {
  const requests = [];
  const sessions = [];
  const server = createSecureServer(tlsOptions, async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    if (reply !== null) {
      response.writeHead(reply.status).end(reply.reason && JSON.stringify({ reason: reply.reason }));
    }
  }).on('session', (session) => sessions.push(session));
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  onTestFinished(() => {
    server.close();
    sessions.forEach((session) => session.destroy());
  });

  const { apns } = createApnsGateways(environment, {
    address: LOOPBACK_ADDRESS,
    port: getListeningPort(server),
    ca: [tlsOptions.cert],
    ...(reply === null && { requestTimeout: 200 }),
  });
  return { outcome: await apns.sendMessage(DEVICE_TOKEN, TEST_PUSH_MESSAGE), requests };
}

describe('APNs gateway', () => {
  it('posts an alert whose data expo-notifications can read', async () => {
    const { requests } = await sendToLocalServer({ status: 200 });

    const { id, title, body, route, groupId } = TEST_PUSH_MESSAGE;
    expect(requests).toMatchObject([
      {
        headers: {
          ':path': `/3/device/${DEVICE_TOKEN}`,
          'apns-topic': 'app.cinque',
          'apns-push-type': 'alert',
          'apns-collapse-id': id,
        },
        body: { aps: { alert: { title, body }, 'thread-id': groupId }, body: { route } },
      },
    ]);
  });

  it('signs the provider token with the configured key', async () => {
    const { requests } = await sendToLocalServer({ status: 200 });

    const providerToken = requests[0].headers.authorization.replace('bearer ', '');
    expect(await jwtVerify(providerToken, signingKeys.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
      payload: { iss: 'TEAM123456' },
    });
  });

  it.each([
    { status: 200, expected: 'accepted' },
    { status: 410, reason: 'Unregistered', expected: 'invalid_token' },
    { status: 400, reason: 'BadDeviceToken', expected: 'invalid_token' },
    { status: 400, reason: 'DeviceTokenNotForTopic', expected: 'refused' },
    { status: 403, reason: 'InvalidProviderToken', expected: 'refused' },
    { status: 403, reason: 'ExpiredProviderToken', expected: 'unavailable' },
    { status: 429, reason: 'TooManyRequests', expected: 'unavailable' },
    { status: 500, reason: 'InternalServerError', expected: 'unavailable' },
  ])('reports $status $reason as $expected after one request', async ({ expected, ...reply }) => {
    const { outcome, requests } = await sendToLocalServer(reply);

    expect([outcome.status, requests.length]).toEqual([expected, 1]);
  });

  it('requires a delay of 15 minutes after a server error', async () => {
    const { outcome } = await sendToLocalServer({ status: 503, reason: 'ServiceUnavailable' });

    expect(outcome.retryAfterSeconds).toBe(900);
  });

  it('reports a timeout as unavailable', async () => {
    const { outcome } = await sendToLocalServer(null);

    expect(outcome).toEqual({ status: 'unavailable', reason: 'apn write timeout' });
  });
});

describe('createApnsGateways', () => {
  it('creates no gateway when no variable is set', () => {
    expect(createApnsGateways({ APNS_KEY_ID: '' })).toEqual({});
  });

  it.each(Object.keys(environment))('names %s when only that variable is missing', (name) => {
    expect(() => createApnsGateways({ ...environment, [name]: '' })).toThrow(`${name}: not set`);
  });

  it('rejects a key that is not in PEM format', () => {
    expect(() => createApnsGateways({ ...environment, APNS_PRIVATE_KEY: 'AuthKey.p8' })).toThrow(
      'APNS_PRIVATE_KEY: not a private key',
    );
  });

  it('accepts a key with escaped line breaks', () => {
    const escapedKey = environment.APNS_PRIVATE_KEY.replaceAll('\n', '\\n');

    expect(Object.keys(createApnsGateways({ ...environment, APNS_PRIVATE_KEY: escapedKey }))).toEqual([
      'apns',
      'apns_sandbox',
    ]);
  });
});
