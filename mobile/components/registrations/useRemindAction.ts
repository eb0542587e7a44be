import { type RegistrationKey, useRemindSquad } from '../../hooks/tournaments/useRegistrations';
import { useAdapters } from '../../hooks/useAdapters';
import { useTranslation } from '../../hooks/useTranslation';
import type { TextButtonProps } from '../ui/TextButton';

/** Returns the Remind action, which notifies the players whose documents are missing or not shared. */
export function useRemindAction(registrationKey: RegistrationKey): TextButtonProps {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const remindSquad = useRemindSquad(registrationKey);

  return {
    label: t('registrations.remind'),
    isLoading: remindSquad.isPending,
    onPress: () =>
      remindSquad.mutate(undefined, {
        onSuccess: ({ remindedCount }) =>
          toast.showToast({ text: t('registrations.reminded', { count: remindedCount }) }),
      }),
  };
}
