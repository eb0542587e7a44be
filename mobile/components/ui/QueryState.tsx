import { type ReactNode, useState } from 'react';

import { getAccessibleData } from '../../services/requestError';
import { ErrorState } from './ErrorState';

export interface QuerySnapshot<Data> {
  data: Data | undefined;
  error: Error | null;
  /** False until the first fetch of the current key has ended. */
  isFetched: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QuerySnapshot<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error or loaded state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  const data = getAccessibleData(query);
  const errorState = useErrorState(query);
  return data === undefined ? (errorState ?? skeleton) : children(data);
}

/** Returns the error state of a failed query, or null. It stays during a poll, although a fetch clears `query.error`. */
export function useErrorState({ data, error, isFetched, refetch }: QuerySnapshot<unknown>): ReactNode {
  const [shownError, setShownError] = useState(error);
  const latestError = error ?? (isFetched && data === undefined ? shownError : null);
  if (latestError !== shownError) {
    setShownError(latestError);
  }

  const [isRetrying, setIsRetrying] = useState(false);
  function retryQuery(): void {
    setIsRetrying(true);
    void refetch().finally(() => setIsRetrying(false));
  }

  return latestError && !isRetrying ? <ErrorState error={latestError} onRetry={retryQuery} /> : null;
}
