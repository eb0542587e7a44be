import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useThreadStatus } from '../../hooks/chat/useThreads';
import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { ChatPage } from '../chat/ChatPage';
import { MatchGallery } from '../galleries/EventGalleries';
import { type PageTab, PageTabs } from '../ui/PageTabs';
import { MatchOverview } from './MatchOverview';
import type { MatchProps } from './matchProps';

interface MatchPageProps extends MatchProps {
  /** The `tab` route param. An unknown value selects the first page. */
  tab: string | undefined;
}

interface Page extends PageTab<string> {
  /** Fills the screen under the tabs. */
  content: ReactNode;
}

export function MatchTabs(props: MatchPageProps): ReactNode {
  const { pages, selectedPage } = useMatchPages(props);
  return <PageTabs tabs={pages} value={selectedPage.value} onChange={(tab) => router.setParams({ tab })} />;
}

export function MatchPage(props: MatchPageProps): ReactNode {
  return useMatchPages(props).selectedPage.content;
}

function useMatchPages({ match, tab }: MatchPageProps): { pages: Page[]; selectedPage: Page } {
  const { t } = useTranslation();
  const { isMember } = useMatchViewer(match);
  const { unreadCount } = useThreadStatus(match.id);
  const pages: [Page, ...Page[]] = [
    { value: 'match', label: t('matches.title'), content: <MatchOverview match={match} /> },
    {
      value: 'chat',
      label: t('chat.tab'),
      badgeCount: tab === 'chat' ? 0 : unreadCount,
      content: (
        <ChatPage
          threadId={match.id}
          ownerType="match"
          isMember={isMember}
          onShowJoin={() => router.setParams({ tab: 'match' })}
        />
      ),
    },
    { value: 'gallery', label: t('galleries.title'), content: <MatchGallery match={match} /> },
  ];
  return { pages, selectedPage: pages.find((page) => page.value === tab) ?? pages[0] };
}
