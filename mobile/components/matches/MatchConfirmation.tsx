import type { ReactNode } from 'react';

import type { MatchMutation } from '../../hooks/matches/useMatchMutations';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import type { english } from '../../locales/en';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface MatchConfirmationProps extends DisclosureProps {
  /** Selects the dialog's texts. */
  name: keyof typeof english.matchConfirmations;
  mutation: MatchMutation;
}

/** Runs `mutation` after a confirmation, and closes when it succeeds. */
export function MatchConfirmation({ name, mutation, ...dialogProps }: MatchConfirmationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t(`matchConfirmations.${name}.title`)}
      message={t(`matchConfirmations.${name}.message`)}
      confirmLabel={t(`matchConfirmations.${name}.confirm`)}
      cancelLabel={t(`matchConfirmations.${name}.dismiss`)}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: dialogProps.onClose })}
    />
  );
}
