import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';

import { getListeningPort, LOOPBACK_ADDRESS } from '@cinque/dev/network';
import { TEST_PUSH_MESSAGE } from '@cinque/dev/testing/factories/notifications';
import express from 'express';
import { jwtVerify } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createFcmGateway } from './fcmGateway';

const DEVICE_TOKEN = 'fcm-device-token';

const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const environment = {
  FCM_PROJECT_ID: 'cinque',
  FCM_CLIENT_EMAIL: 'push@cinque.example',
  FCM_PRIVATE_KEY: signingKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

function buildReplyBody({ status, errorCode }) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return errorCode
    ? { error: { code: status, message: errorCode, details } }
    : { name: 'projects/cinque/messages/1' };
}

/** Sends one message to a local OAuth and FCM server that answers with `reply`, or never if it is null. */
async function sendToLocalServer(reply: { status: number; errorCode?: string; headers?: object } | null) {
  const assertions = [];
  const requests = [];
  const server = express()
    .post('/token', express.urlencoded(), (request, response) => {
      assertions.push(request.body.assertion);
      response.json({ access_token: 'access-token', expires_in: 3600 });
    })
    .post(/^\/v1\/projects\/cinque\/messages:send$/, express.json(), (request, response) => {
      requests.push({ authorization: request.headers.authorization, message: request.body.message });
      if (reply !== null) {
        response
          .status(reply.status)
          .set(reply.headers ?? {})
          .json(buildReplyBody(reply));
      }
    })
    .listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const origin = `http://${LOOPBACK_ADDRESS}:${getListeningPort(server)}`;
  const gateway = createFcmGateway(environment, {
    fetchImplementation: (url, options) => fetch(origin + new URL(url).pathname, options),
    ...(reply === null && { timeout: 300 }),
  });
  return { outcome: await gateway.sendMessage(DEVICE_TOKEN, TEST_PUSH_MESSAGE), requests, assertions };
}

describe('FCM gateway', () => {
  it('posts a data message that expo-notifications can display', async () => {
    const { requests } = await sendToLocalServer({ status: 200 });

    const { id, title, body } = TEST_PUSH_MESSAGE;
    expect(requests).toEqual([
      {
        authorization: 'Bearer access-token',
        message: {
          token: DEVICE_TOKEN,
          android: { priority: 'HIGH' },
          data: { title, message: body, channelId: 'invite', tag: id, body: '{"route":"/matches/1"}' },
        },
      },
    ]);
  });

  it('signs the token request as the service account', async () => {
    const { assertions } = await sendToLocalServer({ status: 200 });

    expect((await jwtVerify(assertions[0], signingKeys.publicKey)).payload).toMatchObject({
      iss: 'push@cinque.example',
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
  });

  it.each([
    { status: 200, expected: 'accepted' },
    { status: 404, errorCode: 'UNREGISTERED', expected: 'invalid_token' },
    { status: 400, errorCode: 'INVALID_ARGUMENT', expected: 'refused' },
    { status: 403, errorCode: 'SENDER_ID_MISMATCH', expected: 'refused' },
    { status: 429, errorCode: 'QUOTA_EXCEEDED', expected: 'unavailable' },
    { status: 503, errorCode: 'UNAVAILABLE', expected: 'unavailable' },
  ])('reports $status $errorCode as $expected after one request', async ({ expected, ...reply }) => {
    const { outcome, requests } = await sendToLocalServer(reply);

    expect([outcome.status, requests.length]).toEqual([expected, 1]);
  });

  it.each([
    { retryAfter: '300', expectedSeconds: 300 },
    { retryAfter: 'Thu, 14 Jan 2027 20:10:00 GMT', expectedSeconds: 600 },
    { retryAfter: 'malformed', expectedSeconds: undefined },
  ])('reads Retry-After $retryAfter as $expectedSeconds seconds', async ({ retryAfter, expectedSeconds }) => {
    const headers = { 'Retry-After': retryAfter, Date: 'Thu, 14 Jan 2027 20:00:00 GMT' };

    const { outcome } = await sendToLocalServer({ status: 429, errorCode: 'QUOTA_EXCEEDED', headers });

    expect(outcome.retryAfterSeconds).toBe(expectedSeconds);
  });

  it('reports a timeout as unavailable', async () => {
    const { outcome } = await sendToLocalServer(null);

    expect(outcome).toEqual({ status: 'unavailable', reason: expect.stringContaining('timeout') });
  });
});

describe('createFcmGateway', () => {
  it('creates no gateway when no variable is set', () => {
    expect(createFcmGateway({})).toBeUndefined();
  });

  it.each(Object.keys(environment))('names %s when only that variable is missing', (name) => {
    expect(() => createFcmGateway({ ...environment, [name]: '' })).toThrow(`${name}: not set`);
  });
});
