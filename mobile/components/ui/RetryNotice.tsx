import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from './Notice';

interface RetryNoticeProps {
  message: string;
  query: { isFetching: boolean; refetch: () => Promise<unknown> };
}

/** A failed read of one part of a screen. `ErrorState` replaces the whole body instead. */
export function RetryNotice({ message, query }: RetryNoticeProps): ReactNode {
  const { t } = useTranslation();
  const action = {
    label: t('common.retry'),
    isLoading: query.isFetching,
    onPress: () => void query.refetch(),
  };
  return <Notice tone="warning" message={message} action={action} />;
}
