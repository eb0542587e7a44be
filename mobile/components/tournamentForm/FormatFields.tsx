import {
  MAX_TEAM_SIZE,
  MAX_TOURNAMENT_TEAMS,
  MIN_TOURNAMENT_TEAMS,
  SPORT_DEFINITIONS,
  type TournamentSettings,
} from '@cinque/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeFormatPlan } from '../../utils/formatPlanText';
import type { TournamentForm } from '../../utils/tournamentForm';
import { ListCard } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { type ControlProps, FormField } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { SportPicker } from '../ui/SportPickers';
import { Stepper } from '../ui/Stepper';
import { SwitchRow } from '../ui/SwitchRow';
import { FormatDiagram } from './FormatDiagram';
import { useFormatPlan } from './useFormatPlan';

const FORMATS = ['groups', 'knockout', 'mixed'] as const;

const COUNT_RANGES = {
  maxTeams: { minimum: MIN_TOURNAMENT_TEAMS, maximum: MAX_TOURNAMENT_TEAMS },
  teamSize: { minimum: 1, maximum: MAX_TEAM_SIZE },
  groupSize: { minimum: MIN_TOURNAMENT_TEAMS, maximum: MAX_TOURNAMENT_TEAMS },
  advancePerGroup: { minimum: 1, maximum: MAX_TOURNAMENT_TEAMS },
  bestNextPlacedCount: { minimum: 0, maximum: MAX_TOURNAMENT_TEAMS },
};

type FieldsProps = Pick<TournamentForm, 'control'>;

/** The sport, the format and its sizes. */
export function FormatFields({ form: { control, setValue } }: { form: TournamentForm }): ReactNode {
  const { t } = useTranslation();
  const [format, hasSeveralGroups] = useWatch({ control, name: ['format', 'hasSeveralGroups'] });

  return (
    <>
      <FormField control={control} name="sport" label={t('tournamentForm.sport')}>
        {(field) => (
          <SportPicker
            {...field}
            onChange={(sport) => {
              field.onChange(sport);
              setValue('teamSize', SPORT_DEFINITIONS[sport].defaultTeamSize);
            }}
          />
        )}
      </FormField>
      <FormField control={control} name="format" label={t('tournamentForm.format')}>
        {(field) => <FormatPicker {...field} />}
      </FormField>
      <View className="flex-row gap-3">
        <CountField control={control} name="maxTeams" />
        <CountField control={control} name="teamSize" />
      </View>
      {format === 'groups' && (
        <FlagField
          control={control}
          name="hasSeveralGroups"
          description={t('tournamentForm.hasSeveralGroupsHint')}
        />
      )}
      {(format === 'mixed' || (format === 'groups' && hasSeveralGroups)) && (
        <View className="flex-row gap-3">
          <CountField control={control} name="groupSize" />
          {format === 'mixed' && <CountField control={control} name="advancePerGroup" />}
        </View>
      )}
    </>
  );
}

export function OptionalFormatFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useWatch({ control, name: 'format' });

  return (
    <>
      {format === 'mixed' && (
        <View className="flex-row">
          <CountField
            control={control}
            name="bestNextPlacedCount"
            hint={t('tournamentForm.bestNextPlacedHint')}
          />
        </View>
      )}
      {format !== 'knockout' && (
        <FlagField control={control} name="hasReturnLeg" description={t('tournamentForm.hasReturnLegHint')} />
      )}
      {format !== 'groups' && <FlagField control={control} name="hasThirdPlaceMatch" />}
    </>
  );
}

/** Stays in view above the submit button: the plan, or the reason why the settings cannot work. */
export function PlanSummary({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const result = useFormatPlan(control);
  return result.isValid ? (
    <Notice tone="accent" icon="git-network-outline" message={describeFormatPlan(result.plan)} />
  ) : (
    <Notice tone="danger" message={t(`errors.${result.errorCode}`)} />
  );
}

function FormatPicker({ value, onChange, label }: ControlProps<TournamentSettings['format']>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {FORMATS.map((format) => (
        <CheckRow
          key={format}
          role="radio"
          title={t(`tournamentFormats.${format}.label`)}
          subtitle={t(`tournamentFormats.${format}.description`)}
          leading={<FormatDiagram format={format} isSelected={format === value} />}
          isChecked={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </ListCard>
  );
}

function CountField({
  control,
  name,
  hint,
}: FieldsProps & { name: keyof typeof COUNT_RANGES; hint?: string }): ReactNode {
  const { t } = useTranslation();
  const result = useFormatPlan(control);
  const breaksPlan = !result.isValid && result.field === name;

  return (
    <FormField
      control={control}
      name={name}
      label={t(`tournamentForm.${name}`)}
      hint={hint}
      className="flex-1"
    >
      {(field) => <Stepper {...field} {...COUNT_RANGES[name]} hasError={breaksPlan || field.hasError} />}
    </FormField>
  );
}

export function FlagField({
  control,
  name,
  description,
}: FieldsProps & {
  name: 'hasSeveralGroups' | 'hasReturnLeg' | 'hasThirdPlaceMatch' | 'isOfficial';
  description?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField control={control} name={name} label={t(`tournamentForm.${name}`)} isLabelHidden>
      {(field) => <SwitchRow {...field} description={description} />}
    </FormField>
  );
}
