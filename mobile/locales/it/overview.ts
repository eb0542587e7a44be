export const overview = {
  follow: 'Segui il torneo',
  followHint: 'Lo ritrovi nella Home',
  findTournament: 'Trovane uno vicino a te',
  beforeDraw: 'In programma',
  groupStage: 'Gironi',
  knockoutStage: 'Fase finale',
  allPlayed: 'Partite concluse',
  matchesFailed: 'Impossibile caricare le partite.',
  nextMatches: 'In arrivo',
  seeAllMatches: 'Vedi tutte le partite',
  latestResults: 'Ultimi risultati',
};
