import type { TournamentDetail, UserSummary } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../useApi';
import type { ApiMutation } from '../useApiMutation';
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

export function useRemoveOrganizer(tournamentId: string): ApiMutation<TournamentDetail, string> {
  return useTournamentMutation((api, userId) =>
    api.delete(`/tournaments/${tournamentId}/organizers/${userId}`),
  );
}
