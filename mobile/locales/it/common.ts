export const common = {
  back: 'Indietro',
  close: 'Chiudi',
  cancel: 'Annulla',
  done: 'Fatto',
  save: 'Salva',
  delete: 'Elimina',
  remove: 'Rimuovi',
  retry: 'Riprova',
  tryAgain: 'Riprova',
  seeAll: 'Vedi tutto',
  moreActions: 'Altre azioni',
  moreOptions: 'Altre opzioni',
  outOf: 'di',
  loading: 'Caricamento',
  goHome: 'Vai alla Home',
  openSettings: 'Apri le impostazioni',
  increase: 'Aumenta {{label}}',
  decrease: 'Diminuisci {{label}}',
  draftRestored: 'Hai modifiche non salvate.',
  discardDraft: 'Scarta',
  loadFailed: 'Caricamento non riuscito',
  linkFailed: 'Nessuna app su questo telefono apre il link.',
  notFound: "Qui non c'è niente",
  notFoundHint: 'Il link potrebbe essere incompleto o scaduto.',
  deletedUser: 'Ex giocatore',
  unreadCount: '{{label}}, novità: {{count}}',
};

export const offline = {
  title: 'Sei offline',
  message_one: '1 messaggio in attesa',
  message_other: '{{count}} messaggi in attesa',
  result_one: '1 risultato in attesa',
  result_other: '{{count}} risultati in attesa',
};

export const tabs = {
  home: 'Home',
  discover: 'Scopri',
  chats: 'Chat',
  leaderboard: 'Classifica',
  profile: 'Profilo',
};

export const dates = {
  localeTag: 'it-IT',
  today: 'Oggi',
  tonight: 'Stasera',
  tomorrow: 'Domani',
  yesterday: 'Ieri',
  justNow: 'adesso',
  cityTime: 'ora di {{city}}',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
};

export const validation = {
  required: 'Compila questo campo.',
  chooseOne: 'Fai una scelta per continuare.',
  invalid: 'Questo valore non sembra corretto.',
  email: "Inserisci un'email come nome@esempio.it.",
  minimum: {
    string: 'Usa almeno {{limit}} caratteri.',
    array: 'Scegline almeno {{limit}}.',
    number: 'Il minimo è {{limit}}.',
  },
  maximum: {
    string: 'Usa al massimo {{limit}} caratteri.',
    array: 'Scegline al massimo {{limit}}.',
    number: 'Il massimo è {{limit}}.',
  },
};

export const commonErrors = {
  NETWORK_ERROR: 'Cinque non è raggiungibile. Controlla la connessione.',
  VALIDATION_FAILED: 'Qualcosa non torna. Controlla e riprova.',
  UNAUTHENTICATED: 'Accedi di nuovo per continuare.',
  FORBIDDEN: 'Non hai il permesso di farlo.',
  NOT_FOUND: 'Non è più disponibile.',
  PAYLOAD_TOO_LARGE: 'È troppo grande per essere inviato.',
  RATE_LIMITED: 'Troppi tentativi. Riprova tra {{retryAfterMinutes}} min.',
  INTERNAL_ERROR: 'Abbiamo avuto un problema tecnico.',
};
