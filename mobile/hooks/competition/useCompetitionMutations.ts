import type {
  CompetitionUpdate,
  TeamOrderRequest,
  TeamReplacementRequest,
  TeamWithdrawalRequest,
  TieDecisionRequest,
  TournamentDetail,
} from '@cinque/core';

import type { ApiClient } from '../../services/apiClient';
import { cacheRecord, getRecordQueryKey } from '../../services/recordCache';
import { cacheCompetitionUpdate } from '../../services/scheduleCache';
import { useSession } from '../session/useSession';
import { type ApiMutation, useApiMutation } from '../useApiMutation';

export function useDrawTournament(tournamentId: string): ApiMutation<TournamentDetail> {
  return useDrawMutation((api) => api.post(`/tournaments/${tournamentId}/draw`));
}

export function useReorderDraw(tournamentId: string): ApiMutation<TournamentDetail, TeamOrderRequest> {
  return useDrawMutation((api, request) => api.put(`/tournaments/${tournamentId}/draw`, request));
}

export function useUndoDraw(tournamentId: string): ApiMutation<TournamentDetail> {
  return useDrawMutation((api) => api.delete(`/tournaments/${tournamentId}/draw`));
}

export function useWithdrawDrawnTeam(
  tournamentId: string,
): ApiMutation<TournamentDetail, TeamWithdrawalRequest> {
  return useDrawMutation((api, request) => api.post(`/tournaments/${tournamentId}/withdrawals`, request));
}

export function useReplaceDrawnTeam(
  tournamentId: string,
): ApiMutation<TournamentDetail, TeamReplacementRequest> {
  return useDrawMutation((api, request) => api.post(`/tournaments/${tournamentId}/replacements`, request));
}

export function usePublishStandings(tournamentId: string): ApiMutation<TournamentDetail> {
  return useDrawMutation((api) => api.post(`/tournaments/${tournamentId}/standings/publication`));
}

export function useDecideTie(tournamentId: string): ApiMutation<CompetitionUpdate, TieDecisionRequest> {
  return useTableMutation((api, request) => api.post(`/tournaments/${tournamentId}/tie-decisions`, request));
}

export function useConfirmQualifiers(tournamentId: string): ApiMutation<CompetitionUpdate, TeamOrderRequest> {
  return useTableMutation((api, request) => api.put(`/tournaments/${tournamentId}/qualifiers`, request));
}

/** The reply is the tournament alone, so its schedule and standings are fetched again. */
function useDrawMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<TournamentDetail>,
): ApiMutation<TournamentDetail, Variables> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest,
    onSuccess(tournament) {
      cacheRecord(queryClient, 'tournament', tournament);
      for (const topic of ['schedule', 'standing'] as const) {
        void queryClient.invalidateQueries({ queryKey: getRecordQueryKey({ topic, id: tournament.id }) });
      }
    },
  });
}

function useTableMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<CompetitionUpdate>,
): ApiMutation<CompetitionUpdate, Variables> {
  const { queryClient } = useSession();
  return useApiMutation({ sendRequest, onSuccess: (update) => cacheCompetitionUpdate(queryClient, update) });
}
