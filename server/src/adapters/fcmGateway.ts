import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { gaxios, JWT } from 'google-auth-library';
import * as z from 'zod';

import { type Environment, parseOptionalEnvironment } from '../config';
import { privateKeySchema } from './privateKeySchema';
import {
  classifyFailure,
  PUSH_TIMEOUT_MS,
  type PushGateway,
  type PushMessage,
  type PushOutcome,
} from './pushTransport';

const fcmConfigSchema = z.object({
  FCM_PROJECT_ID: z.string(),
  FCM_CLIENT_EMAIL: z.email(),
  FCM_PRIVATE_KEY: privateKeySchema,
});

const errorBodySchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

/** Creates the gateway for FCM's HTTP v1 API, or returns undefined if no `FCM_` variable is set. */
export function createFcmGateway(
  environment: Environment,
  connectionOptions: Pick<gaxios.GaxiosOptions, 'fetchImplementation' | 'timeout'> = {},
): PushGateway | undefined {
  const config = parseOptionalEnvironment(fcmConfigSchema, environment);
  if (config === undefined) {
    return undefined;
  }

  const url = `https://fcm.googleapis.com/v1/projects/${config.FCM_PROJECT_ID}/messages:send`;
  const client = new JWT({
    email: config.FCM_CLIENT_EMAIL,
    key: config.FCM_PRIVATE_KEY,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    transporterOptions: { timeout: PUSH_TIMEOUT_MS, ...connectionOptions },
  });

  return {
    async sendMessage(token, message) {
      try {
        await client.request({ url, method: 'POST', data: buildRequestBody(token, message) });
        return { status: 'accepted' };
      } catch (error) {
        if (!(error instanceof gaxios.GaxiosError)) {
          throw error;
        }
        return convertFailure(error);
      }
    },
  };
}

/** Builds a data-only message with the keys that expo-notifications displays, also while the app is closed. */
function buildRequestBody(token: string, { id, kind, title, body, route }: PushMessage): object {
  return {
    message: {
      token,
      android: { priority: 'HIGH' },
      data: { title, message: body, channelId: kind, tag: id, body: JSON.stringify({ route }) },
    },
  };
}

function convertFailure(error: gaxios.GaxiosError): PushOutcome {
  const details = errorBodySchema.safeParse(error.response?.data).data?.error.details ?? [];
  return details.some((detail) => detail.errorCode === 'UNREGISTERED')
    ? { status: 'invalid_token' }
    : classifyFailure(error.response?.status, error.message, parseRetryAfter(error.response?.headers));
}

/** Returns `Retry-After` in seconds. The header holds either a delay or an HTTP date, which is relative to `Date`. */
function parseRetryAfter(headers: Headers | undefined): number | undefined {
  const value = headers?.get('retry-after') ?? '';
  const seconds = /^\d+$/.test(value)
    ? Number(value)
    : differenceInSeconds(value, headers?.get('date') ?? '');
  return Number.isNaN(seconds) ? undefined : seconds;
}
