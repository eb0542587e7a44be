import { ACTIVE_TOURNAMENT_STATUSES } from '@cinque/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatMenu } from '../../../../components/chat/ChatMenu';
import { isTournamentChatMember } from '../../../../components/chat/TournamentChatPage';
import { TournamentBanner } from '../../../../components/tournaments/TournamentBanner';
import { listTournamentPages } from '../../../../components/tournaments/tournamentPages';
import { IconButton } from '../../../../components/ui/IconButton';
import { PageTabs } from '../../../../components/ui/PageTabs';
import { QueryState } from '../../../../components/ui/QueryState';
import { Screen } from '../../../../components/ui/Screen';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useThreadStatus } from '../../../../hooks/chat/useThreads';
import { useShareInvite } from '../../../../hooks/invites/useInvites';
import { useSession } from '../../../../hooks/session/useSession';
import { useTournament } from '../../../../hooks/tournaments/useTournaments';
import { getAccessibleData } from '../../../../services/requestError';
import { getTournamentSummary } from '../../../../utils/tournamentTexts';

export default function TournamentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const { userId } = useSession();
  const shareInvite = useShareInvite();
  const query = useTournament(id);
  const { unreadCount } = useThreadStatus(id);

  const tournament = getAccessibleData(query);
  const pages = tournament ? listTournamentPages(tournament, userId) : [];
  const selectedPage = pages.find((page) => page.value === tab) ?? pages[0];
  const isChatOpen = tab === 'chat' && tournament !== undefined && isTournamentChatMember(tournament, userId);

  return (
    <Screen
      title={t('tournaments.title')}
      action={
        isChatOpen ? (
          <ChatMenu threadId={id} title={tournament.name} />
        ) : (
          tournament &&
          ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status) && (
            <IconButton
              icon="share-outline"
              label={t('invites.share')}
              onPress={() => shareInvite(tournament.invite, getTournamentSummary(tournament))}
            />
          )
        )
      }
      subheader={
        tournament &&
        selectedPage && (
          <>
            <TournamentBanner tournament={tournament} />
            <PageTabs
              tabs={pages.map(({ value }) => ({
                value,
                label: t(`tournamentTabs.${value}`),
                badgeCount: value === 'chat' && !isChatOpen ? unreadCount : 0,
              }))}
              value={selectedPage.value}
              onChange={(value) => router.setParams({ tab: value })}
            />
          </>
        )
      }
    >
      <QueryState query={query} skeleton={<Skeleton cardHeights={[76, 40, 96]} rowCount={4} />}>
        {(loadedTournament) => selectedPage && <selectedPage.Page tournament={loadedTournament} />}
      </QueryState>
    </Screen>
  );
}
