import { isOrganizer, type Standings, type TournamentDetail } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../session/useSession';
import { useLiveRecord } from '../useLiveRecord';

/** Returns null while the standings are unpublished, except to an organizer. */
export function useStandings(tournament: TournamentDetail): UseQueryResult<Standings> | null {
  const { userId } = useSession();
  const { id } = tournament;
  const enabled = tournament.areStandingsPublished || isOrganizer(tournament, userId);
  const query = useLiveRecord({ topic: 'standing', id, path: `/tournaments/${id}/standings`, enabled });
  return enabled ? query : null;
}
