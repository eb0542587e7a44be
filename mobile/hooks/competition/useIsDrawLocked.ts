import { isDrawLocked, type TournamentDetail } from '@cinque/core';

import { useSchedule } from './useSchedule';

export function useIsDrawLocked({ id, teams }: TournamentDetail): boolean {
  const fixtures = useSchedule(id).data?.fixtures ?? [];
  return isDrawLocked(fixtures, teams.filter((team) => team.status === 'withdrawn').length);
}
