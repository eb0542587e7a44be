import { type FormatPlanResult, planFormat } from '@cinque/core';
import { useWatch } from 'react-hook-form';

import { toFormatSettings, type TournamentForm } from '../../utils/tournamentForm';

/** Returns the plan that the form's current values give for a full tournament. */
export function useFormatPlan(control: TournamentForm['control']): FormatPlanResult {
  return useWatch({ control, compute: (values) => planFormat(toFormatSettings(values), values.maxTeams) });
}
