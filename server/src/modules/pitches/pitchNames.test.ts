import { expect, it } from 'vitest';

import { getDistinctiveName, normalizePlaceText } from './pitchNames';

it.each([
  ['ARENA DEL SOLE', 'Arena del Sole'],
  ["VIA DELL'OLMO, 12/A", "Via dell'Olmo, 12/A"],
  ['ASD GIOVANNI XXIII', 'ASD Giovanni XXIII'],
  ["ST MARY'S FC", "St Mary's FC"],
  ['CAMPO A. CITTÀ', 'Campo A. Città'],
  ['PalaSAVENA  nord', 'PalaSAVENA nord'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizePlaceText(text)).toBe(expected);
});

it.each([
  ['Centro Sportivo Aurora', 'aurora'],
  ['Aurora - campo 2', 'aurora'],
  ['Pitch 12 (7v7)', ''],
  ['Campo da calcio a 5', ''],
])('reduces %j to the distinctive name %j', (name, expected) => {
  expect(getDistinctiveName(name)).toBe(expected);
});
