import { costTextSchema, SPORT_DEFINITIONS } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useCreateMatch } from '../../hooks/matches/useMatchMutations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import {
  type MatchForm,
  matchFormSchema,
  type MatchFormValues,
  showMatchRefusal,
  toMatchSettings,
} from '../../utils/matchForm';
import { formatCostShare } from '../../utils/matchTexts';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { FormField } from '../ui/Field';
import { Footer } from '../ui/Footer';
import { MoreOptions } from '../ui/MoreOptions';
import { ScrollBody } from '../ui/ScrollBody';
import { SwitchRow } from '../ui/SwitchRow';
import { CostInput } from './CostInput';
import { MatchFields, MatchSportField, MatchTitleField } from './MatchFields';

interface CreateMatchFormProps {
  defaultValues: MatchFormValues;
  /** Play again: the players of this match are invited. */
  previousMatchId?: string;
}

export function CreateMatchForm({ defaultValues, previousMatchId }: CreateMatchFormProps): ReactNode {
  const { t } = useTranslation();
  const createMatch = useCreateMatch();
  const form = useDraftForm({
    draftKey: previousMatchId === undefined ? 'create-match' : `play-again:${previousMatchId}`,
    schema: matchFormSchema,
    defaultValues,
  });

  function submitMatch(): void {
    form.submitForm((values) =>
      createMatch.mutate(
        {
          ...toMatchSettings(values),
          repeatsWeekly: values.repeatsWeekly,
          costCents: values.cost,
          previousMatchId,
          idempotencyKey: form.idempotencyKey,
        },
        {
          form,
          onSuccess: (match) => router.replace(`/matches/${match.id}`),
          onRefusal: (error) => showMatchRefusal(form, error),
        },
      ),
    );
  }

  return (
    <>
      <ScrollBody layout="form">
        <DraftNotice form={form} />
        <MatchSportField
          control={form.control}
          onSportChange={(sport) => form.setValue('capacity', SPORT_DEFINITIONS[sport].defaultCapacity)}
        />
        <MatchFields control={form.control} />
        <OptionalFields control={form.control} />
      </ScrollBody>
      <Footer note={previousMatchId && t('matchForm.playAgainNote')}>
        <Button label={t('matchForm.create')} isLoading={createMatch.isPending} onPress={submitMatch} />
      </Footer>
    </>
  );
}

function OptionalFields({ control }: Pick<MatchForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const [capacity, repeatsWeekly, cost] = useWatch({ control, name: ['capacity', 'repeatsWeekly', 'cost'] });
  const costCents = costTextSchema.safeParse(cost).data;
  const shareText = costCents ? formatCostShare(costCents, capacity) : undefined;
  const { errors } = useFormState({ control });

  return (
    <>
      <FormField control={control} name="repeatsWeekly" label={t('matchSeries.repeat')} isLabelHidden>
        {(field) => (
          <SwitchRow {...field} description={repeatsWeekly ? t('matchSeries.repeatHint') : undefined} />
        )}
      </FormField>
      <MoreOptions hasError={Boolean(errors.title ?? errors.cost)}>
        <MatchTitleField control={control} />
        <FormField control={control} name="cost" label={t('matchCost.title')} hint={t('matchCost.hint')}>
          {(field) => <CostInput {...field} shareText={shareText} />}
        </FormField>
      </MoreOptions>
    </>
  );
}
