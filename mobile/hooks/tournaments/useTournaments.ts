import {
  countApprovedTeams,
  type CreateTournamentRequest,
  getOrganizerStep,
  getTournamentPhase,
  type OrganizerStep,
  type Rulebook,
  type TournamentDetail,
  type TournamentPhase,
  type TournamentSettings,
  type TournamentSummary,
} from '@cinque/core';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '../../services/apiClient';
import { cacheRecord } from '../../services/recordCache';
import { useSession } from '../session/useSession';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { usePagedQuery } from '../useApiQuery';
import { useLiveRecord } from '../useLiveRecord';
import { useNow } from '../useNow';

interface TournamentProgress {
  approvedTeamCount: number;
  phase: TournamentPhase;
  step: OrganizerStep | null;
}

export function useTournament(tournamentId: string): UseQueryResult<TournamentDetail> {
  return useLiveRecord({ topic: 'tournament', id: tournamentId, path: `/tournaments/${tournamentId}` });
}

/** Follows the clock, so that registration closes on screen at the deadline. */
export function useTournamentProgress(tournament: TournamentDetail): TournamentProgress {
  const now = useNow();
  const approvedTeamCount = countApprovedTeams(tournament);
  const state = { ...tournament, approvedTeamCount };
  return { approvedTeamCount, phase: getTournamentPhase(state, now), step: getOrganizerStep(state, now) };
}

/** A write whose reply is the updated tournament. */
export function useTournamentMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<TournamentDetail>,
): ApiMutation<TournamentDetail, Variables> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest,
    onSuccess: (tournament) => cacheRecord(queryClient, 'tournament', tournament),
  });
}

export function useOpenRegistration(tournamentId: string): ApiMutation<TournamentDetail> {
  return useTournamentMutation((api) => api.post(`/tournaments/${tournamentId}/registration-opening`));
}

export function useSetReplacementRegistration(tournamentId: string): ApiMutation<TournamentDetail, boolean> {
  const path = `/tournaments/${tournamentId}/replacement-registration`;
  return useTournamentMutation((api, isOpen) => (isOpen ? api.put(path) : api.delete(path)));
}

export function useCreateTournament(): ApiMutation<TournamentDetail, CreateTournamentRequest> {
  return useTournamentMutation((api, request) => api.post('/tournaments', request));
}

export function useEditTournament(tournamentId: string): ApiMutation<TournamentDetail, TournamentSettings> {
  return useTournamentMutation((api, settings) => api.put(`/tournaments/${tournamentId}`, settings));
}

export function useCancelTournament(tournamentId: string): ApiMutation<TournamentDetail> {
  return useTournamentMutation((api) => api.post(`/tournaments/${tournamentId}/cancellation`));
}

export function useReplaceTournamentCode(tournamentId: string): ApiMutation<TournamentDetail> {
  return useTournamentMutation((api) => api.post(`/tournaments/${tournamentId}/invite-code`));
}

/** Passing null removes the rulebook. */
export function useSetRulebook(tournamentId: string): ApiMutation<TournamentDetail, Rulebook | null> {
  const path = `/tournaments/${tournamentId}/rulebook`;
  return useTournamentMutation((api, rulebook) => (rulebook ? api.put(path, rulebook) : api.delete(path)));
}

export function useOwnTournaments(): UseInfiniteQueryResult<TournamentSummary[]> {
  return usePagedQuery({
    queryKey: ['tournaments', 'own'],
    path: '/me/tournaments',
    meta: { isPersisted: true },
  });
}
