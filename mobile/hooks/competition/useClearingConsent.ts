import { useState } from 'react';
import * as z from 'zod';

import type { RequestError } from '../../services/requestError';
import type { ApiMutation } from '../useApiMutation';

export interface ClearingConsent {
  fixtureIds: string[];
  isLoading: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

interface ConsentingMutation<Request> {
  submitRequest: (request: Request) => void;
  /** Set while the organizer is asked about the results that the request would clear. */
  consent: ClearingConsent | null;
  /** Any other refusal of the latest request. */
  refusal: RequestError | null;
}

/** Returns the fixtures whose results the refused write would clear; none for any other refusal. */
export function getClearedFixtureIds(refusal: RequestError): string[] {
  return refusal.code === 'RESULTS_WOULD_BE_CLEARED'
    ? z.array(z.string()).parse(refusal.details.fixtureIds)
    : [];
}

/** Wraps a `mutation` that the server refuses until the organizer accepts the results that it clears. */
export function useClearingConsent<Reply, Request extends { clearedFixtureIds: string[] }>(
  mutation: ApiMutation<Reply, Request>,
  onSuccess: () => void,
): ConsentingMutation<Request> {
  const [refused, setRefused] = useState<{ request: Request; refusal: RequestError } | null>(null);

  function submitRequest(request: Request): void {
    mutation.mutate(request, { onSuccess, onRefusal: (refusal) => setRefused({ request, refusal }) });
  }

  if (refused?.refusal.code !== 'RESULTS_WOULD_BE_CLEARED') {
    return { submitRequest, consent: null, refusal: refused?.refusal ?? null };
  }
  const fixtureIds = getClearedFixtureIds(refused.refusal);
  const consent: ClearingConsent = {
    fixtureIds,
    isLoading: mutation.isPending,
    onConfirm: () => submitRequest({ ...refused.request, clearedFixtureIds: fixtureIds }),
    onClose: () => setRefused(null),
  };
  return { submitRequest, consent, refusal: null };
}
