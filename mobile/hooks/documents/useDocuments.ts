import type { DocumentView, IdentityDocuments, OwnDocuments, SaveDocumentsRequest } from '@cinque/core';
import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchMediaLink } from '../../services/media';
import { HOME_QUERY_KEY } from '../home/useHome';
import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery, usePagedQuery } from '../useApiQuery';

const OWN_DOCUMENTS_QUERY_KEY = ['documents', 'own'];

// No query here is persisted, and `gcTime: 0` drops its data from memory when the screen closes.
const SENSITIVE_QUERY_OPTIONS = { gcTime: 0 };
// Each request by an organizer is logged for the owner, so nothing refetches in the background.
const LOGGED_QUERY_OPTIONS = { ...SENSITIVE_QUERY_OPTIONS, staleTime: 'static' } as const;

export function useOwnDocuments(): UseQueryResult<OwnDocuments> {
  const api = useApi();
  return useApiQuery({
    ...SENSITIVE_QUERY_OPTIONS,
    queryKey: OWN_DOCUMENTS_QUERY_KEY,
    queryFn: () => api.get<OwnDocuments>('/me/documents'),
  });
}

export function usePlayerDocuments(
  tournamentId: string,
  playerId: string,
): UseQueryResult<IdentityDocuments> {
  const api = useApi();
  return useQuery({
    ...LOGGED_QUERY_OPTIONS,
    queryKey: ['documents', tournamentId, playerId],
    queryFn: () => api.get<IdentityDocuments>(`/tournaments/${tournamentId}/players/${playerId}/documents`),
  });
}

export function useDocumentImageUrl(imageKey: string): UseQueryResult<string> {
  const services = useSession();
  return useQuery({
    ...LOGGED_QUERY_OPTIONS,
    queryKey: ['documents', 'image', imageKey],
    queryFn: () => fetchMediaLink(services, imageKey),
  });
}

export function useDocumentViews(): UseInfiniteQueryResult<DocumentView[]> {
  return usePagedQuery({ queryKey: ['document-views'], path: '/me/document-views' });
}

export function useSaveDocuments(): ApiMutation<void, SaveDocumentsRequest> {
  return useApiMutation({
    sendRequest: (api, request) => api.put('/me/documents', request),
    onSuccess: useRefetchDocuments(),
  });
}

export function useDeleteDocuments(): ApiMutation<void> {
  return useApiMutation({
    sendRequest: (api) => api.delete('/me/documents'),
    onSuccess: useRefetchDocuments(),
  });
}

export function useSetDocumentSharing(tournamentId: string): ApiMutation<void, boolean> {
  const path = `/tournaments/${tournamentId}/document-consent`;
  return useApiMutation({
    sendRequest: (api, isShared) => (isShared ? api.put(path) : api.delete(path)),
    onSuccess: useRefetchDocuments(),
  });
}

function useRefetchDocuments(): () => void {
  const { queryClient } = useSession();
  return () => {
    void queryClient.invalidateQueries({ queryKey: OWN_DOCUMENTS_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
  };
}
