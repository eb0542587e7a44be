import type { ReactNode } from 'react';

import { useDeleteAccount } from '../../hooks/account/useAccountData';
import { useAdapters } from '../../hooks/useAdapters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import type { RequestError } from '../../services/requestError';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Footer } from '../ui/Footer';

interface DeletionFooterProps {
  blockingTournamentCount: number;
  /** Runs when the server refuses, which means that the preview is outdated. */
  onRefusal: () => Promise<unknown>;
}

export function DeletionFooter({ blockingTournamentCount, onRefusal }: DeletionFooterProps): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const dialog = useDisclosure();
  const deleteAccount = useDeleteAccount();
  const isBlocked = blockingTournamentCount > 0;

  function showRefusal(error: RequestError): void {
    dialog.close();
    toast.showToast({ text: describeError(error) });
    void onRefusal();
  }

  return (
    <>
      <Footer
        note={isBlocked ? t('accountDeletion.blockedNote', { count: blockingTournamentCount }) : undefined}
      >
        <Button
          variant="danger"
          label={t('accountDeletion.submit')}
          isDisabled={isBlocked}
          onPress={dialog.open}
        />
      </Footer>
      <ConfirmDialog
        {...dialog.props}
        isDestructive
        title={t('accountDeletion.confirmTitle')}
        message={t('accountDeletion.confirmMessage')}
        confirmLabel={t('accountDeletion.confirm')}
        cancelLabel={t('accountDeletion.keep')}
        isLoading={deleteAccount.isPending}
        onConfirm={() => deleteAccount.mutate(undefined, { onRefusal: showRefusal })}
      />
    </>
  );
}
