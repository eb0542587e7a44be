import type { MatchSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import type { OwnEvent } from '../../utils/ownEvents';
import { OwnEventRow } from '../matches/OwnEventRow';
import { ListCard } from '../ui/Card';
import { Section } from '../ui/Section';

const MAX_COMING_UP_ROWS = 3;

export function ComingUpSection({ events }: { events: OwnEvent[] }): ReactNode {
  const { t } = useTranslation();
  if (events.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('home.comingUp')}
      detail={events.length}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('home.seeAllUpcoming'),
        onPress: () => router.push('/matches'),
      }}
    >
      <ListCard>
        {events.slice(0, MAX_COMING_UP_ROWS).map((event) => (
          <OwnEventRow key={event.id} event={event} />
        ))}
      </ListCard>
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
          <OwnEventRow key={match.id} event={match} />
        ))}
      </ListCard>
    </Section>
  );
}
