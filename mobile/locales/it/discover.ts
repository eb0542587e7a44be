export const discover = {
  searchArea: 'Zona di ricerca',
  prompts: {
    undetermined: 'Usa la tua posizione o scrivi una città per vedere partite e tornei in zona.',
    denied: 'Cinque non ha accesso alla tua posizione. Scrivi una città per vedere le partite in zona.',
    unavailable: 'Il telefono non trova la tua posizione. Scrivi una città per vedere le partite in zona.',
  },
  order: 'Ordine',
  orders: { soonest: 'Per data', nearest: 'Per distanza' },
  until: 'Fino al {{date}}',
  updated: 'aggiornato {{age}}',
  refreshFailed: 'Aggiornamento non riuscito. I risultati potrebbero essere vecchi.',
  noEvents: 'Nessuna partita entro {{distance}}',
  noEventsHint: 'Crea una partita pubblica e chi è in zona la troverà qui.',
  widen: 'Cerca entro {{distance}}',
  clearFilters: 'Mostra tutti gli sport e i livelli',
};

export const filters = {
  sport: 'Sport',
  allSports: 'Tutti gli sport',
  distance: 'Distanza',
  levelHint: 'Tocca un livello, poi un altro per un intervallo.',
  reset: 'Azzera',
  apply: 'Mostra partite',
  anyLevel: 'Tutti i livelli',
};
