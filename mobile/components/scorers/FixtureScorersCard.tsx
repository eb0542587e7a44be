import type { FixtureScorer } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFixtureScorers } from '../../hooks/scorers/useScorers';
import { getSlotName } from '../../utils/fixtureTexts';
import { getDisplayName, joinFacts } from '../../utils/text';
import type { FixtureProps } from '../competition/FixtureTeams';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function FixtureScorersCard({ view, fixture }: FixtureProps): ReactNode {
  const { t } = useTranslation();
  const scorers = useFixtureScorers(view.tournament.id, fixture) ?? [];
  if (scorers.length === 0) {
    return null;
  }

  return (
    <Card role="group" aria-label={t('scorers.title')} className="flex-row gap-3">
      <ScorerNames
        teamName={getSlotName(view, fixture, 'A')}
        scorers={scorers.filter(({ side }) => side === 'A')}
      />
      <Icon name="football" size={18} color="foreground-muted" />
      <ScorerNames
        teamName={getSlotName(view, fixture, 'B')}
        scorers={scorers.filter(({ side }) => side === 'B')}
      />
    </Card>
  );
}

function ScorerNames({ teamName, scorers }: { teamName: string; scorers: FixtureScorer[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-1 gap-1.5">
      {scorers.map(({ user, side, goalCount }) => (
        <Text
          key={user.id}
          aria-label={joinFacts(getDisplayName(user), teamName, t('scorers.goalCount', { count: goalCount }))}
          variant="compact"
          color="foreground-secondary"
          className={clsx(side === 'A' && 'text-right')}
        >
          {getDisplayName(user)}
          {goalCount > 1 && <Text variant="compact" weight="bold">{` ×${goalCount}`}</Text>}
        </Text>
      ))}
    </View>
  );
}
