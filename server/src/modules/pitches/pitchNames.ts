import { foldSearchText, normalizeSingleLineText } from '@cinque/core';

const GENERIC_WORDS = new Set(
  `campo campi campetto centro complesso impianto sportivo sportivi calcio calcetto calciotto basket pallacanestro
  pallavolo stadio comunale sintetico naturale erba allenamento da di in pitch pitches court courts field centre
  center sport sports football soccer futsal basketball volleyball side muga astroturf grass main training or`.split(
    /\s+/,
  ),
);
// As in "2", "B", "P2", "U11", "3G" and "7v7".
const PITCH_CODE = /^([a-z]{0,2}\d{1,2}|\d?[a-z]|\d+v\d+)$/;
const LOWER_CASE_WORD = /^(a|al|and|d|da|de|degli|dei|del|dell|della|delle|dello|di|e|of|the)$/;
const UPPER_CASE_WORD = /^(ac|afc|as|asd|cus|fc|ssd|us|ymca|x{0,3}(ix|iv|v?i{0,3}))$/;

/** Returns `text` normalized, and in title case if it is all capitals. */
export function normalizePlaceText(text: string): string {
  const line = normalizeSingleLineText(text);
  if (line !== line.toUpperCase()) {
    return line;
  }
  // The lookbehind skips the "s" of a possessive.
  return line.toLowerCase().replace(/(?!(?<=['’])s\b)\p{L}+/gu, (word, offset: number) => {
    if (UPPER_CASE_WORD.test(word)) {
      return word.toUpperCase();
    }
    const isBetweenWords = line[offset - 1] === ' ' && /[ '’]/.test(line.charAt(offset + word.length));
    return isBetweenWords && LOWER_CASE_WORD.test(word) ? word : word.charAt(0).toUpperCase() + word.slice(1);
  });
}

/** Returns the words that tell a name from others: "Centro Sportivo Barca" and "Barca campo 2" both give "barca". */
export function getDistinctiveName(name: string): string {
  return foldSearchText(name)
    .split(' ')
    .filter((word) => !GENERIC_WORDS.has(word) && !PITCH_CODE.test(word))
    .join(' ');
}
