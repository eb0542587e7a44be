import type { Account, Language, ProfileRequest } from '@cinque/core';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { saveSession } from '../../store/sessionStore';
import { useSession } from '../session/useSession';
import { useApi } from '../useApi';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { useTranslation } from '../useTranslation';

const ACCOUNT_QUERY_KEY = ['account'];
export const PROFILE_DRAFT_KEY = 'profile';

export function useAccount(): UseQueryResult<Account> {
  const api = useApi();
  return useApiQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => api.get<Account>('/me'),
    meta: { isPersisted: true },
  });
}

export function useSaveProfile(): ApiMutation<Account, ProfileRequest> {
  const { queryClient } = useSession();
  return useApiMutation({
    sendRequest: (api, profile) => api.put<Account>('/me/profile', profile),
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });
}

/** Leaves Profile setup once the account has a profile, whether this phone or another saved it. */
export function useProfileCompletion(): void {
  const { adapters, token, userId } = useSession();
  const hasProfile = useAccount().data?.hasProfile;

  useEffect(() => {
    if (hasProfile) {
      void saveSession(adapters.secureStorage, { token, userId, hasProfile });
    }
  }, [adapters, token, userId, hasProfile]);
}

/** Tells the server the app's language, in which it writes pushes and mails. A failed attempt repeats at the next launch. */
export function useLanguageSync(): void {
  const { api, queryClient } = useSession();
  const appLanguage = useTranslation().language;
  const accountLanguage = useAccount().data?.language;
  const { mutate: saveLanguage } = useMutation({
    mutationFn: (language: Language) => api.put<Account>('/me/language', { language }),
    onSuccess: (account) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });

  useEffect(() => {
    if (accountLanguage !== undefined && accountLanguage !== appLanguage) {
      saveLanguage(appLanguage);
    }
  }, [accountLanguage, appLanguage, saveLanguage]);
}
