export const signIn = {
  headline: 'Dal calcetto del giovedì alla finale di domenica.',
  tagline: 'Riempi il campo, organizza il torneo e segui ogni risultato in diretta. Sempre gratis.',
  inviteHint: "Accedi per partecipare. Prima volta? Basta l'email.",
  email: 'La tua email',
  sendCode: 'Inviami un codice',
  sessionExpired: 'Accedi di nuovo per continuare. Quello che hai scritto è salvato.',
  title: 'Accedi',
  checkEmail: 'Controlla la tua email',
  codeSent: 'Abbiamo inviato un codice a\n{{email}}.\nVale {{minutes}} minuti.',
  codeDigit: 'Cifra del codice',
  continue: 'Continua',
  resend: 'Invia un nuovo codice',
  resent: 'Nuovo codice inviato',
  codeIncomplete: 'Inserisci tutte le 6 cifre.',
};

export const signInErrors = {
  SIGN_IN_CODE_INCORRECT: "Il codice non è corretto. Controlla l'ultima email.",
  SIGN_IN_CODE_EXPIRED: 'Il codice non è più valido. Chiedine uno nuovo.',
  MAIL_UNAVAILABLE: "Non siamo riusciti a inviare l'email. Riprova tra poco.",
};
