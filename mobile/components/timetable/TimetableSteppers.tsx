import {
  MAX_FIXTURE_MINUTES,
  MAX_PITCH_COUNT,
  MIN_FIXTURE_MINUTES,
  type TimetableSettings,
} from '@cinque/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { type ControlProps, FormField } from '../ui/Field';
import { Stepper } from '../ui/Stepper';

const STEP_MINUTES = 5;

/** Steps by five minutes; any other number can be typed. */
export function MinutesStepper(
  props: ControlProps<number> & { minimum: number; maximum: number },
): ReactNode {
  return <Stepper {...props} step={STEP_MINUTES} />;
}

export function MatchLengthStepper(props: ControlProps<number>): ReactNode {
  return <MinutesStepper {...props} minimum={MIN_FIXTURE_MINUTES} maximum={MAX_FIXTURE_MINUTES} />;
}

export function PitchStepper(props: ControlProps<number>): ReactNode {
  return <Stepper {...props} minimum={1} maximum={MAX_PITCH_COUNT} />;
}

export function PitchAndLengthFields({ control }: { control: Control<TimetableSettings> }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-end gap-3">
      <FormField control={control} name="pitchCount" label={t('timetable.pitches')} className="flex-1">
        {(field) => <PitchStepper {...field} />}
      </FormField>
      <FormField control={control} name="matchMinutes" label={t('timetable.matchLength')} className="flex-1">
        {(field) => <MatchLengthStepper {...field} />}
      </FormField>
    </View>
  );
}
