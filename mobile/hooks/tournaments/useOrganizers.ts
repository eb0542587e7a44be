import type { TournamentDetail, UserSummary } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { cacheRecord } from '../../services/recordCache';
import { navigateToStart } from '../../utils/navigation';
import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { useTournamentMutation } from './useTournaments';

export function useOrganizerCandidates(tournamentId: string): UseQueryResult<UserSummary[]> {
  const api = useApi();
  return useApiQuery({
    queryKey: ['organizer-candidates', tournamentId],
    queryFn: () => api.get<UserSummary[]>(`/tournaments/${tournamentId}/organizer-candidates`),
    gcTime: 0,
  });
}

export function useAppointOrganizer(tournamentId: string): ApiMutation<TournamentDetail, string> {
  return useTournamentMutation((api, userId) => api.put(`/tournaments/${tournamentId}/organizers/${userId}`));
}

/** Stepping down ends access to the open screens and unmounts the caller, so the hook itself returns to Home. */
export function useRemoveOrganizer(tournamentId: string): ApiMutation<TournamentDetail, string> {
  const { queryClient, userId } = useSession();
  return useApiMutation({
    sendRequest: (api, organizerId) =>
      api.delete<TournamentDetail>(`/tournaments/${tournamentId}/organizers/${organizerId}`),
    onSuccess(tournament, organizerId) {
      cacheRecord(queryClient, 'tournament', tournament);
      if (organizerId === userId) {
        navigateToStart();
      }
    },
  });
}
