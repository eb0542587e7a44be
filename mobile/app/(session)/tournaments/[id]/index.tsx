import { ACTIVE_TOURNAMENT_STATUSES, isTournamentMember, type TournamentDetail } from '@cinque/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChatMenu } from '../../../../components/chat/ChatMenu';
import { TournamentBanner } from '../../../../components/tournaments/TournamentBanner';
import { listTournamentPages } from '../../../../components/tournaments/tournamentPages';
import { IconButton } from '../../../../components/ui/IconButton';
import { PagedScreen } from '../../../../components/ui/PagedScreen';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useShareInvite } from '../../../../hooks/invites/useInvites';
import { useSession } from '../../../../hooks/session/useSession';
import { useTournament } from '../../../../hooks/tournaments/useTournaments';
import { useTranslation } from '../../../../hooks/useTranslation';
import { getTournamentSummary } from '../../../../utils/tournamentTexts';

export default function TournamentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { userId } = useSession();
  const shareInvite = useShareInvite();

  function renderAction(tournament: TournamentDetail, pageValue: string): ReactNode {
    if (pageValue === 'chat' && isTournamentMember(tournament, userId)) {
      return <ChatMenu threadId={id} title={tournament.name} />;
    }
    return (
      ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status) && (
        <IconButton
          icon="share-outline"
          label={t('invites.share')}
          onPress={() => shareInvite(tournament.invite, getTournamentSummary(tournament))}
        />
      )
    );
  }

  return (
    <PagedScreen
      title={t('tournaments.title')}
      query={useTournament(id)}
      skeleton={<Skeleton cardHeights={[132, 68, 180]} />}
      listPages={listTournamentPages}
      renderAction={renderAction}
      renderBanner={(tournament) => <TournamentBanner tournament={tournament} />}
    />
  );
}
