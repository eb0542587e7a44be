import {
  getLeagueDate,
  type LeagueSettings,
  MAX_KICK_OFF_TIME_COUNT,
  MAX_SKIPPED_DATE_COUNT,
  type TimetableSettings,
  type Weekday,
  WEEKDAYS,
} from '@cinque/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { formatDate, formatTime } from '../../utils/dates';
import { toggleItem } from '../../utils/selection';
import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { DateField, TimeField } from '../ui/DateTimeFields';
import { type ControlProps, FormField } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { MatchDayTile } from './MatchDayTile';
import { PitchAndLengthFields } from './TimetableSteppers';

/** A suggested kick-off follows the previous one by the match length, rounded up to this step. */
const KICK_OFF_STEP_MINUTES = 15;

interface LeagueFieldsProps {
  control: Control<TimetableSettings>;
  settings: LeagueSettings;
  minimumDate: string;
  /** The date on which the previewed league ends. */
  lastDate: string | undefined;
  roundMatchCount: number;
}

export function LeagueFields({
  control,
  settings,
  minimumDate,
  lastDate,
  roundMatchCount,
}: LeagueFieldsProps): ReactNode {
  const { t } = useTranslation();
  const weeklyMatchCount = settings.pitchCount * settings.kickOffTimes.length;

  return (
    <>
      <FormField control={control} name="startDate" label={t('timetable.from')}>
        {(field) => <DateField {...field} minimumDate={minimumDate} />}
      </FormField>
      <FormField control={control} name="weekday" label={t('timetable.weekday')}>
        {(field) => <WeekdayPicker {...field} startDate={settings.startDate} />}
      </FormField>
      <PitchAndLengthFields control={control} />
      <FormField control={control} name="kickOffTimes" label={t('timetable.kickOffTimes')}>
        {(field) => <KickOffTimesField {...field} settings={settings} />}
      </FormField>
      {weeklyMatchCount < roundMatchCount && (
        <Notice
          tone="warning"
          message={t('timetable.roundExceedsWeek', { roundMatchCount, weeklyMatchCount })}
        />
      )}
      {lastDate !== undefined && (
        <FormField
          control={control}
          name="skippedDates"
          label={t('timetable.matchDays')}
          hint={t('timetable.matchDaysHint')}
        >
          {(field) => <SkippedDatesPicker {...field} settings={settings} lastDate={lastDate} />}
        </FormField>
      )}
    </>
  );
}

function WeekdayPicker({
  value,
  onChange,
  label,
  startDate,
}: ControlProps<Weekday> & { startDate: string }): ReactNode {
  return (
    <ChipGroup role="radiogroup" label={label}>
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          role="radio"
          label={formatDate(getLeagueDate({ startDate, weekday }, 0), 'EEEE')}
          isSelected={weekday === value}
          onPress={() => onChange(weekday)}
        />
      ))}
    </ChipGroup>
  );
}

function KickOffTimesField({
  value: times,
  onChange,
  hasError,
  settings,
}: ControlProps<string[]> & { settings: LeagueSettings }): ReactNode {
  const { t } = useTranslation();

  function addTime(): void {
    const latestKickOff = `${settings.startDate}T${[...times].sort().at(-1)}:00Z`;
    const gapMinutes = Math.ceil(settings.matchMinutes / KICK_OFF_STEP_MINUTES) * KICK_OFF_STEP_MINUTES;
    onChange([...times, formatTime(addMinutes(latestKickOff, gapMinutes), 'UTC')]);
  }

  return (
    <>
      {times.map((time, timeIndex) => (
        <View key={timeIndex} className="flex-row items-center gap-2">
          <View className="flex-1">
            <TimeField
              label={t('timetable.kickOffNumber', { number: timeIndex + 1 })}
              value={time}
              hasError={hasError}
              onChange={(newTime) =>
                onChange(times.map((other, index) => (index === timeIndex ? newTime : other)))
              }
            />
          </View>
          <IconButton
            isOutlined
            icon="trash-outline"
            label={t('timetable.removeTime', { time })}
            isDisabled={times.length === 1}
            onPress={() => onChange(times.filter((_time, index) => index !== timeIndex))}
          />
        </View>
      ))}
      {times.length < MAX_KICK_OFF_TIME_COUNT && (
        <Button isCompact variant="secondary" icon="add" label={t('timetable.addTime')} onPress={addTime} />
      )}
    </>
  );
}

type SkippedDatesPickerProps = ControlProps<string[]> & { settings: LeagueSettings; lastDate: string };

function SkippedDatesPicker({
  value: skippedDates,
  onChange,
  label,
  settings,
  lastDate,
}: SkippedDatesPickerProps): ReactNode {
  const dates = Array.from({ length: MAX_SKIPPED_DATE_COUNT }, (_, weekIndex) =>
    getLeagueDate(settings, weekIndex),
  ).filter((date) => date <= lastDate);

  return (
    <View role="group" aria-label={label} className="-m-1 flex-row flex-wrap">
      {dates.map((date) => (
        <MatchDayTile
          key={date}
          date={date}
          isSkipped={skippedDates.includes(date)}
          onPress={() => onChange(toggleItem(skippedDates, date))}
        />
      ))}
    </View>
  );
}
