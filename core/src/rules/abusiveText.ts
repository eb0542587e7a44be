import { foldSearchText } from './searchText';

// Slurs and hate slogans only, in the form that `foldSearchText` returns. Profanity is allowed, and so is any
// word that is also a name or has a neutral meaning: reports cover those.
const ABUSIVE_TERMS = [
  'nigger',
  'niggers',
  'faggot',
  'faggots',
  'raghead',
  'towelhead',
  'heil hitler',
  'sieg heil',
  'frocio',
  'froci',
  'ricchione',
  'culattone',
  'mongoloide',
  'sporco negro',
  'sporco ebreo',
  'negro di merda',
  'negri di merda',
  'ebreo di merda',
  'ebrei di merda',
  'zingaro di merda',
  'zingari di merda',
  'terrone di merda',
  'terroni di merda',
];

/** Returns the first abusive term that `text` holds as whole words, ignoring case, accents and punctuation. */
export function findAbusiveTerm(text: string): string | undefined {
  const paddedText = ` ${foldSearchText(text)} `;
  return ABUSIVE_TERMS.find((term) => paddedText.includes(` ${term} `));
}
