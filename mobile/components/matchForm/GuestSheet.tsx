import { guestSchema } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddGuest } from '../../hooks/matches/useMatchMutations';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { MatchSheetProps } from '../matches/matchProps';
import { Button } from '../ui/Button';
import { FormField } from '../ui/Field';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

export function GuestSheet(props: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...props} title={t('matchPlayers.addGuest')} subtitle={t('matchPlayers.addGuestHint')}>
      <GuestForm {...props} />
    </Sheet>
  );
}

function GuestForm({ match, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const addGuest = useAddGuest(match.id);
  const form = useDraftForm({
    draftKey: `match-guest:${match.id}`,
    schema: guestSchema,
    defaultValues: { name: '' },
  });

  function submitGuest(): void {
    form.submitForm(({ name }) =>
      addGuest.mutate({ name, idempotencyKey: form.idempotencyKey }, { form, onSuccess: onClose }),
    );
  }

  return (
    <>
      <SheetBody>
        <FormField
          control={form.control}
          name="name"
          label={t('matchPlayers.guestName')}
          hint={t('matchPlayers.guestHint')}
        >
          {(field) => (
            <TextField
              {...field}
              icon="person-outline"
              placeholder={t('matchPlayers.guestPlaceholder')}
              autoCapitalize="words"
              autoComplete="off"
              returnKeyType="done"
              onSubmitEditing={submitGuest}
            />
          )}
        </FormField>
      </SheetBody>
      <SheetFooter>
        <Button label={t('matchPlayers.confirmGuest')} isLoading={addGuest.isPending} onPress={submitGuest} />
      </SheetFooter>
    </>
  );
}
