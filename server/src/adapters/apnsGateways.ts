import apn from '@parse/node-apn';
import * as z from 'zod';

import { type Environment, parseOptionalEnvironment } from '../config';
import { privateKeySchema } from './privateKeySchema';
import {
  classifyFailure,
  PUSH_TIMEOUT_MS,
  type PushGateway,
  type PushMessage,
  type PushOutcome,
  type PushTransport,
} from './pushTransport';

const INVALID_TOKEN_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];
// Apple documents this delay for a 5xx status. node-apn does not expose `Retry-After`.
const SERVER_ERROR_RETRY_AFTER_SECONDS = 15 * 60;

const apnsConfigSchema = z.object({
  APNS_PRIVATE_KEY: privateKeySchema,
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_BUNDLE_ID: z.string(),
});

/** Creates the production and sandbox gateways, or none if no `APNS_` variable is set. */
export function createApnsGateways(
  environment: Environment,
  connectionOptions: Pick<apn.ProviderOptions, 'address' | 'port' | 'ca' | 'requestTimeout'> = {},
): PushTransport {
  const config = parseOptionalEnvironment(apnsConfigSchema, environment);
  if (config === undefined) {
    return {};
  }

  const options: apn.ProviderOptions = {
    token: { key: config.APNS_PRIVATE_KEY, keyId: config.APNS_KEY_ID, teamId: config.APNS_TEAM_ID },
    // node-apn would retry at once; the job queue retries with backoff.
    connectionRetryLimit: 0,
    requestTimeout: PUSH_TIMEOUT_MS,
    ...connectionOptions,
  };
  return {
    apns: createGateway({ ...options, production: true }, config.APNS_BUNDLE_ID),
    apns_sandbox: createGateway({ ...options, production: false }, config.APNS_BUNDLE_ID),
  };
}

function createGateway(options: apn.ProviderOptions, bundleId: string): PushGateway {
  const provider = new apn.Provider(options);
  return {
    async sendMessage(token, message) {
      const [failure] = (await provider.send(buildNotification(message, bundleId), token)).failed;
      return failure === undefined ? { status: 'accepted' } : convertFailure(failure);
    },
  };
}

function buildNotification(
  { id, title, body, route, groupId }: PushMessage,
  bundleId: string,
): apn.Notification {
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    collapseId: id,
    // expo-notifications exposes only the top-level `body` object, as `content.data`.
    rawPayload: { aps: { alert: { title, body }, sound: 'default', 'thread-id': groupId }, body: { route } },
  });
}

function convertFailure(failure: apn.ResponseFailure): PushOutcome {
  const reason = failure.response?.reason ?? String(failure.error?.message);
  if (INVALID_TOKEN_REASONS.includes(reason)) {
    return { status: 'invalid_token' };
  }
  // node-apn has signed a new provider token by now, so the next attempt can succeed.
  if (reason === 'ExpiredProviderToken') {
    return { status: 'unavailable', reason };
  }
  const isServerError = failure.status !== undefined && failure.status >= 500;
  return classifyFailure(
    failure.status,
    reason,
    isServerError ? SERVER_ERROR_RETRY_AFTER_SECONDS : undefined,
  );
}
