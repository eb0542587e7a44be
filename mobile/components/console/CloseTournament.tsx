import { MVP_VOTING_HOURS, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { useStandings } from '../../hooks/competition/useStandings';
import { useUnsentResults } from '../../hooks/competition/useUnsentResults';
import { useCloseTournament } from '../../hooks/mvp/useMvp';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { WinnersPreview } from './WinnersPreview';

export function CloseTournamentRow({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <ListRow
        title={t('closing.title')}
        subtitle={t('closing.rowHint')}
        icon="flag-outline"
        onPress={dialog.open}
      />
      {dialog.props.isOpen && <CloseTournamentDialog tournament={tournament} onClose={dialog.close} />}
    </>
  );
}

export function CloseTournamentButton({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <Button icon="flag" label={t('closing.title')} onPress={dialog.open} />
      {dialog.props.isOpen && <CloseTournamentDialog tournament={tournament} onClose={dialog.close} />}
    </>
  );
}

function CloseTournamentDialog({
  tournament,
  onClose,
}: {
  tournament: TournamentDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const closeTournament = useCloseTournament(tournament.id);
  const fixtures = useSchedule(tournament.id).data?.fixtures;
  const groups = useStandings(tournament)?.data?.groups;
  const view = useCompetitionView(tournament);
  const unsentResults = useUnsentResults();

  const unplayedCount = fixtures?.filter(({ status }) => status === 'pending').length ?? 0;
  const shouldVoidUnplayed = unplayedCount > 0;
  const hasHiddenStandings = tournament.format !== 'knockout' && !tournament.areStandingsPublished;
  const unsentCount = fixtures?.filter(({ id }) => unsentResults.has(id)).length ?? 0;
  const hasVoters = tournament.teams.some((team) => team.playerIds.length > 0);

  return (
    <ConfirmDialog
      isOpen
      title={t('closing.question')}
      message={
        hasVoters ? t('closing.message', { hours: MVP_VOTING_HOURS }) : t('closing.messageWithoutVote')
      }
      confirmLabel={
        shouldVoidUnplayed ? t('closing.voidAndClose', { count: unplayedCount }) : t('closing.title')
      }
      cancelLabel={t('closing.keepOpen')}
      isDestructive={shouldVoidUnplayed}
      isLoading={closeTournament.isPending}
      onClose={onClose}
      onConfirm={() => closeTournament.mutate({ shouldVoidUnplayed })}
    >
      {shouldVoidUnplayed && (
        <Notice tone="warning" message={t('closing.unplayed', { count: unplayedCount })} />
      )}
      {unsentCount > 0 && <Notice tone="danger" message={t('closing.unsent', { count: unsentCount })} />}
      {fixtures && groups && <WinnersPreview view={view} fixtures={fixtures} groups={groups} />}
      {hasHiddenStandings && <Notice icon="eye-outline" message={t('closing.standingsPublished')} />}
      {tournament.isOfficial && <Notice icon="lock-closed" message={t('closing.documentsEnd')} />}
    </ConfirmDialog>
  );
}
