import type { OwnRank } from '@cinque/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { formatReputation } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { describeReputation } from './leaderboardTexts';

interface RankRowProps extends OwnRank {
  /** The defaults are the player's name, rating count and profile. */
  title?: string;
  subtitle?: string;
  onPress?: () => void;
}

export const RankRow = memo(function RankRow({ rank, user, ...overrides }: RankRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={user.displayName}
      subtitle={t('players.ratingCount', { count: user.ratingCount })}
      leading={
        <>
          {rank !== null && (
            <Text
              isTabular
              color="foreground-muted"
              aria-label={t('leaderboard.rank', { rank })}
              className="min-w-5"
            >
              {rank}
            </Text>
          )}
          <Avatar user={user} />
        </>
      }
      trailing={
        user.ratingCount > 0 && (
          <Text isTabular weight="bold" aria-label={describeReputation(user.reputation)}>
            {formatReputation(user.reputation)}
          </Text>
        )
      }
      onPress={() => router.push(`/players/${user.id}`)}
      {...overrides}
    />
  );
});
