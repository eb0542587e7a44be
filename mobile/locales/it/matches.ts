export const matchErrors = {
  MATCH_NOT_FOUND: 'La partita è privata o non esiste più. Chiedi il codice a chi la organizza.',
  MATCH_FULL: 'Partita al completo',
  MATCH_STARTED: 'La partita è già iniziata.',
  MATCH_ENDED: 'La partita è finita.',
  START_IN_PAST: 'Scegli un orario futuro.',
};
