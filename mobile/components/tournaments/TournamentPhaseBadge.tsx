import type { TournamentPhase } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Badge, type BadgeProps } from '../ui/Badge';

const PHASE_STYLES: Record<TournamentPhase, Omit<BadgeProps, 'label'>> = {
  draft: { tone: 'warning' },
  open: { tone: 'success' },
  full: { tone: 'neutral' },
  deadline_passed: { tone: 'neutral' },
  running: { tone: 'danger', icon: 'ellipse' },
  finished: { tone: 'neutral' },
  cancelled: { tone: 'danger' },
};

export function TournamentPhaseBadge({ phase }: { phase: TournamentPhase }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...PHASE_STYLES[phase]} label={t(`tournamentPhases.${phase}.label`)} />;
}
