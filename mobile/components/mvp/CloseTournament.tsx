import {
  findChampionId,
  type Fixture,
  type GroupStanding,
  listGroupWinners,
  listUndecidedLeadTies,
  MVP_VOTING_HOURS,
  type TournamentDetail,
} from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CompetitionView, useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { useStandings } from '../../hooks/competition/useStandings';
import { useUnsentResults } from '../../hooks/competition/useUnsentResults';
import { useCloseTournament } from '../../hooks/mvp/useMvp';
import { type DisclosureProps, useDisclosure } from '../../hooks/useDisclosure';
import { getTeamName, listTeamNames } from '../../utils/fixtureTexts';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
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
        icon="flag-outline"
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
  const view = useCompetitionView(tournament);
  const unsentResults = useUnsentResults();

  const unplayedCount = fixtures?.filter(({ status }) => status === 'pending').length ?? 0;
  const shouldVoidUnplayed = unplayedCount > 0;
  const hasHiddenStandings = tournament.format !== 'knockout' && !tournament.areStandingsPublished;
  const unsentCount = fixtures?.filter(({ id }) => unsentResults.has(id)).length ?? 0;
  const hasVoters = tournament.teams.some((team) => team.playerIds.length > 0);

  return (
    <ConfirmDialog
      {...disclosure}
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
      onConfirm={() => closeTournament.mutate({ shouldVoidUnplayed })}
    >
      {shouldVoidUnplayed && (
        <Notice tone="warning" message={t('closing.unplayed', { count: unplayedCount })} />
      )}
      {unsentCount > 0 && <Notice tone="danger" message={t('closing.unsent', { count: unsentCount })} />}
      {fixtures && groups && <WinnerNotices view={view} fixtures={fixtures} groups={groups} />}
      {hasHiddenStandings && <Notice icon="eye-outline" message={t('closing.standingsPublished')} />}
      {tournament.isOfficial && <Notice icon="lock-closed" message={t('closing.documentsEnd')} />}
    </ConfirmDialog>
  );
}

interface WinnerNoticesProps {
  view: CompetitionView;
  fixtures: Fixture[];
  groups: GroupStanding[];
}

function WinnerNotices({ view, fixtures, groups }: WinnerNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { format } = view.tournament;
  const championId = findChampionId(fixtures, groups);
  const groupWinnerIds = listGroupWinners(format, groups).map(({ teamId }) => teamId);
  if (championId === null && groupWinnerIds.length === 0) {
    return <Notice icon="trophy-outline" message={t('closing.noChampion')} />;
  }
  const [leadTie] = format === 'groups' ? listUndecidedLeadTies(groups) : [];

  return (
    <>
      <Notice
        tone="success"
        icon="trophy"
        message={
          championId === null
            ? t('closing.groupWinnerNames', { names: listTeamNames(view, groupWinnerIds) })
            : t('closing.champion', { name: getTeamName(view, championId) })
        }
      />
      {leadTie && (
        <Notice
          tone="warning"
          message={t('closing.leadTie', { teams: listTeamNames(view, leadTie.teamIds) })}
        />
      )}
    </>
  );
}
