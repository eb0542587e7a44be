import { type Language, SIGN_IN_CODE_LIFETIME_MINUTES } from '@cinque/core';

import type { Mail } from '../../adapters/mailer';

export function buildSignInMail(email: string, code: string, language: Language): Mail {
  const contentByLanguage = {
    en: {
      subject: `${code} is your Cinque code`,
      text: `Enter this code in Cinque to sign in:\n\n${code}\n\nIt works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this email.`,
    },
    it: {
      subject: `${code} è il tuo codice Cinque`,
      text: `Inserisci questo codice in Cinque per accedere:\n\n${code}\n\nVale una sola volta, per ${SIGN_IN_CODE_LIFETIME_MINUTES} minuti. Se non l'hai richiesto, ignora questa email.`,
    },
  };
  return { to: email, ...contentByLanguage[language] };
}
