import type { ReportRequest, UserSummary } from '@cinque/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { HISTORIES_QUERY_KEY } from '../../services/chat/chatCache';
import type { ThreadHistory } from '../../services/chat/threadHistory';
import type { SessionServices } from '../../services/sessionServices';
import { getDisplayName } from '../../utils/text';
import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { useTranslation } from '../useTranslation';

const BLOCKS_QUERY_KEY = ['blocks'];

export type NamedUser = Pick<UserSummary, 'id' | 'displayName'>;

export function useBlockedUsers(): UseQueryResult<UserSummary[]> {
  const api = useApi();
  return useApiQuery({
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: () => api.get<UserSummary[]>('/me/blocks'),
    meta: { isPersisted: true },
  });
}

export function useBlockUser(): ApiMutation<void, NamedUser> {
  const { t } = useTranslation();
  const services = useSession();
  return useApiMutation({
    sendRequest: (_api, user) => blockUser(services, user.id),
    onSuccess: (_reply, user) =>
      services.adapters.toast.showToast({ text: t('safety.blocked', { name: getDisplayName(user) }) }),
  });
}

export function useUnblockUser(): ApiMutation<UserSummary[], NamedUser> {
  const { t } = useTranslation();
  const { queryClient, adapters } = useSession();
  return useApiMutation({
    sendRequest: (api, user) => api.delete<UserSummary[]>(`/me/blocks/${user.id}`),
    onSuccess(blockedUsers, user) {
      queryClient.setQueryData(BLOCKS_QUERY_KEY, blockedUsers);
      // The cached histories lack this user's messages.
      void queryClient.resetQueries({ queryKey: HISTORIES_QUERY_KEY });
      adapters.toast.showToast({ text: t('safety.unblocked', { name: getDisplayName(user) }) });
    },
  });
}

export function useReportContent(): ApiMutation<
  void,
  { report: ReportRequest; userIdToBlock: string | null }
> {
  const { t } = useTranslation();
  const services = useSession();
  return useApiMutation({
    async sendRequest(api, { report, userIdToBlock }) {
      await api.post('/reports', report);
      if (userIdToBlock !== null) {
        await blockUser(services, userIdToBlock);
      }
    },
    onSuccess: () => services.adapters.toast.showToast({ text: t('safety.reportSent') }),
  });
}

async function blockUser({ api, queryClient }: SessionServices, userId: string): Promise<void> {
  queryClient.setQueryData(BLOCKS_QUERY_KEY, await api.put<UserSummary[]>(`/me/blocks/${userId}`));
  // A refetch replaces only the latest page of a history.
  queryClient.setQueriesData<ThreadHistory>(
    { queryKey: HISTORIES_QUERY_KEY },
    (history) =>
      history && {
        ...history,
        messages: history.messages.filter(({ sender, event }) => event !== null || sender?.id !== userId),
      },
  );
  // A block also changes galleries, invitations, previews and unread counts.
  void queryClient.invalidateQueries();
}
