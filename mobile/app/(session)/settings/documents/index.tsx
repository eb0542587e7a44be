import type { ReactNode } from 'react';

import { OwnDocumentsContent, OwnDocumentsMenu } from '../../../../components/documents/OwnDocumentsContent';
import { QueryState } from '../../../../components/ui/QueryState';
import { Screen } from '../../../../components/ui/Screen';
import { ScrollBody } from '../../../../components/ui/ScrollBody';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useOwnDocuments } from '../../../../hooks/documents/useDocuments';
import { useTranslation } from '../../../../hooks/useTranslation';

export default function OwnDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnDocuments();

  return (
    <Screen title={t('documents.title')} action={query.data?.documents && <OwnDocumentsMenu />}>
      <QueryState query={query} skeleton={<Skeleton cardHeights={[320]} rowCount={2} />}>
        {(ownDocuments) => (
          <ScrollBody onRefresh={query.refetch}>
            <OwnDocumentsContent {...ownDocuments} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
