import { type FixtureScorer, SIDES, type TournamentTeam } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFixtureScorers } from '../../hooks/scorers/useScorers';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName, joinFacts } from '../../utils/text';
import type { FixtureProps } from '../competition/FixtureTeams';
import { SlotCrest } from '../competition/SlotCrest';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function FixtureScorersCard({ view, fixture }: FixtureProps): ReactNode {
  const { t } = useTranslation();
  const scorers = useFixtureScorers(view.tournament.id, fixture) ?? [];
  if (scorers.length === 0) {
    return null;
  }

  return (
    <Card role="group" aria-label={t('scorers.title')} className="gap-3">
      <Text variant="label">{t('scorers.title')}</Text>
      {SIDES.map((side) => (
        <TeamScorers
          key={side}
          team={view.teams.get(fixture[`team${side}Id`])}
          scorers={scorers.filter((scorer) => scorer.side === side)}
        />
      ))}
    </Card>
  );
}

function TeamScorers({
  team,
  scorers,
}: {
  team: TournamentTeam | undefined;
  scorers: FixtureScorer[];
}): ReactNode {
  const { t } = useTranslation();
  if (scorers.length === 0) {
    return null;
  }

  return (
    <View className="flex-row gap-3">
      <SlotCrest team={team} />
      <View className="flex-1 gap-1 pt-0.5">
        {scorers.map(({ user, goalCount }) => (
          <Text
            key={user.id}
            aria-label={joinFacts(
              getDisplayName(user),
              team?.name,
              t('scorers.goalCount', { count: goalCount }),
            )}
            variant="compact"
          >
            {getDisplayName(user)}
            {goalCount > 1 && (
              <Text variant="compact" weight="bold" color="primary-text">{` ×${goalCount}`}</Text>
            )}
          </Text>
        ))}
      </View>
    </View>
  );
}
