import type { DocumentRequest } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSetDocumentSharing } from '../../hooks/documents/useDocuments';
import { useHome } from '../../hooks/home/useHome';
import { useAdapters } from '../../hooks/useAdapters';
import { useTranslation } from '../../hooks/useTranslation';
import { PromptCard } from '../home/PromptCard';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';

export function DocumentPrompts({ requests }: { requests: DocumentRequest[] }): ReactNode {
  return requests.map((request) => (
    <DocumentPrompt
      key={request.tournamentId}
      request={request}
      href={`/tournaments/${request.tournamentId}`}
    />
  ));
}

/** The user's open request for one tournament, whose screen the notification opens. */
export function TournamentDocumentPrompt({ tournamentId }: { tournamentId: string }): ReactNode {
  const request = useHome().data?.documentRequests.find((item) => item.tournamentId === tournamentId);
  return request && <DocumentPrompt request={request} href="/settings/documents" />;
}

function DocumentPrompt({ request, href }: { request: DocumentRequest; href: string }): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const { tournamentId, tournamentName, status } = request;
  const setSharing = useSetDocumentSharing(tournamentId);

  function shareDocuments(): void {
    setSharing.mutate(true, {
      onSuccess: () => toast.showToast({ text: t('documents.shared', { tournamentName }) }),
    });
  }

  return (
    <PromptCard
      title={t('documents.requestTitle')}
      subtitle={t('documents.requestHint', { tournamentName })}
      leading={<IconTile icon="id-card" tone="accent" />}
      onPress={() => router.push(href)}
    >
      {status === 'missing' ? (
        <Button
          className="flex-1"
          label={t('documents.add')}
          onPress={() => router.push(`/settings/documents/edit?tournamentId=${tournamentId}`)}
        />
      ) : (
        <Button
          className="flex-1"
          label={t('documents.share')}
          isLoading={setSharing.isPending}
          onPress={shareDocuments}
        />
      )}
    </PromptCard>
  );
}
