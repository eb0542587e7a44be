import { type Language, SIGN_IN_CODE_LIFETIME_MINUTES } from '@cinque/core';

import type { Mail } from '../../adapters/mailer';
import type { EmailCodeKey } from './authTables';

export function buildCodeMail({ email, purpose }: EmailCodeKey, code: string, language: Language): Mail {
  const textsByLanguage = {
    en: {
      sign_in: {
        subject: `${code} is your Cinque code`,
        instruction: 'Enter this code in Cinque to sign in:',
      },
      account_deletion: {
        subject: `${code} is the code to delete your Cinque account`,
        instruction:
          'This code permanently deletes the Cinque account of this address. Share it with nobody. To go ahead, enter it on the page where you asked for it:',
      },
      closing: `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this email.`,
    },
    it: {
      sign_in: {
        subject: `${code} è il tuo codice Cinque`,
        instruction: 'Inserisci questo codice in Cinque per accedere:',
      },
      account_deletion: {
        subject: `${code} è il codice per eliminare il tuo account Cinque`,
        instruction:
          'Questo codice elimina per sempre l’account Cinque di questo indirizzo. Non darlo a nessuno. Per procedere, inseriscilo nella pagina in cui l’hai richiesto:',
      },
      closing: `Vale una sola volta, per ${SIGN_IN_CODE_LIFETIME_MINUTES} minuti. Se non l'hai richiesto, ignora questa email.`,
    },
  };
  const texts = textsByLanguage[language];
  const { subject, instruction } = texts[purpose];
  return { to: email, subject, text: `${instruction}\n\n${code}\n\n${texts.closing}` };
}
