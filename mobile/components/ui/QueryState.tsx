import type { ReactNode } from 'react';

import { getAccessibleData } from '../../services/requestError';
import { ErrorState } from './ErrorState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error or loaded state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  const data = getAccessibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : skeleton;
}
