import type { MatchDetail } from '@cinque/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatPage } from '../../../../components/chat/ChatPage';
import { MatchGallery } from '../../../../components/galleries/EventGalleries';
import { MatchMenu } from '../../../../components/matches/MatchMenu';
import { MatchOverview } from '../../../../components/matches/MatchOverview';
import type { MatchProps } from '../../../../components/matches/matchProps';
import { PagedScreen, type ScreenPages, selectPage } from '../../../../components/ui/PagedScreen';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useMatch } from '../../../../hooks/matches/useMatches';
import { useMatchViewer } from '../../../../hooks/matches/useMatchViewer';
import { useTranslation } from '../../../../hooks/useTranslation';

export default function MatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  function listPages(match: MatchDetail): ScreenPages {
    return [
      { value: 'match', label: t('matches.title'), content: <MatchOverview match={match} /> },
      { value: 'chat', label: t('chat.tab'), content: <MatchChatPage match={match} /> },
      { value: 'gallery', label: t('galleries.title'), content: <MatchGallery match={match} /> },
    ];
  }

  return (
    <PagedScreen
      title={t('matches.title')}
      query={useMatch(id)}
      skeleton={<Skeleton cardHeights={[56, 256, 74, 164]} rowCount={1} />}
      listPages={listPages}
      renderAction={(match) => <MatchMenu match={match} />}
    />
  );
}

function MatchChatPage({ match }: MatchProps): ReactNode {
  const { isMember } = useMatchViewer(match);
  return (
    <ChatPage
      threadId={match.id}
      ownerType="match"
      isMember={isMember}
      onShowJoin={() => selectPage('match')}
    />
  );
}
