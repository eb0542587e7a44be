import { isTeamMember, type TeamDetail } from '@cinque/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatPage } from '../../../../components/chat/ChatPage';
import { RosterPage } from '../../../../components/teams/RosterPage';
import { TeamBanner } from '../../../../components/teams/TeamBanner';
import { TeamMatchesPage } from '../../../../components/teams/TeamMatchesPage';
import { TeamMenu } from '../../../../components/teams/TeamMenu';
import { describeTeam } from '../../../../components/teams/teamTexts';
import { HeaderBanner } from '../../../../components/ui/HeaderBanner';
import { PagedScreen, type ScreenPages, selectPage } from '../../../../components/ui/PagedScreen';
import { Skeleton, SkeletonBlock } from '../../../../components/ui/Skeleton';
import { useSession } from '../../../../hooks/session/useSession';
import { useTeam } from '../../../../hooks/teams/useTeams';
import { useTranslation } from '../../../../hooks/useTranslation';

export default function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { userId } = useSession();

  function listPages(team: TeamDetail): ScreenPages {
    return [
      { value: 'roster', label: t('teams.roster'), content: <RosterPage team={team} /> },
      { value: 'matches', label: t('teams.matches'), content: <TeamMatchesPage team={team} /> },
      {
        value: 'chat',
        label: t('chat.tab'),
        content: (
          <ChatPage
            threadId={id}
            ownerType="team"
            isMember={isTeamMember(team, userId)}
            onShowJoin={() => selectPage('roster')}
          />
        ),
      },
    ];
  }

  return (
    <PagedScreen
      title={t('teams.title')}
      query={useTeam(id)}
      skeleton={<Skeleton cardHeights={[32]} rowCount={6} />}
      listPages={listPages}
      renderAction={(team) => isTeamMember(team, userId) && <TeamMenu team={team} />}
      renderBanner={(team) => (
        <HeaderBanner name={team?.name}>
          {team ? (
            <TeamBanner
              team={team}
              subtitle={describeTeam({ sport: team.sport, memberCount: team.members.length })}
            />
          ) : (
            <SkeletonBlock className="h-[104px]" />
          )}
        </HeaderBanner>
      )}
    />
  );
}
