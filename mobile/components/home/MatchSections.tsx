import type { MatchSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchRow } from '../matches/MatchRow';
import { ListCard } from '../ui/Card';
import { Section } from '../ui/Section';

const MAX_COMING_UP_ROWS = 3;

export function ComingUpSection({ rows }: { rows: ReactElement[] }): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('home.comingUp')}
      detail={rows.length}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('home.seeAllUpcoming'),
        onPress: () => router.push('/matches'),
      }}
    >
      <ListCard>{rows.slice(0, MAX_COMING_UP_ROWS)}</ListCard>
    </Section>
  );
}

export function PastMatchesSection({ matches }: { matches: MatchSummary[] }): ReactNode {
  const { t } = useTranslation();
  if (matches.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('home.pastMatches')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('home.seeAllPast'),
        onPress: () => router.push('/matches?tab=past'),
      }}
    >
      <ListCard>
        {matches.map((match) => (
          <MatchRow key={match.id} match={match} />
        ))}
      </ListCard>
    </Section>
  );
}
