import type * as z from 'zod';

import { messageChannel } from './chat/messageChannel';
import type { OutboxEntry, OutboxKind } from './outbox';
import { resultChannel } from './resultChannel';
import type { SessionServices } from './sessionServices';

/** How one kind of outbox entry is read and sent. */
export interface OutboxChannel<Payload> {
  kind: OutboxKind;
  payloadSchema: z.ZodType<Payload>;
  /** Sends `payload` and caches the reply. It can run again after a lost reply, so the request must be idempotent. */
  sendPayload(services: SessionServices, payload: Payload): Promise<void>;
}

const OUTBOX_CHANNELS: OutboxChannel<unknown>[] = [messageChannel, resultChannel];

export async function sendOutboxEntry(services: SessionServices, entry: OutboxEntry): Promise<void> {
  const channel = OUTBOX_CHANNELS.find(({ kind }) => kind === entry.kind);
  if (channel === undefined) {
    throw new Error(`no outbox channel has kind ${entry.kind}`);
  }
  await channel.sendPayload(services, channel.payloadSchema.parse(entry.payload));
}
