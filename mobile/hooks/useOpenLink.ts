import { buildInviteUrl, parseInviteCode } from '@cinque/core';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { useAppEnvironment } from './useAdapters';
import { useTranslation } from './useTranslation';

export function useOpenLink(): (href: string) => void {
  const { t } = useTranslation();
  const { adapters, apiUrl } = useAppEnvironment();

  return (href) => {
    const inviteCode = parseInviteCode(href);
    // iOS opens an app's own universal link in the browser.
    if (inviteCode !== null && href.startsWith(buildInviteUrl(apiUrl, inviteCode))) {
      router.push(`/invites/${inviteCode}`);
    } else {
      openURL(href).catch(() => adapters.toast.showToast({ text: t('common.linkFailed') }));
    }
  };
}
