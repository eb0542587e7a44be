import type { TopScorer, TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTopScorers } from '../../hooks/scorers/useScorers';
import { useTranslation } from '../../hooks/useTranslation';
import { PlayerCountRow } from '../tournaments/PlayerCountRow';
import { ListCard } from '../ui/Card';
import { Section } from '../ui/Section';

const OVERVIEW_SCORER_COUNT = 3;

export function TopScorersSection({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const scorers = useTopScorers(tournament.id).data ?? [];
  if (scorers.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('scorers.top')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('scorers.seeAll'),
        onPress: () => router.push(`/tournaments/${tournament.id}/scorers`),
      }}
    >
      <TopScorerList tournament={tournament} scorers={scorers.slice(0, OVERVIEW_SCORER_COUNT)} />
    </Section>
  );
}

export function TopScorerList({
  tournament,
  scorers,
}: {
  tournament: TournamentDetail;
  scorers: TopScorer[];
}): ReactNode {
  const { t } = useTranslation();

  return (
    <ListCard>
      {scorers.map((scorer) => (
        <PlayerCountRow
          key={`${scorer.teamId}:${scorer.user.id}`}
          tournament={tournament}
          player={scorer}
          rank={scorers.findIndex(({ goalCount }) => goalCount === scorer.goalCount) + 1}
          count={scorer.goalCount}
          countLabel={t('scorers.goalCount', { count: scorer.goalCount })}
          isLeader={scorer.goalCount === scorers[0]?.goalCount}
        />
      ))}
    </ListCard>
  );
}
