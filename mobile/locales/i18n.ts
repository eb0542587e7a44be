// Hermes lacks Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { type Language, languageSchema } from '@cinque/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import { english } from './en';
import { italian } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const resources: Record<Language, { translation: typeof english }> = {
  en: { translation: english },
  it: { translation: italian },
};

export const i18n = createInstance();
// React renders interpolated values as text, so i18next must not escape them.
void i18n.init({ resources, lng: getPhoneLanguage(), interpolation: { escapeValue: false } });

/** Returns the first supported language among the phone's preferences, or English. */
export function getPhoneLanguage(): Language {
  return (
    getLocales().flatMap((locale) => languageSchema.safeParse(locale.languageCode).data ?? [])[0] ?? 'en'
  );
}

export function getLanguage(): Language {
  return languageSchema.parse(i18n.language);
}
