import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowing, useSetFollowing } from '../../hooks/tournaments/useFollowing';
import { CardSegment } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';

/** Lets a spectator keep a public tournament on Home. */
export function FollowCard({ tournamentId }: { tournamentId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useFollowing(tournamentId);
  const setFollowing = useSetFollowing(tournamentId);
  const following = setFollowing.isPending ? setFollowing.variables : query.data;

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
