import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '../store/persistence';
import { errorCodeSchema, errorDetailsSchema, toRequestError } from './requestError';

export const OUTBOX_KINDS = ['message', 'result'] as const;
export type OutboxKind = (typeof OUTBOX_KINDS)[number];

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const outboxEntrySchema = z.object({
  kind: z.enum(OUTBOX_KINDS),
  /** An entry replaces an unsent one with the same key. */
  key: z.string(),
  payload: z.unknown(),
  /** Set when the server refused the entry, which then waits for the user to add it again or remove it. */
  refusal: z
    .object({
      status: z.number().nullable(),
      // An update can remove a stored code, which must not discard the whole outbox.
      code: errorCodeSchema.catch('INTERNAL_ERROR'),
      details: errorDetailsSchema,
    })
    .optional(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

const outboxStateSchema = z.object({ entries: z.array(outboxEntrySchema) });
type OutboxState = z.infer<typeof outboxStateSchema>;

/** A persistent queue of writes. Entries of one kind are sent one at a time, in order, until the server answers. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  /** Reads the stored entries and starts sending. */
  start: () => Promise<void>;
  stop: () => void;
  addEntry: (entry: Omit<OutboxEntry, 'refusal'>) => void;
  removeEntry: (key: string) => void;
  /** Sends now instead of waiting for the retry delay. */
  sendEntries: () => void;
}

export function createOutbox(userId: string, sendEntry: (entry: OutboxEntry) => Promise<void>): Outbox {
  const store = createStore<OutboxState>()(
    persist(
      (): OutboxState => ({ entries: [] }),
      createPersistOptions(`outbox:${userId}`, outboxStateSchema),
    ),
  );
  const senders = OUTBOX_KINDS.map((kind) => createSender(store, kind, sendEntry));

  function sendEntries(): void {
    senders.forEach((sender) => sender.sendEntries());
  }

  return {
    store,
    sendEntries,
    async start() {
      await store.persist.rehydrate();
      senders.forEach((sender) => sender.setEnabled(true));
    },
    stop: () => senders.forEach((sender) => sender.setEnabled(false)),
    addEntry(entry) {
      store.setState(({ entries }) => ({
        entries: [...entries.filter(({ key }) => key !== entry.key), entry],
      }));
      sendEntries();
    },
    removeEntry(key) {
      store.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.key !== key) }));
    },
  };
}

interface Sender {
  sendEntries: () => void;
  setEnabled: (isEnabled: boolean) => void;
}

function createSender(
  store: StoreApi<OutboxState>,
  kind: OutboxKind,
  sendEntry: (entry: OutboxEntry) => Promise<void>,
): Sender {
  let isEnabled = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sendEntries(): void {
    clearTimeout(retryTimer);
    const entry = store.getState().entries.find((candidate) => candidate.kind === kind && !candidate.refusal);
    if (isEnabled && !isSending && entry) {
      isSending = true;
      sendEntry(entry).then(
        () => settleEntry(entry, []),
        (error: unknown) => handleFailure(entry, error),
      );
    }
  }

  // Matching by identity leaves alone a newer entry that took this one's key while it was in flight.
  function settleEntry(entry: OutboxEntry, replacements: OutboxEntry[]): void {
    isSending = false;
    failureCount = 0;
    // After `stop`, the next session's outbox owns the stored entries.
    if (isEnabled) {
      store.setState(({ entries }) => ({
        entries: entries.flatMap((candidate) => (candidate === entry ? replacements : candidate)),
      }));
      sendEntries();
    }
  }

  function handleFailure(entry: OutboxEntry, error: unknown): void {
    const { isRefusal, status, code, details } = toRequestError(error);
    if (isRefusal && code !== 'UNAUTHENTICATED') {
      settleEntry(entry, [{ ...entry, refusal: { status, code, details } }]);
      return;
    }
    isSending = false;
    if (isEnabled) {
      retryTimer = setTimeout(
        sendEntries,
        Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
      );
      failureCount += 1;
    }
  }

  return {
    sendEntries,
    setEnabled(value) {
      isEnabled = value;
      sendEntries();
    },
  };
}
