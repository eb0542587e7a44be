import type { InvitationCandidate, InviteTarget, MatchDetail, MatchInvitation } from '@cinque/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

export function useInvitationCandidates(target: InviteTarget): UseQueryResult<InvitationCandidate[]> {
  const api = useApi();
  return useApiQuery({
    queryKey: ['invitation-candidates', target.targetId],
    queryFn: () => api.get<InvitationCandidate[]>('/invitation-candidates', { params: target }),
    // The statuses are out of date as soon as the sheet has sent its invitations.
    gcTime: 0,
  });
}

export function useSendInvitations(target: InviteTarget): ApiMutation<void, string[]> {
  return useApiMutation({ sendRequest: (api, userIds) => api.post('/invitations', { ...target, userIds }) });
}

/** Every invitation, answer and reminder changes the version of the live `match`, so the list follows that version. */
export function useMatchInvitations({ id, version }: MatchDetail): MatchInvitation[] {
  const api = useApi();
  const { data = [] } = useApiQuery({
    queryKey: ['match-invitations', id, version],
    queryFn: () => api.get<MatchInvitation[]>(`/matches/${id}/invitations`),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return data;
}

/** Returns the user's invitation to `match`, unless they have answered In. */
export function useOwnInvitation(match: MatchDetail): MatchInvitation | undefined {
  const { userId } = useSession();
  return useMatchInvitations(match).find((invitation) => invitation.user.id === userId);
}

export function useRemindInvitees(matchId: string): ApiMutation<void> {
  return useApiMutation({ sendRequest: (api) => api.post(`/matches/${matchId}/invitation-reminders`) });
}

/** `onWithdrawn` runs even if the lost access has already unmounted the caller. */
export function useWithdrawInvitation(matchId: string, onWithdrawn: () => void): ApiMutation<void, string> {
  return useApiMutation({
    sendRequest: (api, userId) => api.delete(`/matches/${matchId}/invitations/${userId}`),
    onSuccess: onWithdrawn,
  });
}
