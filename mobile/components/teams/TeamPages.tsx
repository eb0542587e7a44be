import { isTeamMember, type TeamDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useThreadStatus } from '../../hooks/chat/useThreads';
import { useSession } from '../../hooks/session/useSession';
import { ChatPage } from '../chat/ChatPage';
import { type PageTab, PageTabs } from '../ui/PageTabs';
import { RosterPage } from './RosterPage';
import { TeamBanner } from './TeamBanner';
import { TeamMatchesPage } from './TeamMatchesPage';
import { describeTeam } from './teamTexts';

interface TeamPageProps {
  team: TeamDetail;
  /** The `tab` route param. An unknown value selects the first page. */
  tab: string | undefined;
}

interface Page extends PageTab<string> {
  /** Fills the screen under the tabs. */
  content: ReactNode;
}

export function TeamHeader({ team, tab }: TeamPageProps): ReactNode {
  const { pages, selectedPage } = useTeamPages({ team, tab });
  // On a small phone, the banner and the keyboard together would leave no room for the chat.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isTypingMessage = isKeyboardVisible && selectedPage.value === 'chat';

  return (
    <>
      {!isTypingMessage && (
        <View className="px-4 pb-1">
          <TeamBanner
            team={team}
            subtitle={describeTeam({ sport: team.sport, memberCount: team.members.length })}
          />
        </View>
      )}
      <PageTabs
        tabs={pages}
        value={selectedPage.value}
        onChange={(value) => router.setParams({ tab: value })}
      />
    </>
  );
}

export function TeamPage(props: TeamPageProps): ReactNode {
  return useTeamPages(props).selectedPage.content;
}

function useTeamPages({ team, tab }: TeamPageProps): { pages: Page[]; selectedPage: Page } {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { unreadCount } = useThreadStatus(team.id);
  const pages: [Page, ...Page[]] = [
    { value: 'roster', label: t('teams.roster'), content: <RosterPage team={team} /> },
    { value: 'matches', label: t('teams.matches'), content: <TeamMatchesPage team={team} /> },
    {
      value: 'chat',
      label: t('chat.tab'),
      badgeCount: tab === 'chat' ? 0 : unreadCount,
      content: (
        <ChatPage
          threadId={team.id}
          ownerType="team"
          isMember={isTeamMember(team, userId)}
          onShowJoin={() => router.setParams({ tab: 'roster' })}
        />
      ),
    },
  ];
  return { pages, selectedPage: pages.find((page) => page.value === tab) ?? pages[0] };
}
