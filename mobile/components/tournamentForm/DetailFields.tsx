import { SPORT_DEFINITIONS } from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateRange, toLocalDateTime } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { getFormTimeZone, shiftTournamentDates, type TournamentForm } from '../../utils/tournamentForm';
import { VenueField } from '../places/VenueField';
import { TrophyBanner } from '../tournaments/TrophyBanner';
import { DateField } from '../ui/DateTimeFields';
import { FormField } from '../ui/Field';
import { SportPicker } from '../ui/SportPickers';
import { TextField } from '../ui/TextField';

/** The name, sport, venue and dates, under the banner that they give. */
export function DetailFields({ form, isDrawn }: { form: TournamentForm; isDrawn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const sport = useWatch({ control, name: 'sport' });

  return (
    <>
      <BannerPreview control={control} />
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
      {!isDrawn && (
        <FormField control={control} name="sport" label={t('tournamentForm.sport')}>
          {(field) => (
            <SportPicker
              {...field}
              onChange={(newSport) => {
                field.onChange(newSport);
                form.setValue('teamSize', SPORT_DEFINITIONS[newSport].defaultTeamSize);
              }}
            />
          )}
        </FormField>
      )}
      <FormField control={control} name="venue" label={t('tournamentForm.venue')}>
        {(field) => <VenueField {...field} sport={sport} />}
      </FormField>
      <DateRangeFields form={form} />
    </>
  );
}

/** It repeats the fields below it, so screen readers skip it. */
function BannerPreview({ control }: Pick<TournamentForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const [name, sport, startDate, endDate, venue] = useWatch({
    control,
    name: ['name', 'sport', 'startDate', 'endDate', 'venue'],
  });

  return (
    <View aria-hidden>
      <TrophyBanner
        title={name.trim() || t('tournamentForm.unnamed')}
        subtitle={joinFacts(formatDateRange(startDate, endDate), t(`sports.${sport}`), venue?.cityName)}
      />
    </View>
  );
}

function DateRangeFields({ form }: { form: TournamentForm }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { control } = form;
  const [venue, startDate] = useWatch({ control, name: ['venue', 'startDate'] });
  const today = toLocalDateTime(now, getFormTimeZone(venue)).date;

  function changeStartDate(newStartDate: string): void {
    const { endDate, registrationDeadline } = shiftTournamentDates(form.getValues(), newStartDate, now);
    form.setValue('startDate', newStartDate);
    form.setValue('endDate', endDate);
    form.setValue('registrationDeadline', registrationDeadline);
    form.clearErrors(['startDate', 'endDate', 'registrationDeadline']);
  }

  return (
    <View className="flex-row gap-3">
      <FormField control={control} name="startDate" label={t('tournamentForm.startDate')} className="flex-1">
        {(field) => <DateField {...field} minimumDate={today} onChange={changeStartDate} />}
      </FormField>
      <FormField control={control} name="endDate" label={t('tournamentForm.endDate')} className="flex-1">
        {(field) => <DateField {...field} minimumDate={startDate} />}
      </FormField>
    </View>
  );
}
