import { MAX_TEAM_SIZE, MAX_TOURNAMENT_TEAMS, MIN_TOURNAMENT_TEAMS } from '@cinque/core';
import type { ReactNode } from 'react';

import { useFormatPlan } from '../../hooks/tournaments/useFormatPlan';
import { useTranslation } from '../../hooks/useTranslation';
import type { TournamentForm } from '../../utils/tournamentForm';
import { FormField } from '../ui/Field';
import { Stepper } from '../ui/Stepper';
import { SwitchRow } from '../ui/SwitchRow';

const COUNT_RANGES = {
  maxTeams: { minimum: MIN_TOURNAMENT_TEAMS, maximum: MAX_TOURNAMENT_TEAMS },
  teamSize: { minimum: 1, maximum: MAX_TEAM_SIZE },
  groupSize: { minimum: MIN_TOURNAMENT_TEAMS, maximum: MAX_TOURNAMENT_TEAMS },
  advancePerGroup: { minimum: 1, maximum: MAX_TOURNAMENT_TEAMS },
  bestNextPlacedCount: { minimum: 0, maximum: MAX_TOURNAMENT_TEAMS },
};

interface CountFieldProps extends Pick<TournamentForm, 'control'> {
  name: keyof typeof COUNT_RANGES;
  hint?: string;
  className?: string;
}

/** The stepper of a numeric setting. It is marked while its value makes the format impossible. */
export function CountField(props: CountFieldProps): ReactNode {
  const { control, name } = props;
  const { t } = useTranslation();
  const result = useFormatPlan(control);
  const breaksPlan = !result.isValid && result.field === name;

  return (
    <FormField {...props} label={t(`tournamentForm.${name}`)}>
      {(field) => <Stepper {...field} {...COUNT_RANGES[name]} hasError={breaksPlan || field.hasError} />}
    </FormField>
  );
}

interface FlagFieldProps extends Pick<TournamentForm, 'control'> {
  name: 'hasSeveralGroups' | 'hasReturnLeg' | 'hasThirdPlaceMatch' | 'isOfficial';
  description?: string;
  leading?: ReactNode;
}

export function FlagField({ control, name, ...rowProps }: FlagFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField control={control} name={name} label={t(`tournamentForm.${name}`)} isLabelHidden>
      {(field) => <SwitchRow {...field} {...rowProps} />}
    </FormField>
  );
}
