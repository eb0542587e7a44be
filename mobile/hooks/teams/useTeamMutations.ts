import type { CreateTeamRequest, MemberSettings, TeamDetail, TeamSettings } from '@cinque/core';

import type { ApiClient } from '../../services/apiClient';
import { cacheRecord } from '../../services/recordCache';
import { navigateToStart } from '../../utils/navigation';
import { useSession } from '../session/useSession';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { getTeamQueryKey } from './useTeams';

export type TeamMutation<Variables = void> = ApiMutation<TeamDetail, Variables>;

/** Every write to a team replies with the whole record. */
function useTeamMutation<Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<TeamDetail>,
): TeamMutation<Variables> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest,
    onSuccess(team) {
      cacheRecord(queryClient, 'team', team);
      return queryClient.invalidateQueries({ queryKey: getTeamQueryKey(team.id) });
    },
  });
}

export function useCreateTeam(): TeamMutation<CreateTeamRequest> {
  return useTeamMutation((api, request) => api.post('/teams', request));
}

export function useUpdateTeam(teamId: string): TeamMutation<TeamSettings> {
  return useTeamMutation((api, settings) => api.put(`/teams/${teamId}`, settings));
}

export function useReplaceTeamCode(teamId: string): TeamMutation {
  return useTeamMutation((api) => api.post(`/teams/${teamId}/invite-code`));
}

export function useRequestToJoin(teamId: string): TeamMutation {
  return useTeamMutation((api) => api.post(`/teams/${teamId}/join-requests`));
}

export function useWithdrawJoinRequest(teamId: string): TeamMutation {
  return useTeamMutation((api) => api.delete(`/teams/${teamId}/join-requests/me`));
}

export function useAcceptJoinRequest(teamId: string, memberId: string): TeamMutation<MemberSettings> {
  return useTeamMutation((api, settings) =>
    api.post(`/teams/${teamId}/join-requests/${memberId}/acceptance`, settings),
  );
}

export function useRefuseJoinRequest(teamId: string, memberId: string): TeamMutation {
  return useTeamMutation((api) => api.post(`/teams/${teamId}/join-requests/${memberId}/refusal`));
}

export function useUpdateMember(teamId: string, memberId: string): TeamMutation<MemberSettings> {
  return useTeamMutation((api, settings) => api.put(`/teams/${teamId}/members/${memberId}`, settings));
}

export function useRemoveMember(teamId: string, memberId: string): TeamMutation {
  return useTeamMutation((api) => api.delete(`/teams/${teamId}/members/${memberId}`));
}

export function useTransferCaptaincy(teamId: string, memberId: string): TeamMutation {
  return useTeamMutation((api) => api.put(`/teams/${teamId}/captain`, { memberId }));
}

export function useLeaveTeam(teamId: string): TeamMutation {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api) => api.delete<TeamDetail>(`/teams/${teamId}/members/me`),
    // The socket event can unmount the caller before the reply arrives, so the navigation happens here.
    onSuccess(team) {
      cacheRecord(queryClient, 'team', team);
      navigateToStart();
    },
  });
}
