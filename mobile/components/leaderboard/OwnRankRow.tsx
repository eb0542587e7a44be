import { MIN_RANKED_RATING_COUNT, type OwnRank } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../hooks/account/useAccount';
import { useTranslation } from '../../hooks/useTranslation';
import { useLeaderboardStore } from '../../store/leaderboardStore';
import { ProgressSegments } from '../ui/ProgressSegments';
import { RankRow } from './RankRow';

/** The user's rank, or the reason why they have none. */
export function OwnRankRow({ ownRank }: { ownRank: OwnRank }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const sport = useLeaderboardStore((filters) => filters.sport);
  const rowProps = { ...ownRank, title: t('leaderboard.you') };
  const { ratingCount } = ownRank.user;

  function describeExclusion(): string {
    if (sport !== null && !account?.sports.includes(sport)) {
      return t('leaderboard.otherSport');
    }
    return t(account?.homeCity ? 'leaderboard.otherArea' : 'leaderboard.noHomeCity');
  }

  if (ownRank.rank !== null) {
    return <RankRow {...rowProps} />;
  }
  if (ratingCount >= MIN_RANKED_RATING_COUNT) {
    return (
      <RankRow
        {...rowProps}
        subtitle={describeExclusion()}
        onPress={() => router.push('/settings/profile')}
      />
    );
  }
  return (
    <>
      <RankRow
        {...rowProps}
        subtitle={t('leaderboard.ratingsNeeded', { count: MIN_RANKED_RATING_COUNT - ratingCount })}
      />
      <View className="px-4 pb-3">
        <ProgressSegments
          label={t('players.ratingCount', { count: ratingCount })}
          filledCount={ratingCount}
          totalCount={MIN_RANKED_RATING_COUNT}
        />
      </View>
    </>
  );
}
