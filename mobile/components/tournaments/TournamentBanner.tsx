import { countPlannedTeams, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useTheme } from '../../hooks/useTheme';
import { formatDateRange } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';

export function TournamentBanner({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { name, startDate, endDate, venue } = tournament;
  // With the keyboard open, the chat needs the height on a small phone.
  if (useKeyboardState((keyboard) => keyboard.isVisible)) {
    return null;
  }

  return (
    <View className="px-4 pb-1">
      <Banner
        title={name}
        subtitle={joinFacts(
          formatDateRange(startDate, endDate),
          t('tournaments.teamCount', { count: countPlannedTeams(tournament) }),
          venue.cityName,
        )}
        backgroundColor={colors['tournament-banner']}
        wideBandColor={colors.primary}
        narrowBandColor={colors.accent}
        emblem={
          <View className="size-12 items-center justify-center rounded-control border border-on-dark/15 bg-on-bright">
            <Icon name="trophy" size={24} color="gold" />
          </View>
        }
      />
    </View>
  );
}
