import type {
  AddGuestRequest,
  CreateMatchRequest,
  EditMatchRequest,
  JoinMatchRequest,
  MatchDetail,
  MatchScoreRequest,
  SideAssignment,
} from '@cinque/core';

import type { ApiClient } from '../../services/apiClient';
import { cacheRecord } from '../../services/recordCache';
import { playSuccessHaptic } from '../../utils/haptics';
import { useSession } from '../session/useSession';
import { type ApiMutation, useApiMutation } from '../useApiMutation';

export type MatchMutation<Variables = void> = ApiMutation<MatchDetail, Variables>;

export function useCreateMatch(): MatchMutation<CreateMatchRequest> {
  return useMatchMutation((api, request) => api.post('/matches', request));
}

export function useEditMatch(matchId: string): MatchMutation<EditMatchRequest> {
  return useMatchMutation((api, request) => api.put(`/matches/${matchId}`, request));
}

export function useJoinMatch(matchId: string): MatchMutation<JoinMatchRequest> {
  return useMatchMutation(
    (api, request) => api.post(`/matches/${matchId}/participants`, request),
    playSuccessHaptic,
  );
}

/** Queues the user, or takes a spot if one is free. */
export function useJoinWaitlist(matchId: string): MatchMutation {
  return useMatchMutation((api) => api.post(`/matches/${matchId}/waitlist`), playSuccessHaptic);
}

/** Gives up a spot or an entry in the waiting list. */
export function useLeaveMatch(matchId: string): MatchMutation {
  return useMatchMutation((api) => api.delete(`/matches/${matchId}/participants/me`));
}

export function useAddGuest(matchId: string): MatchMutation<AddGuestRequest> {
  return useMatchMutation((api, request) => api.post(`/matches/${matchId}/guests`, request));
}

export function useRemoveParticipant(matchId: string): MatchMutation<string> {
  return useMatchMutation((api, participantId) =>
    api.delete(`/matches/${matchId}/participants/${participantId}`),
  );
}

export function useRemoveFromWaitlist(matchId: string): MatchMutation<string> {
  return useMatchMutation((api, userId) => api.delete(`/matches/${matchId}/waitlist/${userId}`));
}

export function useAssignSides(matchId: string): MatchMutation<SideAssignment[]> {
  return useMatchMutation((api, assignments) => api.put(`/matches/${matchId}/sides`, { assignments }));
}

export function useBalanceSides(matchId: string): MatchMutation {
  return useMatchMutation((api) => api.post(`/matches/${matchId}/sides/balance`));
}

export function useHandOverMatch(matchId: string): MatchMutation<string> {
  return useMatchMutation((api, userId) => api.put(`/matches/${matchId}/host`, { userId }));
}

export function useReplaceMatchCode(matchId: string): MatchMutation {
  return useMatchMutation((api) => api.post(`/matches/${matchId}/invite-code`));
}

export function useSetMatchCost(matchId: string): MatchMutation<number | null> {
  return useMatchMutation((api, costCents) => api.put(`/matches/${matchId}/cost`, { costCents }));
}

export function useSetWeeklyRepeat(matchId: string): MatchMutation<boolean> {
  return useMatchMutation((api, repeatsWeekly) => api.put(`/matches/${matchId}/repeat`, { repeatsWeekly }));
}

export function useSkipWeek(matchId: string): MatchMutation {
  return useMatchMutation((api) => api.post(`/matches/${matchId}/skip`));
}

export function useCancelMatch(matchId: string): MatchMutation {
  return useMatchMutation((api) => api.post(`/matches/${matchId}/cancellation`));
}

export function useSaveMatchScore(matchId: string): MatchMutation<MatchScoreRequest> {
  return useMatchMutation((api, request) => api.put(`/matches/${matchId}/score`, request));
}

function useMatchMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<MatchDetail>,
  onSuccess?: () => void,
): MatchMutation<Variables> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest,
    onSuccess(match) {
      cacheRecord(queryClient, 'match', match);
      onSuccess?.();
    },
  });
}
