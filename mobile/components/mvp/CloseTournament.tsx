import { findChampionId, MVP_VOTING_HOURS, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSchedule } from '../../hooks/competition/useSchedule';
import { useStandings } from '../../hooks/competition/useStandings';
import { useCloseTournament } from '../../hooks/mvp/useMvp';
import { type DisclosureProps, useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

export function CloseTournamentRow({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <ListRow
        title={t('closing.title')}
        subtitle={t('closing.rowHint')}
        leading={<Icon name="flag-outline" color="foreground-muted" />}
        onPress={dialog.open}
      />
      <CloseTournamentDialog {...dialog.props} tournament={tournament} />
    </>
  );
}

export function CloseTournamentButton({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <Button icon="flag" label={t('closing.title')} onPress={dialog.open} />
      <CloseTournamentDialog {...dialog.props} tournament={tournament} />
    </>
  );
}

function CloseTournamentDialog({
  tournament,
  ...disclosure
}: DisclosureProps & { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const closeTournament = useCloseTournament(tournament.id);
  const fixtures = useSchedule(tournament.id).data?.fixtures;
  const groups = useStandings(tournament)?.data?.groups;

  const unplayedCount = fixtures?.filter(({ status }) => status === 'pending').length ?? 0;
  const shouldVoidUnplayed = unplayedCount > 0;
  const hasHiddenStandings = tournament.format !== 'knockout' && !tournament.areStandingsPublished;
  const championId = fixtures && groups && findChampionId(fixtures, groups);
  const champion = tournament.teams.find(({ id }) => id === championId);

  return (
    <ConfirmDialog
      {...disclosure}
      title={t('closing.question')}
      message={t('closing.message', { hours: MVP_VOTING_HOURS })}
      confirmLabel={
        shouldVoidUnplayed ? t('closing.voidAndClose', { count: unplayedCount }) : t('closing.title')
      }
      cancelLabel={t('closing.keepOpen')}
      isDestructive={shouldVoidUnplayed}
      isLoading={closeTournament.isPending}
      onConfirm={() => closeTournament.mutate({ shouldVoidUnplayed })}
    >
      {shouldVoidUnplayed && (
        <Notice tone="warning" message={t('closing.unplayed', { count: unplayedCount })} />
      )}
      {champion && (
        <Notice tone="success" icon="trophy" message={t('closing.champion', { name: champion.name })} />
      )}
      {championId === null && <Notice icon="trophy-outline" message={t('closing.noChampion')} />}
      {hasHiddenStandings && <Notice icon="eye-outline" message={t('closing.standingsPublished')} />}
      {tournament.isOfficial && <Notice icon="lock-closed" message={t('closing.documentsEnd')} />}
    </ConfirmDialog>
  );
}
