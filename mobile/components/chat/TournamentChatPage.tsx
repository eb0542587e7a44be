import { isTournamentMember, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { selectPage } from '../ui/PagedScreen';
import { ChatPage } from './ChatPage';

export function TournamentChatPage({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { userId } = useSession();
  return (
    <ChatPage
      threadId={tournament.id}
      ownerType="tournament"
      isMember={isTournamentMember(tournament, userId)}
      onShowJoin={() => selectPage('teams')}
    />
  );
}
