import type { ReactNode } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Says why a permission is needed and leads to the system settings. `children` holds the alternative. */
export function PermissionDeniedState({ children, ...props }: EmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();

  return (
    <EmptyState {...props}>
      <Button
        icon="settings-outline"
        label={t('common.openSettings')}
        onPress={() => void systemSettings.openSettings()}
      />
      {children}
    </EmptyState>
  );
}
