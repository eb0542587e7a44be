import type { PlayedMatchReference } from '@cinque/core';
import type { ReactNode } from 'react';

import { useMatchRatings } from '../../hooks/ratings/useRatings';
import { useTranslation } from '../../hooks/useTranslation';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { RatingForm } from './RatingForm';

export function RatingScreen(match: PlayedMatchReference): ReactNode {
  const { t } = useTranslation();
  const query = useMatchRatings(match);

  return (
    <Screen title={t('ratings.title')}>
      <QueryState query={query} skeleton={<Skeleton cardHeights={[108, 112, 112, 112, 112]} />}>
        {(matchRatings) => (
          // The form reads its default values once, so it remounts from its draft when the ratees change.
          <RatingForm
            key={matchRatings.ratees.map(({ user }) => user.id).join()}
            matchRatings={matchRatings}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
