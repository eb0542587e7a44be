import type { AccountExport, DeletionPreview } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { requestSessionEnd } from '../../services/sessionEnd';
import { useSessionStore } from '../../store/sessionStore';
import { getPhoneTimeZone, toLocalDateTime } from '../../utils/dates';
import { useSession } from '../session/useSession';
import { removeAccountFromPhone } from '../session/useSignOut';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

// Export and deletion both go through years of records.
const ACCOUNT_DATA_TIMEOUT_MS = 120_000;
const JSON_INDENT_WIDTH = 2;

/** Downloads the export and opens the share sheet. It holds sensitive data, so it enters no query cache. */
export function useExportAccount(): ApiMutation<void> {
  const { fileSharing } = useSession().adapters;
  return useApiMutation({
    async sendRequest(api) {
      const accountExport = await api.get<AccountExport>('/me/export', { timeout: ACCOUNT_DATA_TIMEOUT_MS });
      const { date } = toLocalDateTime(accountExport.exportedAt, getPhoneTimeZone());
      await fileSharing.shareFile({
        name: `cinque-data-${date}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(accountExport, null, JSON_INDENT_WIDTH),
      });
    },
  });
}

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  const api = useApi();
  return useApiQuery({
    queryKey: ['deletion-preview'],
    queryFn: () => api.get<DeletionPreview>('/me/deletion-preview'),
    // An outdated preview could misstate the effects.
    gcTime: 0,
  });
}

export function useDeleteAccount(): ApiMutation<void> {
  const services = useSession();
  return useApiMutation({
    sendRequest: (api) => requestSessionEnd(() => api.delete('/me', { timeout: ACCOUNT_DATA_TIMEOUT_MS })),
    onSuccess() {
      useSessionStore.setState({ isAccountDeleted: true });
      return removeAccountFromPhone(services);
    },
  });
}
