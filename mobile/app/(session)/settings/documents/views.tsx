import type { ReactNode } from 'react';

import { DocumentViewTimeline } from '../../../../components/documents/DocumentViewTimeline';
import { QueryState } from '../../../../components/ui/QueryState';
import { Screen } from '../../../../components/ui/Screen';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useDocumentViews } from '../../../../hooks/documents/useDocuments';
import { useTranslation } from '../../../../hooks/useTranslation';

export default function DocumentViewsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDocumentViews();

  return (
    <Screen title={t('documents.views')}>
      <QueryState query={query} skeleton={<Skeleton cardHeights={[96]} rowCount={3} />}>
        {(views) => <DocumentViewTimeline views={views} query={query} />}
      </QueryState>
    </Screen>
  );
}
