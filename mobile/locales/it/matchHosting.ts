export const matchForm = {
  createTitle: 'Nuova partita',
  create: 'Crea partita',
  editTitle: 'Modifica partita',
  changeNote: 'Prima: {{previousFacts}}. Avviseremo tutti.',
  playAgainNote: "Chi c'era l'ultima volta riceve un invito.",
  sport: 'Sport',
  date: 'Data',
  time: 'Inizio',
  venue: 'Campo',
  duration: 'Durata',
  visibility: 'Chi può entrare',
  private: 'Privata',
  privateHint: 'Solo chi ha il link o il codice.',
  public: 'Pubblica',
  publicHint: 'Chiunque in zona può trovarla ed entrare.',
  title: 'Titolo',
  titlePlaceholder: 'Es. Calcetto del giovedì',
};

export const matchHost = {
  menu: 'Gestisci partita',
  actions: {
    edit: 'Modifica partita',
    score: 'Correggi il risultato',
    cost: 'Costo del campo',
    skipWeek: 'Salta questa settimana',
    handOver: 'Affida la partita',
    replaceCode: 'Sostituisci il codice invito',
    cancel: 'Annulla partita',
  },
  noCandidate: 'Non è ancora entrato nessun altro',
  pickHost: 'Scegli chi organizza',
  pickHostHint: 'Gestirà la partita al posto tuo.',
  makeHost: 'Affida la partita',
  handOverTitle: 'Affidare la partita a {{name}}?',
  handOverMessage: 'Solo questa persona potrà modificarla, gestire i giocatori e inserire il risultato.',
};

export const matchConfirmations = {
  leave: {
    title: 'Uscire dalla partita?',
    message: "Il tuo posto potrà andare a un'altra persona e uscirai dalla chat.",
    confirm: 'Esci',
    dismiss: 'Resta',
  },
  stepOut: {
    title: 'Uscire dalla formazione?',
    message: "Continui a organizzare, e il tuo posto potrà andare a un'altra persona.",
    confirm: 'Esci',
    dismiss: 'Resta',
  },
  leaveWaitlist: {
    title: "Uscire dalla lista d'attesa?",
    message: 'Se rientri, riparti dal fondo.',
    confirm: "Esci dalla lista d'attesa",
    dismiss: 'Resta in lista',
  },
  replaceCode: {
    title: 'Sostituire il codice invito?',
    message:
      "Il vecchio codice, il link e il QR smettono di funzionare. Chi gioca, è in attesa o ha un invito mantiene l'accesso.",
    confirm: 'Sostituisci codice',
    dismiss: 'Tieni il codice',
  },
  skipWeek: {
    title: 'Saltare questa settimana?',
    message: 'Questa partita viene annullata e tutti sono invitati alla prossima. Il link non cambia.',
    confirm: 'Salta questa settimana',
    dismiss: 'Tieni la partita',
  },
  cancel: {
    title: 'Annullare la partita?',
    message: 'Avvisiamo tutti e nessuno potrà più entrare. Non si torna indietro.',
    confirm: 'Annulla partita',
    dismiss: 'Tieni la partita',
  },
  cancelSeries: {
    title: 'Annullare questa partita e le prossime?',
    message:
      'Avvisiamo tutti, non ci saranno altre partite e il link si chiude. Per fermarti una volta sola, salta la settimana.',
    confirm: 'Annulla tutte',
    dismiss: 'Tieni la partita',
  },
};

export const matchSeries = {
  repeat: 'Ripeti ogni settimana',
  repeatHint: 'Stesso orario, stesso link, tutti di nuovo invitati.',
  repeatDone: 'Ora la partita si ripete ogni settimana',
  stop: 'Non ripetere più',
  stopHint: "Questa partita si gioca ed è l'ultima.",
  stopDone: 'La partita non si ripete più',
  repeats: 'Si ripete ogni settimana',
  repeatsHint: 'Il link apre sempre la prossima partita',
  scope: 'Vale per',
  oneOff: 'Questa partita',
  oneOffHint: 'Dalla prossima partita torna tutto come al solito.',
  everyWeek: 'Ogni settimana',
  everyWeekHint: 'Le prossime partite usano tutti i dati qui sotto.',
  skippedNotice: 'Questa settimana si salta. Si torna in campo la prossima.',
  ownSkippedNotice: 'Hai saltato questa settimana. Tutti sono invitati alla prossima.',
  openNext: 'Prossima partita',
};

export const matchCost = {
  title: 'Costo del campo',
  total: 'Totale',
  placeholder: 'Totale in euro',
  hint: 'Diviso in parti uguali tra i giocatori. Su Cinque non passa denaro.',
  none: 'Nessun costo',
  noneHint: 'Inserisci il totale per vedere le quote',
  each: '{{amount}}\u00A0a\u00A0testa',
  ownShare: 'La tua quota: {{amount}}',
  split_one: '{{amount}} per 1 giocatore',
  split_other: '{{amount}} divisi in {{count}}',
  payments: 'Quote',
  paymentsHint: 'Solo tu vedi chi ha pagato.',
  remainder: 'Ha dato {{paid}}, deve {{owed}}',
  paidCount: 'Quote pagate: {{paidCount}} su {{payerCount}}',
  collected: 'Raccolti {{collected}} su {{total}}',
};

export const matchScore = {
  title: 'Risultato finale',
  enter: 'Inserisci il risultato',
  finish: 'Concludi la partita',
  units: {
    goals: 'Gol di ogni squadra',
    points: 'Punti di ogni squadra',
    sets: 'Set vinti da ogni squadra',
  },
  attendance: 'Chi ha giocato',
  attendanceHint: 'Togli la spunta agli assenti: non daranno né riceveranno valutazioni.',
  awaited: 'In attesa che chi organizza inserisca il risultato.',
};
