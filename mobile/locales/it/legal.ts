export const legal = {
  privacy: 'Informativa privacy',
  terms: 'Termini',
  consentStart: 'Continuando accetti',
  consentConjunction: 'e',
};

export const credits = {
  title: 'Fonti dei dati',
  introduction: 'Cinque trova città e campi grazie a dati aperti, che abbiamo selezionato e adattato.',
  readLicense: 'Leggi la licenza',
  cities: 'Città, paesi e i loro nomi',
  bolognaPitches: 'Campi da «Impianti sportivi comunali»',
  pitches: 'Campi e centri sportivi',
  timeZones: 'Il fuso orario di ogni campo',
};
