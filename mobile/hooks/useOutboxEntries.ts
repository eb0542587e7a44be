import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxChannel } from '../services/outboxChannels';
import { RequestError } from '../services/requestError';
import { useSession } from './session/useSession';

export interface UnsentEntry<Payload> {
  key: string;
  payload: Payload;
  /** Null while the entry waits to be sent. */
  refusal: RequestError | null;
}

/** Returns the unsent entries of `channel`, oldest first. */
export function useOutboxEntries<Payload>(channel: OutboxChannel<Payload>): UnsentEntry<Payload>[] {
  const { outbox } = useSession();
  const entries = useStore(
    outbox.store,
    useShallow((state) => state.entries.filter(({ kind }) => kind === channel.kind)),
  );

  return useMemo(
    () =>
      entries.map(({ key, payload, refusal }) => ({
        key,
        payload: channel.payloadSchema.parse(payload),
        refusal: refusal ? new RequestError(refusal.status, refusal.code, refusal.details) : null,
      })),
    [entries, channel],
  );
}
