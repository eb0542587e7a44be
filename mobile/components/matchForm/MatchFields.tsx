import {
  MAX_MATCH_CAPACITY,
  MAX_MATCH_DURATION_MINUTES,
  MIN_MATCH_CAPACITY,
  MIN_MATCH_DURATION_MINUTES,
  type Sport,
  visibilitySchema,
} from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatTimeZoneNote, getPhoneTimeZone, toLocalDateTime } from '../../utils/dates';
import type { MatchForm } from '../../utils/matchForm';
import { VenueField } from '../places/VenueField';
import { DateField, TimeField } from '../ui/DateTimeFields';
import { FormField } from '../ui/Field';
import { LevelField } from '../ui/LevelField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SportPicker } from '../ui/SportPickers';
import { Stepper } from '../ui/Stepper';
import { TextField } from '../ui/TextField';

const DURATION_STEP_MINUTES = 15;

type FieldsProps = Pick<MatchForm, 'control'>;

/** When, where and for whom a match is. */
export function MatchFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const [sport, visibility] = useWatch({ control, name: ['sport', 'visibility'] });
  const visibilityOptions = visibilitySchema.options.map((value) => ({
    value,
    label: t(`matchForm.${value}`),
  }));

  return (
    <>
      <StartFields control={control} />
      <FormField control={control} name="venue" label={t('matchForm.venue')}>
        {(field) => <VenueField {...field} sport={sport} />}
      </FormField>
      <SizeFields control={control} />
      <FormField control={control} name="level" label={t('levels.label')} isLabelHidden>
        {(field) => <LevelField {...field} />}
      </FormField>
      <FormField
        control={control}
        name="visibility"
        label={t('matchForm.visibility')}
        hint={t(`matchForm.${visibility}Hint`)}
      >
        {(field) => <SegmentedControl {...field} options={visibilityOptions} />}
      </FormField>
    </>
  );
}

export function MatchSportField({
  control,
  onSportChange,
}: FieldsProps & { onSportChange?: (sport: Sport) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField control={control} name="sport" label={t('matchForm.sport')}>
      {(field) => (
        <SportPicker
          {...field}
          onChange={(value) => {
            field.onChange(value);
            onSportChange?.(value);
          }}
        />
      )}
    </FormField>
  );
}

export function MatchTitleField({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField control={control} name="title" label={t('matchForm.title')}>
      {(field) => <TextField {...field} placeholder={t('matchForm.titlePlaceholder')} returnKeyType="done" />}
    </FormField>
  );
}

function StartFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const venue = useWatch({ control, name: 'venue' });
  const today = toLocalDateTime(now, venue?.timeZone ?? getPhoneTimeZone()).date;
  const timeZoneNote = venue && formatTimeZoneNote(now, venue);

  return (
    <View className="flex-row gap-3">
      <FormField control={control} name="date" label={t('matchForm.date')} className="flex-1">
        {(field) => <DateField {...field} minimumDate={today} />}
      </FormField>
      <FormField
        control={control}
        name="time"
        label={t('matchForm.time')}
        hint={timeZoneNote ?? undefined}
        className="flex-1"
      >
        {(field) => <TimeField {...field} />}
      </FormField>
    </View>
  );
}

function SizeFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <FormField control={control} name="capacity" label={t('matches.players')} className="flex-1">
        {(field) => <Stepper {...field} minimum={MIN_MATCH_CAPACITY} maximum={MAX_MATCH_CAPACITY} />}
      </FormField>
      <FormField
        control={control}
        name="durationMinutes"
        label={t('matchForm.duration')}
        className="min-w-[156px] flex-1"
      >
        {(field) => (
          <Stepper
            {...field}
            minimum={MIN_MATCH_DURATION_MINUTES}
            maximum={MAX_MATCH_DURATION_MINUTES}
            step={DURATION_STEP_MINUTES}
            formatValue={(minutes) => t('dates.minutes', { minutes })}
          />
        )}
      </FormField>
    </View>
  );
}
