import type { Invite, InvitePreview, InviteTarget } from '@cinque/core';
import { skipToken, type UseQueryResult } from '@tanstack/react-query';

import type { ApiClient } from '../../services/apiClient';
import { useAdapters } from '../useAdapters';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { useTranslation } from '../useTranslation';

const TARGET_ROUTES = { match: '/matches', tournament: '/tournaments', team: '/teams' };

export function getTargetHref({ targetType, targetId }: InviteTarget): string {
  return `${TARGET_ROUTES[targetType]}/${targetId}`;
}

/** Redeems a code that the user submits. */
export function useRedeemInvite(): ApiMutation<InviteTarget, string> {
  return useApiMutation({ sendRequest: redeemInvite });
}

/** Redeems the code of an opened link at once. */
export function useInviteTarget(code: string): UseQueryResult<InviteTarget> {
  const api = useApi();
  return useApiQuery({
    queryKey: ['invite', code],
    queryFn: () => redeemInvite(api, code),
    gcTime: 0,
    staleTime: 'static',
  });
}

/** Needs no session. It sends no request while `code` is undefined. */
export function useInvitePreview(code: string | undefined): UseQueryResult<InvitePreview> {
  const api = useApi();
  const { language } = useTranslation();
  return useApiQuery({
    queryKey: ['invite-preview', code, language],
    queryFn:
      code === undefined
        ? skipToken
        : () =>
            api.get<InvitePreview>(`/invite-previews/${encodeURIComponent(code)}`, { params: { language } }),
  });
}

/** Returns the function that opens the share sheet with `summary`, the link and the code. */
export function useShareInvite(): (invite: Invite, summary: string) => void {
  const { t } = useTranslation();
  const { textSharing } = useAdapters();
  return (invite, summary) => void textSharing.shareText(t('invites.shareMessage', { ...invite, summary }));
}

function redeemInvite(api: ApiClient, code: string): Promise<InviteTarget> {
  return api.post('/invite-redemptions', { code });
}
