export const players = {
  title: 'Giocatore',
  viewProfile: 'Vedi il profilo di {{name}}',
  reputation: 'Reputazione',
  ratingCount_zero: '0 valutazioni',
  ratingCount_one: '1 valutazione',
  ratingCount_other: '{{count}} valutazioni',
  totals: { matches: 'Giocate', wins: 'Vinte', goals: 'Gol', mvpAwards: 'MVP' },
  recentForm: 'Ultime partite',
  against: 'Contro {{team}}',
  noResults: 'Ancora nessuna partita pubblica',
  privacyNote: 'Partite e tornei privati non compaiono mai in un profilo.',
  teams: 'Squadre',
  mvpAwards: 'Premi MVP',
  comments: 'Dicono di te',
  commentsHint: 'Li vedi solo tu. Sono anonimi e arrivano 7 giorni dopo la partita.',
  noComments: 'Ancora nessun commento',
};

export const playerErrors = {
  PLAYER_NOT_FOUND: 'Il profilo di questo giocatore non è più disponibile.',
};
