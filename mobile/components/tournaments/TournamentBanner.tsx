import { countPlannedTeams, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { formatDateRange } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Text } from '../ui/Text';
import { TrophyBanner } from './TrophyBanner';

/** The window height, at the default text size, from which a fixed banner leaves a page enough room. */
const MIN_FIXED_BANNER_WINDOW_HEIGHT = 700;

/** The fixed banner above the page tabs. In a short window it is one line, and Overview has the rest. */
export function TournamentBanner({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const hasFixedBanner = useHasFixedBanner();
  // With the keyboard open, the chat needs the height on a small phone.
  if (useKeyboardState((keyboard) => keyboard.isVisible)) {
    return null;
  }

  return hasFixedBanner ? (
    <View className="px-4 pb-1">
      <FullBanner tournament={tournament} />
    </View>
  ) : (
    <Text variant="compact" weight="bold" numberOfLines={1} className="mx-12 -mt-3 text-center">
      {tournament.name}
    </Text>
  );
}

/** The banner that scrolls with Overview where the window is too short for a fixed one. */
export function OverviewBanner({ tournament }: { tournament: TournamentDetail }): ReactNode {
  return useHasFixedBanner() ? null : <FullBanner tournament={tournament} />;
}

function FullBanner({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { name, startDate, endDate, venue } = tournament;
  return (
    <TrophyBanner
      title={name}
      subtitle={joinFacts(
        formatDateRange(startDate, endDate),
        t('tournaments.teamCount', { count: countPlannedTeams(tournament) }),
        venue.cityName,
      )}
    />
  );
}

function useHasFixedBanner(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_FIXED_BANNER_WINDOW_HEIGHT;
}
