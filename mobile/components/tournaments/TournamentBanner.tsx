import { countPlannedTeams, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { formatDateRange } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { HeaderBanner } from '../ui/HeaderBanner';
import { SkeletonBlock } from '../ui/Skeleton';
import { TrophyBanner } from './TrophyBanner';

/** `tournament` is undefined while it loads. */
export function TournamentBanner({ tournament }: { tournament: TournamentDetail | undefined }): ReactNode {
  const { t } = useTranslation();
  if (tournament === undefined) {
    return (
      <HeaderBanner name={undefined}>
        <SkeletonBlock className="h-[76px]" />
      </HeaderBanner>
    );
  }

  const { name, status, startDate, endDate, venue } = tournament;
  return (
    <HeaderBanner name={name}>
      <TrophyBanner
        title={name}
        subtitle={joinFacts(
          formatDateRange(startDate, endDate),
          status !== 'cancelled' && t('tournaments.teamCount', { count: countPlannedTeams(tournament) }),
          venue.cityName,
        )}
      />
    </HeaderBanner>
  );
}
