export const venues = {
  choose: 'Scegli un campo',
  search: 'Cerca per nome o via',
  recent: 'Recenti',
  findNearby: 'Trova i campi vicini',
  noMatch: 'Nessun campo con questo nome',
  noMatchHint: 'Controlla come è scritto, oppure aggiungilo tu.',
  noneNearby: 'Qui non ci sono ancora campi in elenco',
  noneNearbyHint: 'Aggiungi quello dove giochi. La prossima volta lo trovi tra i recenti.',
  credit: 'Dati dei campi: Comune di Bologna, © contributori di OpenStreetMap',
  add: 'Aggiungi un campo',
  addHint: 'Gli altri lo trovano solo se ospita un evento pubblico.',
  name: 'Nome del campo',
  namePlaceholder: 'Come lo chiamate voi',
  address: 'Indirizzo',
  addressPlaceholder: 'Via e numero (facoltativo)',
  pin: 'Punto sulla mappa',
  pinHint: 'Facoltativo. Senza, la posizione risulta approssimativa.',
  placePin: 'Indicalo sulla mappa',
  placePinHint: 'Tocca la mappa dove si trova il campo.',
  pinPlaced: 'Punto indicato',
  pinPlacedHint: 'Le indicazioni portano i giocatori proprio qui.',
  confirmPin: 'Conferma il punto',
  removePin: 'Rimuovi il punto',
  use: 'Usa questo campo',
  approximate: 'Posizione approssimativa',
  directionsTo: 'Indicazioni per {{name}}',
  noMapsApp: "Impossibile aprire un'app di mappe.",
};

export const cities = {
  city: 'Città',
  choose: 'Scegli una città',
  remove: 'Rimuovi la città',
  searchPlaceholder: 'Cerca una città',
  noMatch: 'Nessuna città ha questo nome',
  noMatchHint: 'Controlla come è scritto o prova un comune vicino.',
  homeCity: 'La tua città',
  homeCityHint:
    'Facoltativa. Ti fa entrare nella classifica della tua zona: gli altri giocatori possono così capire qual è la tua città.',
};

export const searchArea = {
  title: 'Dove vuoi giocare?',
  nearYou: 'Vicino a te',
  nearCity: 'Vicino a {{city}}',
  change: 'Cambia',
  usePosition: 'Usa la mia posizione',
  positionStatus: {
    pending: 'Cerchiamo dove sei…',
    found: 'Cerca intorno a te',
    undetermined: 'Gli altri giocatori non vedono mai dove sei',
    denied: 'Consenti la posizione per cercare intorno a te',
    unavailable: 'Posizione non trovata. Controlla che sia attiva e tocca per riprovare.',
  },
};

export const venueErrors = {
  VENUE_NOT_FOUND: 'Questo campo non è più in elenco. Scegline un altro.',
  CITY_NOT_FOUND: "Questa città non è più in elenco. Scegline un'altra.",
  PIN_FAR_FROM_CITY: 'Il punto è a {{distanceKm}} km da {{cityName}}. Spostalo o cambia città.',
};
