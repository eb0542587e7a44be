import { countPlannedTeams, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateRange } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { TrophyBanner } from './TrophyBanner';

/** The banner above the page tabs, or only the name in a short window. `tournament` is undefined while it loads. */
export function TournamentBanner({ tournament }: { tournament: TournamentDetail | undefined }): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  if (tournament === undefined) {
    return <SkeletonBlock className={isShortWindow ? 'h-4 w-40 self-center' : 'mx-4 mb-1 h-[76px]'} />;
  }

  const { name, status, startDate, endDate, venue } = tournament;
  if (isShortWindow) {
    return (
      <Text role="heading" variant="compact" weight="bold" className="-mt-1 px-4 text-center">
        {name}
      </Text>
    );
  }
  return (
    <View className="px-4 pb-1">
      <TrophyBanner
        title={name}
        subtitle={joinFacts(
          formatDateRange(startDate, endDate),
          status !== 'cancelled' && t('tournaments.teamCount', { count: countPlannedTeams(tournament) }),
          venue.cityName,
        )}
      />
    </View>
  );
}
