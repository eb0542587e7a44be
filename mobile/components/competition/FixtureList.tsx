import type { Fixture } from '@cinque/core';
import type { ReactNode } from 'react';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useUnsentResults } from '../../hooks/competition/useUnsentResults';
import { ListCard } from '../ui/Card';
import { FixtureRow } from './FixtureRow';

/** A card of a few fixtures. */
export function FixtureList({ view, fixtures }: { view: CompetitionView; fixtures: Fixture[] }): ReactNode {
  const unsentResults = useUnsentResults();
  return (
    <ListCard>
      {fixtures.map((fixture) => (
        <FixtureRow
          key={fixture.id}
          view={view}
          fixture={fixture}
          showsRound
          unsentResult={unsentResults.get(fixture.id)}
        />
      ))}
    </ListCard>
  );
}
