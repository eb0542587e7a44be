import { useMemo } from 'react';

import { resultChannel, type ResultPayload } from '../../services/resultChannel';
import { type UnsentEntry, useOutboxEntries } from '../useOutboxEntries';

export type UnsentResult = UnsentEntry<ResultPayload>;

/** Returns the results in the outbox by fixture id. */
export function useUnsentResults(): Map<string, UnsentResult> {
  const entries = useOutboxEntries(resultChannel);
  return useMemo(() => new Map(entries.map((entry) => [entry.payload.fixtureId, entry])), [entries]);
}
