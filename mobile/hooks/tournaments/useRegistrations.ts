import type { NamedTeamsRequest, RegisterTeamRequest, Registration, TournamentDetail } from '@cinque/core';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { cacheRecord } from '../../services/recordCache';
import { useSession } from '../session/useSession';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { useTournamentMutation } from './useTournaments';

export interface RegistrationKey {
  tournamentId: string;
  registrationId: string;
}

export function getRegistrationHref({ tournamentId, registrationId }: RegistrationKey): string {
  return `/tournaments/${tournamentId}/teams/${registrationId}`;
}

/** Reads the registrations that this user may see. They differ per viewer, so a change to the tournament refetches them. */
export function useRegistrations(
  { id, version }: TournamentDetail,
  options?: { enabled: boolean; notifyOnChangeProps?: [] },
): UseQueryResult<Registration[]> {
  const { api, queryClient } = useSession();
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: getRegistrationsQueryKey(id) });
  }, [queryClient, id, version]);

  return useApiQuery({
    queryKey: getRegistrationsQueryKey(id),
    queryFn: () => api.get<Registration[]>(`/tournaments/${id}/registrations`),
    meta: { isPersisted: true },
    ...options,
  });
}

export function useRegisterTeam(
  tournamentId: string,
): ApiMutation<{ registrationId: string; tournament: TournamentDetail }, RegisterTeamRequest> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api, request) => api.post(`/tournaments/${tournamentId}/registrations`, request),
    onSuccess: ({ tournament }) => cacheRecord(queryClient, 'tournament', tournament),
  });
}

export function useAddNamedTeams(tournamentId: string): ApiMutation<TournamentDetail, NamedTeamsRequest> {
  return useTournamentMutation((api, request) =>
    api.post(`/tournaments/${tournamentId}/named-teams`, request),
  );
}

export function useApproveRegistration(key: RegistrationKey): ApiMutation<TournamentDetail> {
  return useTournamentMutation((api) => api.post(`${getRegistrationPath(key)}/approval`));
}

export function useRefuseRegistration(
  key: RegistrationKey,
): ApiMutation<TournamentDetail, { reason: string }> {
  return useTournamentMutation((api, request) => api.post(`${getRegistrationPath(key)}/refusal`, request));
}

export function useUpdateSquad(key: RegistrationKey): ApiMutation<TournamentDetail, { playerIds: string[] }> {
  return useTournamentMutation((api, request) => api.put(`${getRegistrationPath(key)}/squad`, request));
}

export function useRenameNamedTeam(key: RegistrationKey): ApiMutation<TournamentDetail, { name: string }> {
  return useTournamentMutation((api, request) => api.put(`${getRegistrationPath(key)}/name`, request));
}

/** Leaves the squad's screen on success, although the socket event may have unmounted its content first. */
export function useWithdrawRegistration(key: RegistrationKey): ApiMutation<void> {
  return useApiMutation({
    sendRequest: (api) => api.delete(getRegistrationPath(key)),
    onSuccess: () => router.dismissTo(`/tournaments/${key.tournamentId}?tab=teams`),
  });
}

export function useRemindSquad(key: RegistrationKey): ApiMutation<{ remindedCount: number }> {
  return useApiMutation({ sendRequest: (api) => api.post(`${getRegistrationPath(key)}/document-reminders`) });
}

function getRegistrationsQueryKey(tournamentId: string): QueryKey {
  return ['registrations', tournamentId];
}

function getRegistrationPath({ tournamentId, registrationId }: RegistrationKey): string {
  return `/tournaments/${tournamentId}/registrations/${registrationId}`;
}
