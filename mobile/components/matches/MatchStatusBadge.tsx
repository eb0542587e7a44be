import type { MatchPhase } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Badge, type BadgeProps } from '../ui/Badge';

const PHASE_STYLES = {
  live: { tone: 'danger', icon: 'ellipse' },
  ended: { tone: 'neutral' },
  finished: { tone: 'neutral' },
  cancelled: { tone: 'danger' },
} satisfies Record<string, Omit<BadgeProps, 'label'>>;

interface MatchStatusBadgeProps {
  phase: MatchPhase;
  openSpotCount: number;
  /** From 1; null unless the user waits. */
  waitlistPosition: number | null;
  /** Shows "You're in" instead of the open spots. */
  isPlaying?: boolean;
}

export function MatchStatusBadge({
  phase,
  openSpotCount,
  waitlistPosition,
  isPlaying,
}: MatchStatusBadgeProps): ReactNode {
  const { t } = useTranslation();

  if (phase !== 'upcoming') {
    return <Badge {...PHASE_STYLES[phase]} label={t(`matches.phases.${phase}`)} />;
  }
  if (waitlistPosition !== null) {
    const position = t('matchWaitlist.position', { count: waitlistPosition, ordinal: true });
    return <Badge tone="warning" label={t('matchWaitlist.badge', { position })} />;
  }
  if (isPlaying) {
    return <Badge tone="success" label={t('matches.youAreIn')} />;
  }
  if (openSpotCount === 0) {
    return <Badge label={t('matches.full')} />;
  }
  return (
    <Badge
      tone={openSpotCount === 1 ? 'warning' : 'success'}
      label={t('matches.spots', { count: openSpotCount })}
    />
  );
}
