import { type FixtureStatus, getSideOutcome } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTeamFixtures, useTeamProgress } from '../../hooks/competition/useTeamProgress';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';
import type { TournamentTeamProps } from './TeamFixtures';

const OUTCOMES = ['won', 'drawn', 'lost'] as const;
const STATUSES_WITH_OUTCOME: FixtureStatus[] = ['played', 'forfeit', 'double_forfeit'];

/** How far a team has come in a tournament, and its record. It renders nothing before the team's first result. */
export function TeamProgressCard({ tournament, registrationId }: TournamentTeamProps): ReactNode {
  const { t } = useTranslation();
  const describeProgress = useTeamProgress(tournament);
  const outcomes = useTeamFixtures(tournament.id, registrationId)
    .filter(({ status }) => STATUSES_WITH_OUTCOME.includes(status))
    .map((fixture) => getSideOutcome(fixture, fixture.teamAId === registrationId ? 'A' : 'B'));
  const team = tournament.teams.find(({ id }) => id === registrationId);
  if (team === undefined || outcomes.length === 0) {
    return null;
  }

  const progress = describeProgress(team);
  return (
    <Card className="gap-3">
      {progress !== null && (
        <Text weight="semibold" className="text-center">
          {progress}
        </Text>
      )}
      <View className="flex-row">
        {OUTCOMES.map((outcome) => (
          <StatTile
            key={outcome}
            label={t(`teamRecord.${outcome}`)}
            count={outcomes.filter((other) => other === outcome).length}
          />
        ))}
      </View>
    </Card>
  );
}
