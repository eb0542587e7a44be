import { SPORT_DEFINITIONS, type TeamDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';
import { Shirt } from './Shirt';

/** Returns how many members `team` lacks for one side of its sport. */
export function countOpenSpots({ sport, members }: TeamDetail): number {
  return Math.max(0, SPORT_DEFINITIONS[sport].defaultTeamSize - members.length);
}

/** One shirt per player of a side, with an outline for each that is missing. */
export function OpenSpotsCard({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation();
  const openSpotCount = countOpenSpots(team);

  return (
    <PitchCard className="gap-3 p-4">
      <CourtBackdrop sport={team.sport} />
      <Text variant="section" color="on-dark">
        {t('teams.openSpots', { count: openSpotCount })}
      </Text>
      <View aria-hidden className="flex-row flex-wrap gap-2">
        {team.members.map(({ user, shirtNumber }) => (
          <Shirt key={user.id} isOnPitch kit={team} shirtNumber={shirtNumber} />
        ))}
        {Array.from({ length: openSpotCount }, (_, index) => (
          <Shirt key={index} isOnPitch kit={null} shirtNumber={null} />
        ))}
      </View>
    </PitchCard>
  );
}
