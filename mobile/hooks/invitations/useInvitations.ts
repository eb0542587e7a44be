import type { InvitationCandidate, InviteTarget, MatchDetail, MatchInvitation } from '@cinque/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { useIsOnline } from '../useIsOnline';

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
function useMatchInvitationsQuery({ id, version }: MatchDetail): UseQueryResult<MatchInvitation[]> {
  const api = useApi();
  return useApiQuery({
    queryKey: ['match-invitations', id, version],
    queryFn: () => api.get<MatchInvitation[]>(`/matches/${id}/invitations`),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useMatchInvitations(match: MatchDetail): MatchInvitation[] {
  return useMatchInvitationsQuery(match).data ?? [];
}

/** True during the first request only: false offline, after a failed attempt and during a refetch. */
export function useIsLoadingInvitations(match: MatchDetail): boolean {
  const { isPending, failureCount, errorUpdateCount } = useMatchInvitationsQuery(match);
  const isOnline = useIsOnline();
  return isOnline && isPending && failureCount === 0 && errorUpdateCount === 0;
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
