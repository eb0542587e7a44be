// Omocodia replaces digits with the letters LMNPQRSTUV.
const ITALIAN_TAX_CODE = /^[A-Z]{6}[\dL-NP-V]{2}[A-Z][\dL-NP-V]{2}[A-Z][\dL-NP-V]{3}[A-Z]$/;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ODD_POSITION_VALUES = [
  1, 0, 5, 7, 9, 13, 15, 17, 19, 21, 2, 4, 18, 20, 11, 3, 6, 8, 12, 14, 16, 10, 22, 25, 24, 23,
];

/**
 * Returns an Italian codice fiscale in capitals without separators, or null if its check letter is wrong.
 * Returns `input` of any other shape unchanged.
 */
export function parseTaxCode(input: string): string | null {
  const compactCode = input.replace(/[\s.-]/g, '').toUpperCase();
  if (!ITALIAN_TAX_CODE.test(compactCode)) {
    return input;
  }
  return compactCode.endsWith(computeCheckLetter(compactCode.slice(0, -1))) ? compactCode : null;
}

function computeCheckLetter(payload: string): string {
  let sum = 0;
  for (const [index, character] of [...payload].entries()) {
    const value = ALPHABET.includes(character) ? ALPHABET.indexOf(character) : Number(character);
    // Positions count from 1, so an even index is an odd position.
    sum += index % 2 === 0 ? (ODD_POSITION_VALUES[value] ?? 0) : value;
  }
  return ALPHABET.charAt(sum % ALPHABET.length);
}
