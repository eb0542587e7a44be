import {
  isMatchMember,
  isOrganizer,
  isTournamentMember,
  type MatchDetail,
  type TournamentDetail,
} from '@cinque/core';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { GalleryPage } from './GalleryPage';

export function MatchGallery({ match }: { match: MatchDetail }): ReactNode {
  const { userId } = useSession();
  return (
    <GalleryPage
      owner={{ ownerType: 'match', ownerId: match.id }}
      isParticipant={isMatchMember(match, userId)}
      isOrganizer={match.host.id === userId}
    />
  );
}

export function TournamentGallery({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { userId } = useSession();
  return (
    <GalleryPage
      owner={{ ownerType: 'tournament', ownerId: tournament.id }}
      isParticipant={isTournamentMember(tournament, userId)}
      isOrganizer={isOrganizer(tournament, userId)}
    />
  );
}
