import { isOrganizer, PRE_DRAW_STATUSES, type TournamentDetail } from '@cinque/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTeamProgress } from '../../hooks/competition/useTeamProgress';
import { useSession } from '../../hooks/session/useSession';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { useTranslation } from '../../hooks/useTranslation';
import { getGroupName } from '../../utils/fixtureTexts';
import { NamedTeamsSheet } from '../registrations/NamedTeamsSheet';
import { OwnRegistrations, RegistrationOffer } from '../registrations/RegistrationEntry';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { VirtualList } from '../ui/VirtualList';
import { listTeamGridRows, type TeamGridRow } from './teamGridRows';
import { TeamTile } from './TeamTile';

export function TeamsPage({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const namedTeamsSheet = useFormSheet(`teams-page-named-teams:${tournament.id}`);
  const { teams, maxTeams, status } = tournament;
  const isBeforeDraw = PRE_DRAW_STATUSES.includes(status);
  const hasRegistration = status === 'registration' || tournament.acceptsReplacements;
  const canAddNamedTeams = isBeforeDraw && !tournament.isOfficial && isOrganizer(tournament, userId);
  const hasGroupHeadings = new Set(teams.flatMap((team) => team.groupLabel ?? [])).size > 1;
  const emptyMessage = canAddNamedTeams ? t('registrations.emptyForOrganizer') : t('registrations.empty');

  return (
    <>
      <TeamGrid
        tournament={tournament}
        header={
          <>
            {(status === 'registration' || status === 'running') && (
              <OwnRegistrations tournament={tournament} />
            )}
            {!hasGroupHeadings && (
              <Section
                title={t('tournamentTabs.teams')}
                detail={
                  isBeforeDraw
                    ? t('tournaments.countOfMaximum', { approvedTeamCount: teams.length, maxTeams })
                    : teams.length
                }
                action={
                  canAddNamedTeams ? { label: t('namedTeams.add'), onPress: namedTeamsSheet.open } : undefined
                }
              />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="shirt-outline"
            title={t('registrations.emptyTitle')}
            message={isBeforeDraw ? emptyMessage : undefined}
          />
        }
      />
      {hasRegistration && <RegistrationOffer tournament={tournament} />}
      <NamedTeamsSheet {...namedTeamsSheet.props} tournament={tournament} />
    </>
  );
}

interface TeamGridProps {
  tournament: TournamentDetail;
  header: ReactElement;
  emptyState: ReactElement;
}

function TeamGrid({ tournament, header, emptyState }: TeamGridProps): ReactNode {
  const view = useCompetitionView(tournament);
  const refetchQueries = useRefetchActiveQueries();
  const describeProgress = useTeamProgress(tournament);
  const columnCount = useIsNarrow() ? 1 : 2;

  function renderRow({ item: { headingGroupLabel, teams } }: { item: TeamGridRow }): ReactElement {
    const groupName = getGroupName(view.plan, headingGroupLabel);
    return (
      <>
        {groupName !== null && <Section title={groupName} />}
        <View className="flex-row gap-3 pb-3">
          {teams.map((team) => (
            <TeamTile
              key={team.id}
              view={view}
              team={team}
              progress={describeProgress(team)}
              isWide={columnCount === 1}
            />
          ))}
          {teams.length < columnCount && <View className="flex-1 border border-transparent p-3" />}
        </View>
      </>
    );
  }

  return (
    <VirtualList
      data={listTeamGridRows(tournament.teams, columnCount)}
      keyExtractor={(row) => row.key}
      onRefresh={refetchQueries}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={renderRow}
    />
  );
}
