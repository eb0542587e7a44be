import type { ReactNode } from 'react';

import { type NamedUser, useBlockUser } from '../../hooks/safety/useSafety';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function BlockDialog({ user, ...dialogProps }: DisclosureProps & { user: NamedUser }): ReactNode {
  const { t } = useTranslation();
  const blockUser = useBlockUser();

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t('safety.blockTitle', { name: getDisplayName(user) })}
      message={t('safety.blockConsequence')}
      confirmLabel={t('safety.blockConfirm')}
      isLoading={blockUser.isPending}
      onConfirm={() => blockUser.mutate(user, { onSuccess: dialogProps.onClose })}
    />
  );
}
