import type { SignInReply, SocialProvider } from '@cinque/core';

import type { SecureStorageAdapter } from '../../adapters/secureStorage';
import { getLanguage } from '../../locales/i18n';
import { RequestError } from '../../services/requestError';
import { saveDraft } from '../../store/draftStore';
import { saveSession } from '../../store/sessionStore';
import { PROFILE_DRAFT_KEY } from '../account/useAccount';
import { useAdapters } from '../useAdapters';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useServiceInfo } from '../useServiceInfo';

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
    onSuccess: (reply) => startSession(secureStorage, reply),
  });
}

/** Returns the providers that both this build and the server are configured for. */
export function useSocialProviders(): SocialProvider[] {
  const { socialSignIn } = useAdapters();
  const serverProviders = useServiceInfo().data?.socialProviders ?? [];
  return socialSignIn.listProviders().filter((provider) => serverProviders.includes(provider));
}

export function useSocialSignIn(): ApiMutation<void, SocialProvider> {
  const { crashReporter, secureStorage, socialSignIn } = useAdapters();
  return useApiMutation({
    async sendRequest(api, provider) {
      const authorization = await socialSignIn.requestAuthorization(provider).catch((error: unknown) => {
        crashReporter.reportError(error);
        throw new RequestError(null, 'SOCIAL_PROVIDER_UNAVAILABLE');
      });
      if (authorization === null) {
        return;
      }

      const { credential, name } = authorization;
      const reply = await api.post<SignInReply>('/auth/social', { ...credential, language: getLanguage() });
      // Profile setup opens with the provider's name, which is published only when the user saves it.
      if (!reply.account.hasProfile && name !== '') {
        saveDraft(reply.account.id, PROFILE_DRAFT_KEY, { values: { displayName: name }, isSensitive: false });
      }
      await startSession(secureStorage, reply);
    },
  });
}

function startSession(secureStorage: SecureStorageAdapter, { token, account }: SignInReply): Promise<void> {
  return saveSession(secureStorage, { token, userId: account.id, hasProfile: account.hasProfile });
}
