import { type ReactNode, useState } from 'react';

import { useEditMatch } from '../../hooks/matches/useMatchMutations';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useTranslation } from '../../hooks/useTranslation';
import { matchFormSchema, showMatchRefusal, toMatchFormValues, toMatchSettings } from '../../utils/matchForm';
import type { MatchSheetProps } from '../matches/matchProps';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { type ControlProps, Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { EditPreview } from './EditPreview';
import { MatchFields, MatchSportField, MatchTitleField } from './MatchFields';

export function EditMatchSheet(props: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...props} title={t('matchForm.editTitle')}>
      <EditMatchForm {...props} />
    </Sheet>
  );
}

function EditMatchForm({ match, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const editMatch = useEditMatch(match.id);
  const [isOneOff, setIsOneOff] = useState(true);
  const form = useDraftForm({
    draftKey: `edit-match:${match.id}`,
    schema: matchFormSchema,
    defaultValues: toMatchFormValues(match),
  });

  function submitChanges(): void {
    form.submitForm((values) =>
      editMatch.mutate(
        { ...toMatchSettings(values), isOneOff },
        {
          form,
          onSuccess: onClose,
          onRefusal: (error) => showMatchRefusal(form, error),
        },
      ),
    );
  }

  return (
    <>
      <SheetBody>
        <DraftNotice form={form} />
        <EditPreview match={match} control={form.control} />
        {match.repeatsWeekly && <ScopeField value={isOneOff} onChange={setIsOneOff} />}
        <MatchFields control={form.control} />
        <MatchSportField control={form.control} />
        <MatchTitleField control={form.control} />
      </SheetBody>
      <SheetFooter>
        <Button label={t('common.save')} isLoading={editMatch.isPending} onPress={submitChanges} />
      </SheetFooter>
    </>
  );
}

/** `value` is true for an edit of this week's match only. */
function ScopeField(props: Pick<ControlProps<boolean>, 'value' | 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const label = t('matchSeries.scope');
  const options = [
    { value: true, label: t('matchSeries.oneOff') },
    { value: false, label: t('matchSeries.everyWeek') },
  ];

  return (
    <Field label={label} hint={t(props.value ? 'matchSeries.oneOffHint' : 'matchSeries.everyWeekHint')}>
      <SegmentedControl {...props} label={label} options={options} />
    </Field>
  );
}
