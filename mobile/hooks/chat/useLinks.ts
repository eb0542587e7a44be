import { buildInviteUrl, parseInviteCode } from '@cinque/core';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { find } from 'linkifyjs';
import { useTranslation } from 'react-i18next';

import { useAppEnvironment } from '../useAdapters';

const OPENABLE_SCHEME = /^(https?|mailto):/i;

/** Finds the web and email addresses in `text`. Any other scheme stays plain text. */
export function findLinks(text: string): { value: string; href: string; start: number; end: number }[] {
  return (
    find(text, { defaultProtocol: 'https' })
      .filter(({ href }) => OPENABLE_SCHEME.test(href))
      // Keyboards capitalize the first letter, and Android matches a scheme case-sensitively.
      .map((link) => ({
        ...link,
        href: link.href.replace(OPENABLE_SCHEME, (scheme) => scheme.toLowerCase()),
      }))
  );
}

export function useOpenLink(): (href: string) => void {
  const { t } = useTranslation();
  const { adapters, apiUrl } = useAppEnvironment();

  return (href) => {
    const inviteCode = parseInviteCode(href);
    // iOS opens an app's own universal link in the browser.
    if (inviteCode !== null && href.startsWith(buildInviteUrl(apiUrl, inviteCode))) {
      router.push(`/invites/${inviteCode}`);
    } else {
      openURL(href).catch(() => adapters.toast.showToast({ text: t('chat.linkFailed') }));
    }
  };
}
