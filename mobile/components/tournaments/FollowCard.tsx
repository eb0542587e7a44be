import type { TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useFollowing, useSetFollowing } from '../../hooks/tournaments/useFollowing';
import { useRegistrations } from '../../hooks/tournaments/useRegistrations';
import { useTranslation } from '../../hooks/useTranslation';
import { CardSegment } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

/** Lets a spectator keep a public tournament on Home. */
export function FollowCard({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const query = useFollowing(tournament.id);
  const setFollowing = useSetFollowing(tournament.id);
  const following = setFollowing.isPending ? setFollowing.variables : query.data;
  const registrations = useRegistrations(tournament, {
    enabled: tournament.pendingRegistrationCount > 0,
  }).data;
  // A spectator receives only their own pending registration, which already lists the tournament on Home.
  if (registrations?.some(({ status }) => status === 'pending')) {
    return null;
  }

  return (
    <CardSegment isFirst isLast>
      <SwitchRow
        label={t('overview.follow')}
        description={t('overview.followHint')}
        value={following?.isFollowing ?? false}
        className="px-4 py-3"
        onChange={(isFollowing) => setFollowing.mutate({ isFollowing })}
      />
    </CardSegment>
  );
}
