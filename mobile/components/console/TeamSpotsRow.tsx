import type { TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { SlotCrest } from '../competition/SlotCrest';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const MAX_COLUMN_COUNT = 8;
const MAX_CELL_COUNT = 2 * MAX_COLUMN_COUNT;
/** The "+50" label takes the last two cells. */
const MAX_CREST_COUNT_WITH_LABEL = MAX_CELL_COUNT - 2;
const MAX_CELL_WIDTH = 38;
const CELL_GAP = 4;
/** The page margins, the row's border and padding, and its chevron. */
const ROW_INSET = 96;

export function TeamSpotsRow({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, teams, maxTeams } = tournament;
  const hasTeams = teams.length > 0;

  return (
    <ListRow
      title={
        hasTeams
          ? t('organizerConsole.teamsIn', { count: teams.length })
          : t('organizerConsole.freeSpots', { maxTeams })
      }
      footer={<SpotGrid teams={teams} maxTeams={maxTeams} />}
      onPress={hasTeams ? () => router.dismissTo(`/tournaments/${id}?tab=teams`) : undefined}
    />
  );
}

/** The approved teams as crests, followed by an outline for each free spot, in one row or two even ones. */
function SpotGrid({ teams, maxTeams }: Pick<TournamentDetail, 'teams' | 'maxTeams'>): ReactNode {
  const availableWidth = useWindowDimensions().width - ROW_INSET;
  const cellCount = Math.min(maxTeams, MAX_CELL_COUNT);
  const columnCount = cellCount > MAX_COLUMN_COUNT ? Math.ceil(cellCount / 2) : cellCount;
  const cellWidth = Math.min(MAX_CELL_WIDTH, Math.floor((availableWidth + CELL_GAP) / columnCount));
  const crestCount = teams.length > cellCount ? MAX_CREST_COUNT_WITH_LABEL : cellCount;
  const hiddenTeamCount = teams.length - crestCount;

  return (
    <View
      aria-hidden
      className="flex-1 flex-row flex-wrap items-center py-1.5"
      style={{ gap: CELL_GAP, maxWidth: columnCount * cellWidth }}
    >
      {Array.from({ length: crestCount }, (_, index) => (
        <SlotCrest key={index} team={teams[index]} size={cellWidth - CELL_GAP} />
      ))}
      {hiddenTeamCount > 0 && <Text variant="meta" weight="semibold">{`+${hiddenTeamCount}`}</Text>}
    </View>
  );
}
