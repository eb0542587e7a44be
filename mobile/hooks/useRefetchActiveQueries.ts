import { useSession } from './session/useSession';

/** Returns the `onRefresh` of a screen whose sections each have their own query. */
export function useRefetchActiveQueries(): () => Promise<void> {
  const { queryClient } = useSession();
  return () => queryClient.refetchQueries({ type: 'active' });
}
