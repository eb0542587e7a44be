import type { DocumentStatus } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Badge, type BadgeProps } from '../ui/Badge';

const STATUS_STYLES: Record<DocumentStatus, Omit<BadgeProps, 'label'>> = {
  missing: { tone: 'warning', icon: 'warning' },
  not_shared: { tone: 'neutral', icon: 'lock-closed' },
  shared: { tone: 'success', icon: 'shield-checkmark' },
};

export function DocumentStatusBadge({ status }: { status: DocumentStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...STATUS_STYLES[status]} label={t(`documents.status.${status}`)} />;
}
