import type { DocumentRequest, OwnDocuments } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDeleteDocuments, useSetDocumentSharing } from '../../hooks/documents/useDocuments';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { joinFacts } from '../../utils/text';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { OverflowMenu } from '../ui/OverflowMenu';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { DocumentCard } from './DocumentCard';

function openDocumentForm(): void {
  router.push('/settings/documents/edit');
}

export function OwnDocumentsContent({ documents, requests }: OwnDocuments): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {documents ? (
        <>
          <DocumentCard documents={documents} />
          <Section title={t('documents.sharing')}>
            {requests.length === 0 ? (
              <Notice icon="lock-closed-outline" message={t('documents.notRequested')} />
            ) : (
              <ListCard>
                {requests.map((request) => (
                  <SharingRow key={request.tournamentId} request={request} />
                ))}
              </ListCard>
            )}
          </Section>
        </>
      ) : (
        <EmptyState icon="id-card-outline" title={t('documents.emptyTitle')} message={t('documents.privacy')}>
          <Button icon="add" label={t('documents.add')} onPress={openDocumentForm} />
        </EmptyState>
      )}
      <ListCard>
        <ListRow
          title={t('documents.views')}
          subtitle={t('documents.viewsHint')}
          icon="eye-outline"
          onPress={() => router.push('/settings/documents/views')}
        />
      </ListCard>
    </>
  );
}

function SharingRow({ request }: { request: DocumentRequest }): ReactNode {
  const { t } = useTranslation();
  const setSharing = useSetDocumentSharing(request.tournamentId);
  return (
    <SwitchRow
      className="px-4 py-3"
      label={request.tournamentName}
      description={joinFacts(t(`documents.status.${request.status}`), request.teamName)}
      value={request.status === 'shared'}
      isDisabled={setSharing.isPending}
      onChange={setSharing.mutate}
    />
  );
}

export function OwnDocumentsMenu(): ReactNode {
  const { t } = useTranslation();
  const deletionDialog = useDisclosure();
  const deleteDocuments = useDeleteDocuments();

  return (
    <>
      <OverflowMenu
        title={t('documents.title')}
        actions={[
          { icon: 'create-outline', label: t('documents.edit'), onPress: openDocumentForm },
          {
            icon: 'trash-outline',
            label: t('documents.delete'),
            isDestructive: true,
            onPress: deletionDialog.open,
          },
        ]}
      />
      <ConfirmDialog
        {...deletionDialog.props}
        isDestructive
        title={t('documents.deleteTitle')}
        message={t('documents.deleteMessage')}
        confirmLabel={t('documents.delete')}
        isLoading={deleteDocuments.isPending}
        onConfirm={() => deleteDocuments.mutate(undefined, { onSuccess: deletionDialog.close })}
      />
    </>
  );
}
