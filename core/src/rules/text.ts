// Control characters and unpaired surrogates cannot be stored in PostgreSQL text or JSON columns.
// Zero-width spaces and direction marks arrive with pasted text and make equal names differ.
const INVISIBLE_CHARACTERS =
  /(?![\t\n\r])[\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;

/** Returns `text` trimmed, in NFC, with LF line breaks and without invisible characters. */
export function normalizeMultilineText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Returns `text` normalized, with each run of whitespace collapsed to one space. */
export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [name];
  const outerWords = words.filter((_word, index) => index === 0 || index === words.length - 1);
  return outerWords.map((word) => [...word][0]?.toUpperCase()).join('');
}
