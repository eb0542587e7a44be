import type { SignInReply } from '@cinque/core';

import { getLanguage } from '../../locales/i18n';
import { saveSession } from '../../store/sessionStore';
import { useAdapters } from '../useAdapters';
import { type ApiMutation, useApiMutation } from '../useApiMutation';

export function useSendSignInCode(): ApiMutation<void, { email: string }> {
  return useApiMutation({
    sendRequest: (api, { email }) => api.post('/auth/email/start', { email, language: getLanguage() }),
  });
}

export function useVerifySignInCode(): ApiMutation<SignInReply, { email: string; code: string }> {
  const { secureStorage } = useAdapters();
  return useApiMutation({
    sendRequest: (api, credentials) =>
      api.post<SignInReply>('/auth/email/verify', { ...credentials, language: getLanguage() }),
    onSuccess: ({ token, account }) =>
      saveSession(secureStorage, { token, userId: account.id, hasProfile: account.hasProfile }),
  });
}
