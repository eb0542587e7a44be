import { type Fixture, toFixtureResult } from '@cinque/core';
import { useMemo } from 'react';

import { resultChannel, type ResultPayload } from '../../services/resultChannel';
import { type UnsentEntry, useOutboxEntries } from '../useOutboxEntries';

export type UnsentResult = UnsentEntry<ResultPayload>;

/** Returns the results in the outbox by fixture id. */
export function useUnsentResults(): Map<string, UnsentResult> {
  const entries = useOutboxEntries(resultChannel);
  return useMemo(() => new Map(entries.map((entry) => [entry.payload.fixtureId, entry])), [entries]);
}

/** Returns `fixture` as it will be once `unsentResult` is stored. */
export function applyUnsentResult(fixture: Fixture, unsentResult: UnsentResult | undefined): Fixture {
  return unsentResult ? { ...fixture, ...toFixtureResult(unsentResult.payload.request.result) } : fixture;
}
