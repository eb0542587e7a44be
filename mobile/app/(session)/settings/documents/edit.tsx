import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentForm } from '../../../../components/documents/DocumentForm';
import { QueryState } from '../../../../components/ui/QueryState';
import { Screen } from '../../../../components/ui/Screen';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useOwnDocuments } from '../../../../hooks/documents/useDocuments';
import { useTranslation } from '../../../../hooks/useTranslation';

export default function EditDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { tournamentId } = useLocalSearchParams<{ tournamentId?: string }>();
  const query = useOwnDocuments();

  return (
    <Screen title={t('documents.title')}>
      <QueryState query={query} skeleton={<Skeleton cardHeights={[88, 40, 206, 76, 76]} />}>
        {({ documents, requests }) => (
          <DocumentForm
            documents={documents}
            request={requests.find((request) => request.tournamentId === tournamentId)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
