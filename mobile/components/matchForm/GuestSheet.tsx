import { getSmallerSide, guestSchema } from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useAddGuest } from '../../hooks/matches/useMatchMutations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import type { MatchProps, MatchSheetProps } from '../matches/matchProps';
import { SIDE_COLORS } from '../matches/SideShirt';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { FormField } from '../ui/Field';
import { ProgressSegments } from '../ui/ProgressSegments';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { PreviewCard } from './PreviewCard';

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
  const typedName = useWatch({ control: form.control, name: 'name' });

  function submitGuest(): void {
    form.submitForm(({ name }) =>
      addGuest.mutate({ name, idempotencyKey: form.idempotencyKey }, { form, onSuccess: onClose }),
    );
  }

  return (
    <>
      <SheetBody>
        <GuestPreview match={match} name={typedName.trim()} />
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

function GuestPreview({ match, name }: MatchProps & { name: string }): ReactNode {
  const { t } = useTranslation();
  const { participants, capacity } = match;
  const side = getSmallerSide(participants);
  const playerCount = Math.min(participants.length + 1, capacity);

  return (
    <PreviewCard
      sport={match.sport}
      leading={
        <Avatar
          user={{ id: match.id, displayName: name, photoKey: null }}
          size={44}
          ringColor={SIDE_COLORS[side]}
        />
      }
      title={name === '' ? t('matchPlayers.yourGuest') : name}
      subtitle={t('matchPlayers.guestSpot', { side: t(`matches.sides.${side}`), playerCount, capacity })}
    >
      <ProgressSegments
        isOnPitch
        filledCount={playerCount}
        totalCount={capacity}
        label={t('matches.players')}
      />
    </PreviewCard>
  );
}
