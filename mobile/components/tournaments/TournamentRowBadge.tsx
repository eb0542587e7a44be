import type { TournamentPhase, TournamentSummary } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../ui/Badge';
import { TournamentPhaseBadge } from './TournamentPhaseBadge';

interface TournamentRowBadgeProps {
  tournament: Pick<TournamentSummary, 'approvedTeamCount' | 'maxTeams'>;
  phase: TournamentPhase;
}

/** The team count while registration is open, and the phase otherwise. */
export function TournamentRowBadge({ tournament, phase }: TournamentRowBadgeProps): ReactNode {
  const { approvedTeamCount, maxTeams } = tournament;
  const { t } = useTranslation();

  return phase === 'open' ? (
    <Badge tone="accent" label={t('tournaments.countOfMaximum', { approvedTeamCount, maxTeams })} />
  ) : (
    <TournamentPhaseBadge phase={phase} />
  );
}
