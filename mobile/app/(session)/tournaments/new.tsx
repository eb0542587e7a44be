import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { PlanSummary } from '../../../components/tournamentForm/PlanSummary';
import {
  TournamentFormFields,
  TournamentFormTabs,
} from '../../../components/tournamentForm/TournamentFormPages';
import { Button } from '../../../components/ui/Button';
import { DraftNotice } from '../../../components/ui/DraftNotice';
import { Footer } from '../../../components/ui/Footer';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { useFormatPlan } from '../../../hooks/tournaments/useFormatPlan';
import { useTournamentFormPage } from '../../../hooks/tournaments/useTournamentFormPage';
import { useCreateTournament } from '../../../hooks/tournaments/useTournaments';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useTranslation } from '../../../hooks/useTranslation';
import {
  getNewTournamentValues,
  tournamentFormSchema,
  toTournamentSettings,
} from '../../../utils/tournamentForm';
import { TOURNAMENT_FORM_PAGES } from '../../../utils/tournamentFormPages';

// The plan makes this footer taller than the usual one, which the focused field must clear.
const PLAN_SUMMARY_HEIGHT = 72;

export default function NewTournamentScreen(): ReactNode {
  const { t } = useTranslation();
  const createTournament = useCreateTournament();
  const [defaultValues] = useState(() => getNewTournamentValues(new Date()));
  const form = useDraftForm({ draftKey: 'create-tournament', schema: tournamentFormSchema, defaultValues });
  const planResult = useFormatPlan(form.control);
  const [page, setPage] = useTournamentFormPage(form);
  const nextPage = TOURNAMENT_FORM_PAGES[TOURNAMENT_FORM_PAGES.indexOf(page) + 1];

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
    <Screen
      title={t('tournamentForm.createTitle')}
      subheader={<TournamentFormTabs page={page} onChange={setPage} />}
    >
      <ScrollBody
        key={page}
        layout="form"
        extraKeyboardClearance={page === 'format' ? PLAN_SUMMARY_HEIGHT : 0}
      >
        <DraftNotice form={form} />
        <TournamentFormFields form={form} page={page} />
      </ScrollBody>
      <Footer>
        <PlanSummary result={planResult} page={page} />
        {nextPage ? (
          <Button
            label={t('tournamentForm.continue')}
            isDisabled={page === 'format' && !planResult.isValid}
            onPress={() => void form.handleSubmit(() => setPage(nextPage))()}
          />
        ) : (
          <Button
            label={t('tournamentForm.create')}
            isDisabled={!planResult.isValid}
            isLoading={createTournament.isPending}
            onPress={submitTournament}
          />
        )}
      </Footer>
    </Screen>
  );
}
