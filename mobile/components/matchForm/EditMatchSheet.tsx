import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditMatch } from '../../hooks/matches/useMatchMutations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { matchFormSchema, showMatchRefusal, toMatchFormValues, toMatchSettings } from '../../utils/matchForm';
import type { MatchSheetProps } from '../matches/matchProps';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { MatchFields, MatchTitleField } from './MatchFields';

export function EditMatchSheet(props: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const subtitle = props.match.repeatsWeekly ? t('matchForm.editWeeklyHint') : t('matchForm.editHint');
  return (
    <Sheet {...props} title={t('matchForm.editTitle')} subtitle={subtitle}>
      <EditMatchForm {...props} />
    </Sheet>
  );
}

function EditMatchForm({ match, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const editMatch = useEditMatch(match.id);
  const form = useDraftForm({
    draftKey: `edit-match:${match.id}`,
    schema: matchFormSchema,
    defaultValues: toMatchFormValues(match),
  });

  function submitChanges(): void {
    form.submitForm((values) =>
      editMatch.mutate(toMatchSettings(values), {
        form,
        onSuccess: onClose,
        onRefusal: (error) => showMatchRefusal(form, error),
      }),
    );
  }

  return (
    <>
      <SheetBody>
        <DraftNotice form={form} />
        <MatchTitleField control={form.control} />
        <MatchFields control={form.control} />
      </SheetBody>
      <SheetFooter>
        <Button label={t('common.save')} isLoading={editMatch.isPending} onPress={submitChanges} />
      </SheetFooter>
    </>
  );
}
