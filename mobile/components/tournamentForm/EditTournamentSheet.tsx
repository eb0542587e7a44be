import type { TournamentDetail } from '@cinque/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditTournament } from '../../hooks/tournaments/useTournaments';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useDraftForm } from '../../hooks/useDraftForm';
import {
  toDrawnTournamentSettings,
  tournamentFormSchema,
  toTournamentFormValues,
  toTournamentSettings,
} from '../../utils/tournamentForm';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { PlanSummary } from './FormatFields';
import { TournamentFields } from './TournamentFields';
import { useFormatPlan } from './useFormatPlan';

export function EditTournamentSheet({
  tournament,
  ...sheetProps
}: DisclosureProps & { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('tournamentForm.edit')} subtitle={t('tournamentForm.editHint')}>
      <EditTournamentForm tournament={tournament} onSaved={sheetProps.onClose} />
    </Sheet>
  );
}

function EditTournamentForm({
  tournament,
  onSaved,
}: {
  tournament: TournamentDetail;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const editTournament = useEditTournament(tournament.id);
  const [defaultValues] = useState(() => toTournamentFormValues(tournament));
  const form = useDraftForm({
    draftKey: `edit-tournament:${tournament.id}`,
    schema: tournamentFormSchema,
    defaultValues,
  });
  const planResult = useFormatPlan(form.control);
  const isDrawn = tournament.status === 'running';

  function submitChanges(): void {
    form.submitForm((values) =>
      editTournament.mutate(
        isDrawn ? toDrawnTournamentSettings(values, tournament) : toTournamentSettings(values),
        { form, onSuccess: onSaved },
      ),
    );
  }

  return (
    <>
      <SheetBody>
        <DraftNotice form={form} />
        <TournamentFields form={form} isDrawn={isDrawn} />
      </SheetBody>
      <SheetFooter>
        {!isDrawn && <PlanSummary control={form.control} />}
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
