export const leaderboard = {
  area: 'Zona',
  everywhere: 'Ovunque',
  chooseCity: 'Scegli una città…',
  rank: 'Posizione {{rank}}',
  you: 'Tu',
  ratingsNeeded_one: 'Ti manca 1 valutazione',
  ratingsNeeded_other: 'Ti mancano {{count}} valutazioni',
  otherSport: 'Questo sport non è nel tuo profilo',
  noHomeCity: 'Imposta la tua città per comparire qui',
  otherArea: 'La tua città è fuori da questa zona',
  emptyTitle: 'Il podio è libero',
  emptyMessage:
    'Qui compare chi ha almeno {{count}} valutazioni. Giocate una partita e valutatevi a vicenda.',
  emptyFilteredMessage: 'Con questi filtri nessuno ha ancora {{count}} valutazioni.',
  clearFilters: 'Mostra tutti',
};
