export const legal = {
  privacy: 'Informativa privacy',
  terms: 'Termini',
  headlines: { privacy: 'I dati sono tuoi', terms: 'Le regole del gioco' },
  consentStart: 'Continuando accetti',
  consentConjunction: 'e',
};

export const credits = {
  title: 'Fonti dei dati',
  headline: 'Grazie ai dati aperti',
  introduction: 'Cinque trova città e campi con queste fonti, che abbiamo selezionato e adattato.',
  website: 'Sito',
  openWebsite: 'Sito di {{name}}',
  readLicense: 'Leggi la licenza {{name}}',
  uses: {
    cities: 'Città, paesi e i loro nomi',
    bolognaPitches: 'Campi da «Impianti sportivi comunali»',
    pitches: 'Campi e centri sportivi',
    timeZones: 'Il fuso orario di ogni campo',
  },
};
