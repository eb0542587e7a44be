import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanSummary } from '../../../components/tournamentForm/FormatFields';
import { TournamentFields } from '../../../components/tournamentForm/TournamentFields';
import { useFormatPlan } from '../../../components/tournamentForm/useFormatPlan';
import { Button } from '../../../components/ui/Button';
import { DraftNotice } from '../../../components/ui/DraftNotice';
import { Footer } from '../../../components/ui/Footer';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { useCreateTournament } from '../../../hooks/tournaments/useTournaments';
import { useDraftForm } from '../../../hooks/useDraftForm';
import {
  getNewTournamentValues,
  tournamentFormSchema,
  toTournamentSettings,
} from '../../../utils/tournamentForm';

// The plan makes this footer taller than the usual one, which the focused field must clear.
const PLAN_SUMMARY_HEIGHT = 72;

export default function NewTournamentScreen(): ReactNode {
  const { t } = useTranslation();
  const createTournament = useCreateTournament();
  const [defaultValues] = useState(() => getNewTournamentValues(new Date()));
  const form = useDraftForm({ draftKey: 'create-tournament', schema: tournamentFormSchema, defaultValues });
  const planResult = useFormatPlan(form.control);

  function submitTournament(): void {
    form.submitForm((values) =>
      createTournament.mutate(
        { ...toTournamentSettings(values), idempotencyKey: form.idempotencyKey },
        {
          form,
          onSuccess({ id }) {
            // The next step is in the console, and Back from there leads to the tournament.
            router.replace(`/tournaments/${id}`);
            router.push(`/tournaments/${id}/console`);
          },
        },
      ),
    );
  }

  return (
    <Screen title={t('tournamentForm.createTitle')}>
      <ScrollBody layout="form" extraKeyboardClearance={PLAN_SUMMARY_HEIGHT}>
        <DraftNotice form={form} />
        <TournamentFields form={form} />
      </ScrollBody>
      <Footer>
        <PlanSummary control={form.control} />
        <Button
          label={t('tournamentForm.create')}
          isDisabled={!planResult.isValid}
          isLoading={createTournament.isPending}
          onPress={submitTournament}
        />
      </Footer>
    </Screen>
  );
}
