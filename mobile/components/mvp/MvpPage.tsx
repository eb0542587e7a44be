import { MVP_VOTING_HOURS, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useMvpPoll } from '../../hooks/mvp/useMvp';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { MvpBallot } from './MvpBallot';
import { MvpResult } from './MvpResult';

export function MvpPage({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();

  switch (tournament.status) {
    case 'finished':
      return <PollContent tournament={tournament} />;
    case 'cancelled':
      return <PollMessage title={t('mvp.noWinnerTitle')} message={t('mvp.cancelledMessage')} />;
    default:
      return (
        <PollMessage
          title={t('mvp.notOpenTitle')}
          message={t('mvp.notOpenMessage', { hours: MVP_VOTING_HOURS })}
        />
      );
  }
}

function PollContent({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const pollQuery = useMvpPoll(tournament.id);

  return (
    <QueryState query={pollQuery} skeleton={<Skeleton cardHeights={[96, 48]} rowCount={5} />}>
      {(poll) => {
        if (poll.candidates.length === 0) {
          return <PollMessage title={t('mvp.noWinnerTitle')} message={t('mvp.noPlayersMessage')} />;
        }
        if (poll.outcome === null) {
          return <MvpBallot tournament={tournament} poll={poll} onRefresh={pollQuery.refetch} />;
        }
        if (poll.outcome.winnerId === null) {
          return <PollMessage title={t('mvp.noWinnerTitle')} message={t('mvp.noWinnerMessage')} />;
        }
        return <MvpResult tournament={tournament} outcome={poll.outcome} />;
      }}
    </QueryState>
  );
}

function PollMessage({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <ScrollBody>
      <EmptyState icon="star-outline" title={title} message={message} />
    </ScrollBody>
  );
}
