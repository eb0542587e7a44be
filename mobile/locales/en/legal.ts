export const legal = {
  privacy: 'Privacy notice',
  terms: 'Terms',
  consentStart: 'By continuing you accept the',
  consentConjunction: 'and',
};

export const credits = {
  title: 'Data credits',
  introduction: 'Cinque finds cities and pitches thanks to open data, which we have selected and adapted.',
  readLicense: 'Read licence',
  cities: 'Cities, towns and their names',
  bolognaPitches: 'Pitches from “Impianti sportivi comunali”',
  pitches: 'Pitches and sports centres',
  timeZones: 'The time zone of each pitch',
};
