import { findUserTeam, isOrganizer, type TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { ChatPage } from './ChatPage';

export function isTournamentChatMember(tournament: TournamentDetail, userId: string): boolean {
  return isOrganizer(tournament, userId) || findUserTeam(tournament, userId)?.status === 'approved';
}

export function TournamentChatPage({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { userId } = useSession();
  return (
    <ChatPage
      threadId={tournament.id}
      ownerType="tournament"
      isMember={isTournamentChatMember(tournament, userId)}
      onShowJoin={() => router.setParams({ tab: 'teams' })}
    />
  );
}
