import type { Language } from '@cinque/core';
import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';

import { getLanguage, i18n } from '../locales/i18n';

/** Renders again when the language changes. react-i18next's hook would copy the i18next instance on every mount. */
export function useTranslation(): { t: TFunction; language: Language } {
  return { t: i18n.t, language: useSyncExternalStore(subscribeToLanguage, getLanguage) };
}

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}
