import { type TimetableSettings, timetableSettingsSchema } from '@cinque/core';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useSaveTimetable } from '../../hooks/timetable/useTimetable';
import { useTimetablePreview } from '../../hooks/timetable/useTimetablePreview';
import { useAdapters } from '../../hooks/useAdapters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime, toLocalDateTime } from '../../utils/dates';
import { navigateBack } from '../../utils/navigation';
import { Button } from '../ui/Button';
import { DraftNotice } from '../ui/DraftNotice';
import { FormField } from '../ui/Field';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { ScrollBody } from '../ui/ScrollBody';
import { SegmentedControl } from '../ui/SegmentedControl';
import { LeagueFields } from './LeagueFields';
import { OneDayFields, OneDayOptions } from './OneDayFields';
import { countMatchesPerRound, getInitialSettings, type TimetableSource } from './timetableDefaults';
import { TimetablePreview, TimetableWarnings } from './TimetablePreview';

export function TimetableForm(source: TimetableSource): ReactNode {
  const { tournament, fixtures, savedSettings } = source;
  const { timeZone } = tournament.venue;
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const now = useNow();
  const saveTimetable = useSaveTimetable(tournament.id);
  const form = useDraftForm({
    draftKey: `timetable:${tournament.id}`,
    schema: timetableSettingsSchema,
    defaultValues: getInitialSettings(source, now),
  });
  const { control, trigger: validateForm } = form;
  const values = useWatch({ control, compute: (settings: TimetableSettings) => settings });
  const summary = useTimetablePreview(fixtures, values, timeZone);
  const today = toLocalDateTime(now, timeZone).date;
  const finishNote =
    summary && t('timetable.finishNote', { time: formatDateTime(summary.endsAt, timeZone, now) });
  useAnnouncement(finishNote, { isSilentOnMount: true });

  // Invalid values have no preview, so their error is shown before the form is submitted.
  useEffect(() => void validateForm(), [validateForm, values]);

  function submitSettings(settings: TimetableSettings): void {
    saveTimetable.mutate(settings, {
      form,
      onSuccess() {
        toast.showToast({ text: t('timetable.saved') });
        navigateBack();
      },
    });
  }

  return (
    <>
      <ScrollBody layout="form">
        <DraftNotice form={form} />
        <FormField control={control} name="mode" label={t('timetable.mode')} isLabelHidden>
          {(field) => (
            <SegmentedControl
              {...field}
              options={[
                { value: 'one_day', label: t('timetable.oneDay') },
                { value: 'league', label: t('timetable.league') },
              ]}
            />
          )}
        </FormField>
        <TimetablePreview tournament={tournament} summary={summary} />
        {values.mode === 'one_day' ? (
          <OneDayFields control={control} minimumDate={today} />
        ) : (
          <LeagueFields
            control={control}
            settings={values}
            minimumDate={today}
            lastDate={summary && toLocalDateTime(summary.endsAt, timeZone).date}
            roundMatchCount={countMatchesPerRound(fixtures)}
          />
        )}
        {summary && (
          <TimetableWarnings
            tournament={tournament}
            summary={summary}
            onAddBreaks={() => form.setValue('hasRestBreaks', true)}
          />
        )}
        {values.mode === 'one_day' && <OneDayOptions control={control} />}
        {savedSettings && <Notice message={t('timetable.replacesTimes')} />}
      </ScrollBody>
      <Footer note={finishNote}>
        <Button
          label={t('timetable.save')}
          isLoading={saveTimetable.isPending}
          onPress={() => form.submitForm(submitSettings)}
        />
      </Footer>
    </>
  );
}
