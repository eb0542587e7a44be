import type { TournamentDetail } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFormatPlan } from '../../hooks/tournaments/useFormatPlan';
import { useTournamentFormPage } from '../../hooks/tournaments/useTournamentFormPage';
import { useEditTournament } from '../../hooks/tournaments/useTournaments';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import {
  toDrawnTournamentSettings,
  tournamentFormSchema,
  toTournamentFormValues,
  toTournamentSettings,
} from '../../utils/tournamentForm';
import type { TournamentFormPage } from '../../utils/tournamentFormPages';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { Notice } from '../ui/Notice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { PlanSummary } from './PlanSummary';
import { TournamentFormFields, TournamentFormTabs } from './TournamentFormPages';

interface EditTournamentProps {
  tournament: TournamentDetail;
  initialPage?: TournamentFormPage;
  onClose: () => void;
}

export function EditTournamentSheet({ isOpen, ...props }: EditTournamentProps & DisclosureProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isFullHeight isOpen={isOpen} title={t('tournamentForm.edit')} onClose={props.onClose}>
      <EditTournamentForm {...props} />
    </Sheet>
  );
}

function EditTournamentForm({ tournament, initialPage, onClose }: EditTournamentProps): ReactNode {
  const { t } = useTranslation();
  const editTournament = useEditTournament(tournament.id);
  const [defaultValues] = useState(() => toTournamentFormValues(tournament));
  const form = useDraftForm({
    draftKey: `edit-tournament:${tournament.id}`,
    schema: tournamentFormSchema,
    defaultValues,
  });
  const planResult = useFormatPlan(form.control);
  const [page, setPage] = useTournamentFormPage(form, initialPage);
  const isDrawn = tournament.status === 'running';

  function submitChanges(): void {
    form.submitForm((values) =>
      editTournament.mutate(
        isDrawn ? toDrawnTournamentSettings(values, tournament) : toTournamentSettings(values),
        { form, onSuccess: onClose },
      ),
    );
  }

  return (
    <>
      <View className="mb-2 border-b border-foreground-muted/25">
        <TournamentFormTabs page={page} isDrawn={isDrawn} onChange={setPage} />
      </View>
      <SheetBody key={page}>
        <DraftNotice form={form} />
        <TournamentFormFields form={form} page={page} isDrawn={isDrawn} />
        {page === 'details' && <Notice icon="notifications-outline" message={t('tournamentForm.editHint')} />}
      </SheetBody>
      <SheetFooter>
        {!isDrawn && <PlanSummary result={planResult} page={page} />}
        <Button
          label={t('common.save')}
          isDisabled={!isDrawn && !planResult.isValid}
          isLoading={editTournament.isPending}
          onPress={submitChanges}
        />
      </SheetFooter>
    </>
  );
}
