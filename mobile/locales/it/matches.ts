export const matches = {
  players: 'Giocatori',
  youAreIn: 'Ci sei',
  full: 'Completa',
  spots_one: '1 posto',
  spots_other: '{{count}} posti',
  spotsLeft_one: '1 posto libero',
  spotsLeft_other: '{{count}} posti liberi',
  waitingPosition_ordinal_one: 'In attesa · {{count}}º',
  waitingPosition_ordinal_two: 'In attesa · {{count}}º',
  waitingPosition_ordinal_few: 'In attesa · {{count}}º',
  waitingPosition_ordinal_many: 'In attesa · {{count}}º',
  waitingPosition_ordinal_other: 'In attesa · {{count}}º',
  playingNow: 'In corso',
  startsIn: 'Tra {{duration}}',
  startsInDays_one: 'Tra 1 giorno',
  startsInDays_other: 'Tra {{count}} giorni',
  phases: { live: 'In corso', ended: 'Terminata', finished: 'Conclusa', cancelled: 'Annullata' },
  outcomes: {
    won: 'Vinta {{score}}',
    drawn: 'Pari {{score}}',
    lost: 'Persa {{score}}',
    watched: '{{score}}',
  },
};

export const matchErrors = {
  MATCH_NOT_FOUND: 'La partita è privata o non esiste più. Chiedi il codice a chi la organizza.',
  MATCH_FULL: 'Partita al completo',
  MATCH_STARTED: 'La partita è già iniziata.',
  MATCH_ENDED: 'La partita è finita.',
  START_IN_PAST: 'Scegli un orario futuro.',
};
