import type { ReactNode } from 'react';

import { isRefusal } from '../../services/requestError';
import { ErrorState } from './ErrorState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error or loaded state. Cached data outlasts a network error, but not a refusal. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined && !isRefusal(query.error)) {
    return children(query.data);
  }
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : skeleton;
}
