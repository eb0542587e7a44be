export const safety = {
  reportTitle: {
    message: 'Segnala messaggio',
    photo: 'Segnala foto',
    comment: 'Segnala commento',
    user: 'Segnala giocatore',
  },
  reportHint: '{{name}} non saprà chi ha fatto la segnalazione.',
  reason: 'Qual è il problema?',
  reasons: {
    harassment: 'Molestie o odio',
    inappropriate: 'Contenuti sessuali o violenti',
    spam: 'Spam o truffa',
    other: 'Altro',
  },
  note: 'Dettagli · facoltativi',
  notePlaceholder: 'Raccontaci cosa è successo',
  alsoBlock: 'Blocca anche {{name}}',
  sendReport: 'Invia segnalazione',
  reportSent: 'Grazie. Esamineremo la segnalazione.',
  block: 'Blocca {{name}}',
  blockTitle: 'Bloccare {{name}}?',
  blockConsequence:
    'Non vedrai i suoi messaggi né le sue foto, e non potrà invitarti. Non glielo diremo. Puoi togliere il blocco dalle Impostazioni.',
  blockConfirm: 'Blocca',
  blocked: 'Hai bloccato {{name}}',
  unblock: 'Sblocca',
  unblockUser: 'Sblocca {{name}}',
  unblocked: 'Hai sbloccato {{name}}',
  blockedUsers: 'Utenti bloccati',
  blockedUserCount_one: '1 utente bloccato',
  blockedUserCount_other: '{{count}} utenti bloccati',
  blockedUsersHint: 'Chi blocchi non può invitarti, e non vedi i suoi messaggi né le sue foto.',
  noBlockedUsers: 'Non hai bloccato nessuno',
  noBlockedUsersHint: 'Per bloccare qualcuno, tocca un suo messaggio o apri il suo profilo.',
};

export const safetyErrors = {
  TARGET_IS_SELF: 'Non puoi segnalare o bloccare il tuo account.',
  TEXT_ABUSIVE: "Su Cinque non sono ammesse parole d'odio. Togli «{{term}}».",
  ACCOUNT_SUSPENDED:
    'Questo account è sospeso per violazione dei termini di Cinque. Per fare ricorso, scrivi a {{supportEmail}}.',
};
