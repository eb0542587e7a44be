export const scorers = {
  title: 'Marcatori',
  top: 'Marcatori',
  seeAll: 'Vedi tutti i marcatori',
  leader: 'Capocannoniere',
  goalCount_one: '1 gol',
  goalCount_other: '{{count}} gol',
  goalUnit_one: 'gol',
  goalUnit_other: 'gol',
  add: 'Aggiungi i marcatori',
  goalsOf: 'gol di {{name}}',
  assigned: '{{assignedCount}} su {{score}}',
  unavailable: 'Le liste giocatori ora non si caricano. Salva il risultato e aggiungi i marcatori più tardi.',
  emptyTitle: 'Ancora nessun marcatore',
  emptyMessage: 'Chi organizza li aggiunge insieme al risultato.',
};

export const scorerErrors = {
  SCORERS_EXCEED_SCORE: 'I marcatori hanno più gol del risultato.',
  SCORER_NOT_IN_SQUAD: 'Uno dei marcatori non è più in lista.',
  SCORERS_NOT_SUPPORTED: 'Questo sport non ha marcatori.',
};
