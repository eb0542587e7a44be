import type {
  PushGateway,
  PushMessage,
  PushOutcome,
  PushTransport,
} from '@cinque/server/adapters/pushTransport';

const FAILURE_OUTCOMES = {
  refusal: { status: 'refused', reason: 'simulated refusal' },
  timeout: { status: 'unavailable', reason: 'simulated timeout' },
  rate_limit: { status: 'unavailable', reason: 'simulated rate limit', retryAfterSeconds: 300 },
  invalid_token: { status: 'invalid_token' },
} satisfies Record<string, PushOutcome>;

export interface FakePushTransport extends PushTransport {
  /** Returns the messages that were accepted for `token`, oldest first. */
  getSentMessages(token: string): PushMessage[];
  failNextSend(token: string, failure: keyof typeof FAILURE_OUTCOMES): void;
}

export function createFakePushTransport(): FakePushTransport {
  const sends: { token: string; message: PushMessage }[] = [];
  const nextFailures = new Map<string, PushOutcome>();

  const gateway: PushGateway = {
    sendMessage(token, message) {
      const failure = nextFailures.get(token);
      if (failure !== undefined) {
        nextFailures.delete(token);
        return Promise.resolve(failure);
      }
      sends.push({ token, message });
      return Promise.resolve({ status: 'accepted' });
    },
  };

  return {
    apns: gateway,
    apns_sandbox: gateway,
    fcm: gateway,
    getSentMessages: (token) => sends.filter((send) => send.token === token).map((send) => send.message),
    failNextSend(token, failure) {
      nextFailures.set(token, FAILURE_OUTCOMES[failure]);
    },
  };
}
