import { LEVELS, visibilitySchema } from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { formatTimeZoneNote, getPhoneTimeZone, toLocalDateTime } from '../../utils/dates';
import { shiftTournamentDates, type TournamentForm } from '../../utils/tournamentForm';
import { VenueField } from '../places/VenueField';
import { DateField, TimeField } from '../ui/DateTimeFields';
import { FormField } from '../ui/Field';
import { MoreOptions } from '../ui/MoreOptions';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { FlagField, FormatFields, OptionalFormatFields } from './FormatFields';

interface TournamentFieldsProps {
  form: TournamentForm;
  /** Hides the settings that the draw has fixed. */
  isDrawn?: boolean;
}

/** The fields that Create tournament and Edit tournament share. */
export function TournamentFields({ form, isDrawn }: TournamentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [sport, visibility] = useWatch({ control, name: ['sport', 'visibility'] });
  const visibilityOptions = visibilitySchema.options.map((value) => ({
    value,
    label: t(`tournaments.visibility.${value}`),
  }));
  const levelOptions = [null, ...LEVELS].map((value) => ({
    value,
    label: String(value ?? t('tournamentForm.anyLevel')),
  }));

  return (
    <>
      <FormField control={control} name="name" label={t('tournamentForm.name')}>
        {(field) => (
          <TextField
            {...field}
            placeholder={t('tournamentForm.namePlaceholder')}
            autoCapitalize="words"
            returnKeyType="done"
          />
        )}
      </FormField>
      {isDrawn ? (
        <Notice icon="lock-closed-outline" message={t('tournamentForm.lockedAfterDraw')} />
      ) : (
        <FormatFields form={form} />
      )}
      <FormField control={control} name="venue" label={t('tournamentForm.venue')}>
        {(field) => <VenueField {...field} sport={sport} />}
      </FormField>
      <DateFields form={form} isDrawn={isDrawn} />
      <FormField
        control={control}
        name="visibility"
        label={t('tournamentForm.visibility')}
        hint={t(`tournamentForm.visibilityHint.${visibility}`)}
      >
        {(field) => <SegmentedControl {...field} options={visibilityOptions} />}
      </FormField>
      {!isDrawn && (
        <FlagField control={control} name="isOfficial" description={t('tournamentForm.officialHint')} />
      )}
      <MoreOptions>
        {!isDrawn && <OptionalFormatFields control={control} />}
        <FormField control={control} name="level" label={t('levels.label')}>
          {(field) => <SegmentedControl {...field} options={levelOptions} />}
        </FormField>
      </MoreOptions>
    </>
  );
}

function DateFields({ form, isDrawn }: TournamentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { control } = form;
  const [venue, startDate] = useWatch({ control, name: ['venue', 'startDate'] });
  const today = toLocalDateTime(now, venue?.timeZone ?? getPhoneTimeZone()).date;
  const timeZoneNote = venue && formatTimeZoneNote(now, venue);

  function changeStartDate(newStartDate: string): void {
    const { endDate, registrationDeadline } = shiftTournamentDates(form.getValues(), newStartDate, now);
    form.setValue('startDate', newStartDate);
    form.setValue('endDate', endDate);
    form.setValue('registrationDeadline', registrationDeadline);
    form.clearErrors(['startDate', 'endDate', 'registrationDeadline']);
  }

  return (
    <>
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="startDate"
          label={t('tournamentForm.startDate')}
          className="flex-1"
        >
          {(field) => <DateField {...field} minimumDate={today} onChange={changeStartDate} />}
        </FormField>
        <FormField control={control} name="endDate" label={t('tournamentForm.endDate')} className="flex-1">
          {(field) => <DateField {...field} minimumDate={startDate} />}
        </FormField>
      </View>
      {!isDrawn && (
        <FormField
          control={control}
          name="registrationDeadline"
          label={t('tournamentForm.deadline')}
          hint={timeZoneNote ?? undefined}
        >
          {({ value, onChange, hasError }) => (
            <View className="flex-row gap-3">
              <View className="flex-1">
                <DateField
                  label={t('tournamentForm.deadlineDate')}
                  value={value.date}
                  minimumDate={today}
                  hasError={hasError}
                  onChange={(date) => onChange({ ...value, date })}
                />
              </View>
              <View className="flex-1">
                <TimeField
                  label={t('tournamentForm.deadlineTime')}
                  value={value.time}
                  hasError={hasError}
                  onChange={(time) => onChange({ ...value, time })}
                />
              </View>
            </View>
          )}
        </FormField>
      )}
    </>
  );
}
