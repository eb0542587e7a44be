import type { TournamentTeam } from '@cinque/core';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';

/** The props of a sheet that acts on one drawn team. */
export interface DrawnTeamProps {
  view: CompetitionView;
  team: TournamentTeam;
  onClose: () => void;
}
