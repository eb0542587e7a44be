import type { TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { LeadingScorerCard } from '../../../../components/scorers/LeadingScorerCard';
import { TopScorerList } from '../../../../components/scorers/TopScorers';
import { TournamentScreenFrame } from '../../../../components/tournaments/TournamentScreenFrame';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { QueryState } from '../../../../components/ui/QueryState';
import { ScrollBody } from '../../../../components/ui/ScrollBody';
import { Section } from '../../../../components/ui/Section';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useTopScorers } from '../../../../hooks/scorers/useScorers';
import { useTranslation } from '../../../../hooks/useTranslation';

export default function TopScorersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame title={t('scorers.top')}>
      {(tournament) => <TopScorersContent tournament={tournament} />}
    </TournamentScreenFrame>
  );
}

function TopScorersContent({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const query = useTopScorers(tournament.id);

  return (
    <QueryState query={query} skeleton={<Skeleton cardHeights={[180]} rowCount={6} />}>
      {(scorers) => (
        <ScrollBody onRefresh={query.refetch}>
          <LeadingScorerCard tournament={tournament} scorers={scorers} />
          {scorers.length === 0 ? (
            <EmptyState
              icon="football-outline"
              title={t('scorers.emptyTitle')}
              message={t('scorers.emptyMessage')}
            />
          ) : (
            <Section title={tournament.name}>
              <TopScorerList tournament={tournament} scorers={scorers} />
            </Section>
          )}
        </ScrollBody>
      )}
    </QueryState>
  );
}
