import { type ErrorCode, type Language, SIGN_IN_CODE_LIFETIME_MINUTES } from '@cinque/core';

const ENGLISH_REFUSALS: Partial<Record<ErrorCode, string>> = {
  MAIL_UNAVAILABLE: 'We couldn’t send the email. Try again in a moment.',
  SIGN_IN_CODE_INCORRECT: 'That code isn’t right. Check the latest email.',
  SIGN_IN_CODE_EXPIRED: 'That code no longer works. Ask for a new one.',
};

const ENGLISH_TEXTS = {
  title: 'Delete your account',
  description: 'Delete your Cinque account and its data, with or without the app. This can’t be undone.',
  effects: [
    { heading: 'Erased', text: 'Your profile, email, reputation, identity documents, photos and files.' },
    {
      heading: 'Handed over',
      text: 'Upcoming matches you host and teams you captain pass to another player, or close if there is none.',
    },
    { heading: 'Kept without your name', text: 'Your messages, the stars you gave and past results.' },
  ],
  email: 'Your email',
  sendCode: 'Send me a code',
  exportHint: 'Want a copy first? In the app, open Settings and tap Export my data.',
  checkEmail: 'Check your email',
  formatCodeSent: (email: string) =>
    `We sent a 6-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
  code: 'Code',
  confirm: 'Delete my account for good',
  resend: 'Send a new code',
  blockedTitle: 'You’re the only organizer',
  blockedHint:
    'To keep a tournament going, transfer it first: in the app, open Settings and tap Delete account. Or cancel it now, and its teams are told.',
  confirmBlocked: 'Cancel tournaments and delete account',
  doneTitle: 'Deletion complete',
  formatDone: (email: string) =>
    `No Cinque account uses ${email} now. If you signed up with another address, such as Apple’s Hide My Email, repeat this with that one.`,
  invalidEmail: 'Enter an email like name@example.com.',
  invalidCode: 'Enter all 6 digits.',
  refusals: ENGLISH_REFUSALS,
};

export const DELETION_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  it: {
    title: 'Elimina il tuo account',
    description: 'Elimina il tuo account Cinque e i suoi dati, anche senza l’app. Non si può annullare.',
    effects: [
      { heading: 'Cancellati', text: 'Profilo, email, reputazione, documenti d’identità, foto e file.' },
      {
        heading: 'Passano ad altri',
        text: 'Le partite future che organizzi e le squadre di cui sei capitano passano a un altro giocatore, o chiudono se non c’è nessuno.',
      },
      {
        heading: 'Restano senza il tuo nome',
        text: 'I tuoi messaggi, le stelle che hai dato e i risultati passati.',
      },
    ],
    email: 'La tua email',
    sendCode: 'Inviami un codice',
    exportHint: 'Vuoi prima una copia? Nell’app apri Impostazioni e tocca Esporta i miei dati.',
    checkEmail: 'Controlla la tua email',
    formatCodeSent: (email) =>
      `Abbiamo inviato un codice di 6 cifre a ${email}. Vale ${SIGN_IN_CODE_LIFETIME_MINUTES} minuti.`,
    code: 'Codice',
    confirm: 'Elimina per sempre il mio account',
    resend: 'Invia un nuovo codice',
    blockedTitle: 'Sei l’unico organizzatore',
    blockedHint:
      'Per far continuare un torneo, prima trasferiscilo: nell’app apri Impostazioni e tocca Elimina account. Oppure annullalo ora, e avviseremo le squadre.',
    confirmBlocked: 'Annulla i tornei ed elimina l’account',
    doneTitle: 'Eliminazione completata',
    formatDone: (email) =>
      `Ora nessun account Cinque usa ${email}. Se hai usato un altro indirizzo, come Nascondi la mia email di Apple, ripeti con quello.`,
    invalidEmail: 'Inserisci un’email come nome@example.com.',
    invalidCode: 'Inserisci tutte le 6 cifre.',
    refusals: {
      MAIL_UNAVAILABLE: 'Non siamo riusciti a inviare l’email. Riprova tra poco.',
      SIGN_IN_CODE_INCORRECT: 'Il codice non è corretto. Controlla l’ultima email.',
      SIGN_IN_CODE_EXPIRED: 'Il codice non è più valido. Chiedine uno nuovo.',
    },
  },
};
