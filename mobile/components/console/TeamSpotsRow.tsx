import type { TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { SlotCrest } from '../competition/SlotCrest';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const MAX_SHOWN_SPOTS = 16;

/** The approved teams as crests, followed by an outline for each free spot. */
export function TeamSpotsRow({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, teams, maxTeams } = tournament;
  const hasTeams = teams.length > 0;
  const hiddenTeamCount = teams.length - MAX_SHOWN_SPOTS;

  return (
    <ListRow
      title={
        hasTeams
          ? t('organizerConsole.teamsIn', { count: teams.length })
          : t('organizerConsole.freeSpots', { maxTeams })
      }
      footer={
        <View aria-hidden className="flex-1 flex-row flex-wrap items-center gap-1.5 py-1.5">
          {Array.from({ length: Math.min(maxTeams, MAX_SHOWN_SPOTS) }, (_, index) => (
            <SlotCrest key={index} team={teams[index]} size={32} />
          ))}
          {hiddenTeamCount > 0 && <Text variant="meta" weight="semibold">{`+${hiddenTeamCount}`}</Text>}
        </View>
      }
      onPress={hasTeams ? () => router.dismissTo(`/tournaments/${id}?tab=teams`) : undefined}
    />
  );
}
