import type { LegalDocument, LegalDocumentName, ServiceInfo } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApi } from './useApi';
import { useApiQuery } from './useApiQuery';
import { useTranslation } from './useTranslation';

export function useServiceInfo(): UseQueryResult<ServiceInfo> {
  const api = useApi();
  return useApiQuery({
    queryKey: ['service-info'],
    queryFn: () => api.get<ServiceInfo>('/service-info'),
    meta: { isPersisted: true },
  });
}

export function useLegalDocument(name: LegalDocumentName): UseQueryResult<LegalDocument> {
  const api = useApi();
  const { language } = useTranslation();
  return useApiQuery({
    queryKey: ['legal', name, language],
    queryFn: () => api.get<LegalDocument>(`/legal/${name}`, { params: { language } }),
  });
}
