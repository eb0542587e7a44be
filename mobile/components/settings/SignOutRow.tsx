import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../../hooks/session/useSession';
import { useSignOut } from '../../hooks/session/useSignOut';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const signOut = useSignOut();
  const unsentCount = useStore(useSession().outbox.store, ({ entries }) => entries.length);

  return (
    <>
      <ListRow icon="log-out-outline" title={t('settings.signOut')} trailing={null} onPress={dialog.open} />
      <ConfirmDialog
        {...dialog.props}
        title={t('settings.signOutTitle')}
        message={
          unsentCount > 0 ? t('settings.signOutUnsent', { count: unsentCount }) : t('settings.signOutMessage')
        }
        confirmLabel={t('settings.signOut')}
        isDestructive={unsentCount > 0}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
