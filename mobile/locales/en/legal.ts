export const legal = {
  privacy: 'Privacy notice',
  terms: 'Terms',
  headlines: { privacy: 'Your data is yours', terms: 'Rules of the game' },
  consentStart: 'By continuing you accept the',
  consentConjunction: 'and',
};

export const credits = {
  title: 'Data credits',
  headline: 'Built on open data',
  introduction:
    'Cinque finds cities and pitches thanks to these sources, which we have selected and adapted.',
  website: 'Website',
  openWebsite: 'Website of {{name}}',
  readLicense: 'Read the {{name}} licence',
  uses: {
    cities: 'Cities, towns and their names',
    bolognaPitches: 'Pitches from “Impianti sportivi comunali”',
    pitches: 'Pitches and sports centres',
    timeZones: 'The time zone of each pitch',
  },
};
