import { type DiscoverEvent, getTournamentPhase } from '@cinque/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useRenderOnLanguageChange } from '../../hooks/useRenderOnLanguageChange';
import { describeEvent, getEventDate } from '../../utils/discoverEvents';
import { getMatchTitle } from '../../utils/matchTexts';
import { MatchStatusBadge } from '../matches/MatchStatusBadge';
import { TournamentRowBadge } from '../tournaments/TournamentRowBadge';
import { DateTile } from '../ui/DateTile';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface DiscoverRowProps {
  event: DiscoverEvent;
  isSelected: boolean;
  onSelect: (eventId: string) => void;
}

export const DiscoverRow = memo(function DiscoverRow({
  event,
  isSelected,
  onSelect,
}: DiscoverRowProps): ReactNode {
  useRenderOnLanguageChange();
  const now = useNow();
  const isMatch = event.type === 'match';

  function openEvent(): void {
    onSelect(event.id);
    router.push(isMatch ? `/matches/${event.id}` : `/tournaments/${event.id}`);
  }

  return (
    <View testID={isSelected ? 'selected-event' : undefined}>
      <ListRow
        title={getMatchTitle(event)}
        subtitle={describeEvent(event, now)}
        leading={isMatch ? <DateTile date={getEventDate(event)} /> : <IconTile icon="trophy" />}
        trailing={
          isMatch ? (
            <MatchStatusBadge phase="upcoming" openSpotCount={event.openSpotCount} waitlistPosition={null} />
          ) : (
            <TournamentRowBadge tournament={event} phase={getTournamentPhase(event, now)} />
          )
        }
        onPress={openEvent}
      />
      {isSelected && <View className="absolute inset-y-4 left-0 w-1 rounded-r-full bg-primary" />}
    </View>
  );
});
