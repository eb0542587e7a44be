import { MAX_CHANGEOVER_MINUTES, MAX_REST_MINUTES, type TimetableSettings } from '@cinque/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { DateField, TimeField } from '../ui/DateTimeFields';
import { type ControlProps, Field, FormField } from '../ui/Field';
import { SwitchRow } from '../ui/SwitchRow';
import { DEFAULT_LAST_KICK_OFF_TIME } from './timetableDefaults';
import { MinutesStepper, PitchAndLengthFields } from './TimetableSteppers';

export function OneDayFields({
  control,
  minimumDate,
}: {
  control: Control<TimetableSettings>;
  minimumDate: string;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <View className="flex-row gap-3">
        <FormField control={control} name="startDate" label={t('timetable.date')} className="flex-1">
          {(field) => <DateField {...field} minimumDate={minimumDate} />}
        </FormField>
        <FormField
          control={control}
          name="firstKickOffTime"
          label={t('timetable.firstKickOff')}
          className="flex-1"
        >
          {(field) => <TimeField {...field} />}
        </FormField>
      </View>
      <PitchAndLengthFields control={control} />
      <View className="flex-row items-end gap-3">
        <FormField
          control={control}
          name="changeoverMinutes"
          label={t('timetable.changeover')}
          className="flex-1"
        >
          {(field) => <MinutesStepper {...field} minimum={0} maximum={MAX_CHANGEOVER_MINUTES} />}
        </FormField>
        <FormField control={control} name="minRestMinutes" label={t('timetable.minRest')} className="flex-1">
          {(field) => <MinutesStepper {...field} minimum={0} maximum={MAX_REST_MINUTES} />}
        </FormField>
      </View>
    </>
  );
}

export function OneDayOptions({ control }: { control: Control<TimetableSettings> }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="gap-4">
      <FormField control={control} name="hasRestBreaks" label={t('timetable.restBreaks')} isLabelHidden>
        {(field) => <SwitchRow {...field} description={t('timetable.restBreaksHint')} />}
      </FormField>
      <FormField control={control} name="lastKickOffTime" label={t('timetable.lastKickOff')} isLabelHidden>
        {(field) => <LastKickOffField {...field} />}
      </FormField>
    </Card>
  );
}

function LastKickOffField({ value, ...field }: ControlProps<string | null>): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-4">
      <SwitchRow
        label={t('timetable.severalDays')}
        description={t('timetable.severalDaysHint')}
        value={value !== null}
        onChange={(isOn) => field.onChange(isOn ? DEFAULT_LAST_KICK_OFF_TIME : null)}
      />
      {value !== null && (
        <Field label={field.label}>
          <TimeField {...field} value={value} />
        </Field>
      )}
    </View>
  );
}
