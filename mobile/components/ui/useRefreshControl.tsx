import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** Returns a pull-to-refresh control that spins only for a pull, not for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (onRefresh === undefined) {
    return undefined;
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors['foreground-muted']}
      colors={[colors.primary]}
      progressBackgroundColor={colors['surface-modal']}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
