import type { CloseTournamentRequest, MvpPoll, MvpVoteRequest, TournamentDetail } from '@cinque/core';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { cacheRecord } from '../../services/recordCache';
import { playSuccessHaptic } from '../../utils/haptics';
import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

const OPEN_POLL_REFETCH_INTERVAL_MS = 15_000;

/** An open poll is refetched, which updates the turnout and brings the outcome after the deadline. */
export function useMvpPoll(tournamentId: string): UseQueryResult<MvpPoll> {
  const api = useApi();
  return useApiQuery({
    queryKey: getPollQueryKey(tournamentId),
    queryFn: () => api.get<MvpPoll>(`/tournaments/${tournamentId}/mvp`),
    refetchInterval: (query) => (query.state.data?.outcome ? false : OPEN_POLL_REFETCH_INTERVAL_MS),
    meta: { isPersisted: true },
  });
}

export function useCastMvpVote(tournamentId: string): ApiMutation<MvpPoll, MvpVoteRequest> {
  const { queryClient } = useSession();
  const queryKey = getPollQueryKey(tournamentId);
  return useApiMutation({
    sendRequest: (api, vote) => api.post<MvpPoll>(`/tournaments/${tournamentId}/mvp/votes`, vote),
    async onSuccess(poll) {
      // A refetch that is in flight may have read the poll before this vote.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, poll);
    },
  });
}

/** Closing unmounts the control that asked for it, so the hook itself opens the champion on Overview. */
export function useCloseTournament(
  tournamentId: string,
): ApiMutation<TournamentDetail, CloseTournamentRequest> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api, request) =>
      api.post<TournamentDetail>(`/tournaments/${tournamentId}/closure`, request),
    onSuccess(tournament) {
      cacheRecord(queryClient, 'tournament', tournament);
      playSuccessHaptic();
      router.dismissTo(`/tournaments/${tournamentId}?tab=overview`);
    },
  });
}

function getPollQueryKey(tournamentId: string): QueryKey {
  return ['mvp-poll', tournamentId];
}
