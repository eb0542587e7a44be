import { LEVELS, visibilitySchema } from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatTimeZoneNote, toLocalDateTime } from '../../utils/dates';
import { countDaysToDeadline, getFormTimeZone, type TournamentForm } from '../../utils/tournamentForm';
import { Card } from '../ui/Card';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { DateField, TimeField } from '../ui/DateTimeFields';
import { FormField } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { MoreOptions } from '../ui/MoreOptions';
import { Notice } from '../ui/Notice';
import { OptionTiles } from '../ui/OptionTiles';
import { PitchCard } from '../ui/PitchCard';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StatTile } from '../ui/StatTile';
import { CountField, FlagField } from './SettingFields';

const VISIBILITY_ICONS = { private: 'lock-closed-outline', public: 'compass-outline' } as const;

type FieldsProps = Pick<TournamentForm, 'control'>;

/** Who can find and enter the tournament, and until when. */
export function RegistrationFields({ control, isDrawn }: FieldsProps & { isDrawn: boolean }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  if (isDrawn) {
    return (
      <>
        <Notice icon="lock-closed-outline" message={t('tournamentForm.lockedAfterDraw')} />
        <VisibilityField control={control} />
        <OptionalLevelField control={control} />
      </>
    );
  }
  return (
    <>
      <RegistrationPreview control={control} />
      <DeadlineField control={control} />
      <VisibilityField control={control} />
      <Card className="py-3">
        <FlagField
          control={control}
          name="isOfficial"
          description={t('tournamentForm.officialHint')}
          leading={!isNarrow && <IconTile icon="shield-checkmark" tone="accent" />}
        />
      </Card>
      <CountField control={control} name="teamSize" hint={t('tournamentForm.teamSizeHint')} />
      <MoreOptions>
        <OptionalLevelField control={control} />
      </MoreOptions>
    </>
  );
}

function RegistrationPreview({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const [sport, maxTeams, teamSize, registrationDeadline, venue] = useWatch({
    control,
    name: ['sport', 'maxTeams', 'teamSize', 'registrationDeadline', 'venue'],
  });
  const dayCount = countDaysToDeadline({ registrationDeadline, venue }, useNow());

  return (
    <PitchCard className="flex-row gap-3 p-3">
      <CourtBackdrop sport={sport} />
      <StatTile isOnPitch count={maxTeams} label={t('tournamentForm.preview.teams')} />
      <StatTile isOnPitch count={maxTeams * teamSize} label={t('tournamentForm.preview.players')} />
      <StatTile isOnPitch count={dayCount} label={t('tournamentForm.preview.days', { count: dayCount })} />
    </PitchCard>
  );
}

function DeadlineField({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const venue = useWatch({ control, name: 'venue' });
  const timeZoneNote = venue && formatTimeZoneNote(now, venue);

  return (
    <FormField
      control={control}
      name="registrationDeadline"
      label={t('tournamentForm.deadline')}
      hint={timeZoneNote ?? undefined}
    >
      {({ value, onChange, hasError }) => (
        <View className="flex-row gap-3">
          <View className="flex-[3]">
            <DateField
              label={t('tournamentForm.deadlineDate')}
              value={value.date}
              minimumDate={toLocalDateTime(now, getFormTimeZone(venue)).date}
              hasError={hasError}
              onChange={(date) => onChange({ ...value, date })}
            />
          </View>
          <View className="flex-[2]">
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
  );
}

function VisibilityField({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const visibility = useWatch({ control, name: 'visibility' });
  const options = visibilitySchema.options.map((value) => ({
    value,
    label: t(`tournaments.visibility.${value}`),
  }));

  return (
    <FormField
      control={control}
      name="visibility"
      label={t('tournamentForm.visibility')}
      hint={t(`tournamentForm.visibilityHint.${visibility}`)}
    >
      {(field) => (
        <OptionTiles
          {...field}
          options={options}
          renderSymbol={(value, color) => <Icon name={VISIBILITY_ICONS[value]} size={24} color={color} />}
        />
      )}
    </FormField>
  );
}

function OptionalLevelField({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const options = [null, ...LEVELS].map((value) => ({
    value,
    label: String(value ?? t('tournamentForm.anyLevel')),
  }));

  return (
    <FormField control={control} name="level" label={t('levels.label')}>
      {(field) => <SegmentedControl {...field} options={options} />}
    </FormField>
  );
}
