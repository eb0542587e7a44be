import type { Fixture, ResultEntry, ScorerEntry } from '@cinque/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { enqueueResult } from '../../services/resultChannel';
import { playSuccessHaptic } from '../../utils/haptics';
import { useSession } from '../session/useSession';
import { useUnsentResults } from './useUnsentResults';

/**
 * Returns the function that puts a result for `fixture` in the outbox. The base of the write is fixed
 * when the caller mounts, so a change by another organizer after that moment is reported as a conflict.
 */
export function useSaveResult(
  tournamentId: string,
  fixture: Fixture,
): (result: ResultEntry, scorers?: ScorerEntry[]) => void {
  const { outbox } = useSession();
  const unsentRequest = useUnsentResults().get(fixture.id)?.payload.request;
  const [base] = useState({
    baseVersion: unsentRequest?.baseVersion ?? fixture.version,
    replacedKeys: unsentRequest ? [...unsentRequest.replacedKeys, unsentRequest.idempotencyKey] : [],
  });

  return (result, scorers) => {
    enqueueResult(outbox, {
      tournamentId,
      fixtureId: fixture.id,
      teamAId: fixture.teamAId,
      teamBId: fixture.teamBId,
      request: { ...base, result, scorers, idempotencyKey: randomUUID(), clearedFixtureIds: [] },
    });
    playSuccessHaptic();
  };
}
