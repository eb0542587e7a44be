import type { TournamentDetail } from '@cinque/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useUpload } from '../../hooks/media/useUpload';
import { useSetRulebook } from '../../hooks/tournaments/useTournaments';
import { useAdapters } from '../../hooks/useAdapters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { UploadStatus } from '../media/UploadStatus';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

export function RulebookUploadFooter({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { pdfPicker } = useAdapters();
  const setRulebook = useSetRulebook(tournament.id);
  const upload = useUpload('rulebook', (key, file) =>
    setRulebook.mutate({ key, fileName: file.name, pageCount: null }),
  );
  const picking = useMutation({
    mutationFn: pdfPicker.pickPdf,
    onSuccess: (file) => file && upload.startUpload(file),
  });

  return (
    <Footer>
      {picking.isError && <Notice tone="danger" message={t('rulebook.pickFailed')} />}
      <UploadStatus upload={upload} />
      <Button
        variant={tournament.rulebook ? 'secondary' : 'primary'}
        icon="document-attach-outline"
        label={t(tournament.rulebook ? 'rulebook.replace' : 'rulebook.choose')}
        isLoading={picking.isPending || upload.status === 'pending' || setRulebook.isPending}
        onPress={picking.mutate}
      />
    </Footer>
  );
}

export function RemoveRulebookButton({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const setRulebook = useSetRulebook(tournament.id);

  return (
    <>
      <IconButton icon="trash-outline" label={t('rulebook.remove')} onPress={dialog.open} />
      <ConfirmDialog
        {...dialog.props}
        isDestructive
        title={t('rulebook.removeTitle')}
        message={t('rulebook.removeMessage', { fileName: tournament.rulebook?.fileName })}
        confirmLabel={t('common.remove')}
        isLoading={setRulebook.isPending}
        onConfirm={() => setRulebook.mutate(null)}
      />
    </>
  );
}
