import { renameNamedTeamSchema } from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useRenameNamedTeam } from '../../hooks/tournaments/useRegistrations';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { TeamBanner } from '../teams/TeamBanner';
import { Button } from '../ui/Button';
import { FormField } from '../ui/Field';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { getRegistrationKey, type RegistrationProps } from './RegistrationRow';

export function RenameTeamSheet({
  isOpen,
  onClose,
  ...props
}: RegistrationProps & DisclosureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('namedTeams.rename')}>
      <RenameTeamForm {...props} onSaved={onClose} />
    </Sheet>
  );
}

function RenameTeamForm({ onSaved, ...props }: RegistrationProps & { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const renameTeam = useRenameNamedTeam(getRegistrationKey(props));
  const form = useDraftForm({
    draftKey: `rename-team:${props.registration.id}`,
    schema: renameNamedTeamSchema,
    defaultValues: { name: props.registration.name },
  });
  const name = useWatch({ control: form.control, name: 'name' }).trim() || props.registration.name;

  function submitName(): void {
    form.submitForm((request) => renameTeam.mutate(request, { form, onSuccess: onSaved }));
  }

  return (
    <>
      <SheetBody>
        <TeamBanner isCompact team={{ ...props.registration, name }} subtitle={props.tournament.name} />
        <FormField control={form.control} name="name" label={t('namedTeams.name')}>
          {(field) => (
            <TextField {...field} autoCapitalize="words" returnKeyType="done" onSubmitEditing={submitName} />
          )}
        </FormField>
      </SheetBody>
      <SheetFooter>
        <Button label={t('common.save')} isLoading={renameTeam.isPending} onPress={submitName} />
      </SheetFooter>
    </>
  );
}
