import type { NotificationText, PushGatewayName, PushKind } from '@cinque/core';

export const PUSH_TIMEOUT_MS = 10_000;

export interface PushMessage extends NotificationText {
  /** Constant across retries. The phone replaces a displayed push that has the same id. */
  id: string;
  kind: PushKind;
  /** The app route that a tap opens. */
  route: string;
  /** iOS stacks the pushes that share a `groupId`. */
  groupId: string;
}

export type PushOutcome =
  | { status: 'accepted' | 'invalid_token' }
  /** The gateway refused the credentials or the payload; a retry would fail in the same way. */
  | { status: 'refused'; reason: string }
  | TemporaryFailure;

/** A rate limit, server error, timeout or network failure. */
export interface TemporaryFailure {
  status: 'unavailable';
  reason: string;
  /** The minimum delay that the gateway requires before the next attempt. */
  retryAfterSeconds?: number;
}

export interface PushGateway {
  sendMessage(token: string, message: PushMessage): Promise<PushOutcome>;
}

/** A gateway that is not configured is absent. */
export type PushTransport = Partial<Record<PushGatewayName, PushGateway>>;

/** Classifies a failed request by its HTTP `status`, which is undefined when no response arrived. */
export function classifyFailure(
  status: number | undefined,
  reason: string,
  retryAfterSeconds?: number,
): PushOutcome {
  const isTemporary = status === undefined || status === 429 || status >= 500;
  return isTemporary ? { status: 'unavailable', reason, retryAfterSeconds } : { status: 'refused', reason };
}
