import { countPlannedTeams, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { formatDateRange } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { TrophyBanner } from './TrophyBanner';

export function TournamentBanner({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { name, startDate, endDate, venue } = tournament;
  // With the keyboard open, the chat needs the height on a small phone.
  if (useKeyboardState((keyboard) => keyboard.isVisible)) {
    return null;
  }

  return (
    <View className="px-4 pb-1">
      <TrophyBanner
        title={name}
        subtitle={joinFacts(
          formatDateRange(startDate, endDate),
          t('tournaments.teamCount', { count: countPlannedTeams(tournament) }),
          venue.cityName,
        )}
      />
    </View>
  );
}
