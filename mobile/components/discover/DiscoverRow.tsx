import { type DiscoverEvent, type DiscoverTournament, getTournamentPhase } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { describeEvent, getEventDate } from '../../utils/discoverEvents';
import { getMatchTitle } from '../../utils/matchTexts';
import { MatchStatusBadge } from '../matches/MatchStatusBadge';
import { TournamentPhaseBadge } from '../tournaments/TournamentPhaseBadge';
import { Badge } from '../ui/Badge';
import { DateTile } from '../ui/DateTile';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface DiscoverRowProps {
  event: DiscoverEvent;
  isSelected: boolean;
  onPress: () => void;
}

export function DiscoverRow({ event, isSelected, onPress }: DiscoverRowProps): ReactNode {
  const now = useNow();
  const isMatch = event.type === 'match';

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
            <TournamentBadge tournament={event} now={now} />
          )
        }
        onPress={onPress}
      />
      {isSelected && <View className="absolute inset-y-4 left-0 w-1 rounded-r-full bg-primary" />}
    </View>
  );
}

function TournamentBadge({ tournament, now }: { tournament: DiscoverTournament; now: Date }): ReactNode {
  const { approvedTeamCount, maxTeams } = tournament;
  const { t } = useTranslation();
  const phase = getTournamentPhase(tournament, now);
  return phase === 'open' ? (
    <Badge tone="accent" label={t('discover.teamCount', { approvedTeamCount, maxTeams })} />
  ) : (
    <TournamentPhaseBadge phase={phase} />
  );
}
